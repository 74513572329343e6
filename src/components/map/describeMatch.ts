import type { CalendarDate } from '../../../domain/dates/calendarDate';
import type { PlaceMatch } from '../../../domain/places/placeQuery';
import { i18n } from '../../i18n';
import {
  bindUnits,
  describeDirection,
  describeOffset,
  describePlaceType,
  describeStockingDay,
  describeTimeSince,
  joinFacts,
} from '../../i18n/describePlace';

const MAX_AMENITY_COUNT = 2;

function describeFacts({ place, stocking }: PlaceMatch): string {
  if (stocking) return bindUnits(describeStockingDay(place, stocking));
  if (place.type === 'stocked_water') return i18n.t('map.stocking.none');
  return joinFacts([describePlaceType(place.type), ...place.amenities.slice(0, MAX_AMENITY_COUNT)]);
}

/** The texts of a row or a card. Each is null where it does not apply. */
export function describeMatch(match: PlaceMatch, today: CalendarDate) {
  const { stocking, direction, hasSpecialLaw } = match;
  return {
    offset: describeOffset(match),
    /** The stocking, or else the type and the first amenities. */
    facts: describeFacts(match),
    age: stocking && describeTimeSince(stocking.date, today),
    specialLaw: hasSpecialLaw ? i18n.t('map.specialLaw') : null,
    /** For screen readers, which mispronounce "NE". */
    spokenDirection:
      direction && i18n.t('map.toDirection', { direction: describeDirection(direction, 'long') }),
  };
}

/** Give the visible `texts` in their visual order, as voice control requires. */
export function joinAccessibleName(texts: (string | null)[]): string {
  return texts.filter(Boolean).join(', ');
}
