import { formatDate } from '../../../domain/format/formatDate';
import { formatPosition } from '../../../domain/format/formatNumber';
import type { LawSection } from '../../../domain/laws/lawSection';
import type { Place } from '../../../domain/places/place';
import type { PlaceMatch } from '../../../domain/places/placeQuery';
import { i18n } from '../../i18n';
import {
  describeDirection,
  describeDistance,
  describeMiles,
  describeStockingDay,
  joinFacts,
} from '../../i18n/describePlace';
import type { OriginState } from '../../services/places/createOriginService';

/** "Augusta · Kennebec County" */
export function describeLocality({ town, county }: Place): string {
  return joinFacts([town, county && i18n.t('map.county', { county })]);
}

/** "5.5 km (3.4 mi) northeast of you" */
export function describeOriginDistance(
  { distanceKm, direction }: PlaceMatch,
  origin: NonNullable<OriginState['origin']>,
): string {
  const town = origin.source === 'town' ? origin.name : null;
  if (!distanceKm || !direction) {
    return town ? i18n.t('placeDetail.townIsHere', { town }) : i18n.t('placeDetail.userIsHere');
  }
  const values = {
    distance: describeDistance(distanceKm),
    miles: describeMiles(distanceKm),
    direction: describeDirection(direction, 'long'),
  };
  return town
    ? i18n.t('placeDetail.distanceFromTown', { ...values, town })
    : i18n.t('placeDetail.distanceFromUser', values);
}

/** Holds only the place's own position, so that sharing never reveals where the user is. */
export function buildShareMessage(match: PlaceMatch, specialLaws: LawSection[]): string {
  const { place, stocking, hasSpecialLaw } = match;
  const lawTitles = new Set(specialLaws.map(section => section.title));
  return [
    place.name,
    describeLocality(place),
    stocking &&
      i18n.t('placeDetail.share.stocking', {
        date: formatDate(stocking.date),
        facts: describeStockingDay(place, stocking),
      }),
    ...[...lawTitles].map(title => i18n.t('placeDetail.share.specialLaw', { title })),
    hasSpecialLaw && lawTitles.size === 0 && i18n.t('placeDetail.laws.textMissingTitle'),
    joinFacts([place.hours, place.phone]),
    formatPosition(place),
  ]
    .filter(Boolean)
    .join('\n');
}
