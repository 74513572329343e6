import type { CalendarDate } from '../../../domain/dates/calendarDate';
import type { PlaceMatch } from '../../../domain/places/placeQuery';
import { i18n } from '../../i18n';
import {
  describeOffset,
  describePlaceType,
  describeStockingDay,
  describeTimeSince,
  joinFacts,
} from '../../i18n/describePlace';

const MAX_AMENITY_COUNT = 2;

/** The line by which places are compared: the stocking, or the type and the first amenities. */
export function describeMatchFacts({ place, stocking }: PlaceMatch): string {
  if (stocking) return describeStockingDay(place, stocking);
  if (place.type === 'stocked_water') return i18n.t('map.stocking.none');
  return joinFacts([describePlaceType(place.type), ...place.amenities.slice(0, MAX_AMENITY_COUNT)]);
}

/** Everything that a row shows, with the warning early and the direction spelled out. */
export function describeMatchForScreenReader(match: PlaceMatch, today: CalendarDate): string {
  const { place, stocking, hasSpecialLaw } = match;
  return [
    place.name,
    hasSpecialLaw && i18n.t('map.specialLaw'),
    place.town,
    describeOffset(match, 'long'),
    describeMatchFacts(match),
    stocking && describeTimeSince(stocking.date, today),
  ]
    .filter(Boolean)
    .join(', ');
}
