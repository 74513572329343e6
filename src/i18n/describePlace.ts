import { countDaysBetween, type CalendarDate } from '../../domain/dates/calendarDate';
import { formatNumber } from '../../domain/format/formatNumber';
import type { CompassDirection } from '../../domain/geo/compassDirection';
import type { Place, PlaceType, Stocking } from '../../domain/places/place';
import type { PlaceMatch } from '../../domain/places/placeQuery';
import { summarizeStockingDay } from '../../domain/places/summarizeStockingDay';
import { i18n } from './index';

const KM_PER_MILE = 1.609344;
const DAYS_PER_YEAR = 365.25;

type DirectionStyle = 'short' | 'long';

/** "a · b", without the facts that are missing. */
export function joinFacts(facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Joins each number to its unit with a no-break space. */
export function bindUnits(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}

/** "Stocked water" */
export function describePlaceType(type: PlaceType): string {
  return i18n.t(`map.placeTypes.${type}`);
}

/** "50 m", "5.5 km" or "128 km". */
export function describeDistance(distanceKm: number): string {
  const meters = Math.round(distanceKm * 100) * 10;
  if (meters < 1000) return i18n.t('map.distance.meters', { value: meters });
  const roundedKm = distanceKm < 100 ? distanceKm : Math.round(distanceKm);
  return i18n.t('map.distance.kilometers', { value: formatNumber(roundedKm) });
}

/** "3.4 mi" */
export function describeMiles(distanceKm: number): string {
  return i18n.t('map.distance.miles', { value: formatNumber(distanceKm / KM_PER_MILE) });
}

/** "NE" or "northeast". */
export function describeDirection(direction: CompassDirection, style: DirectionStyle = 'short') {
  return i18n.t(`map.directions.${direction}.${style}`);
}

/** "5.5 km NE", "Here" inside the place, or null without an origin. */
export function describeOffset(
  { distanceKm, direction }: Pick<PlaceMatch, 'distanceKm' | 'direction'>,
  style: DirectionStyle = 'short',
): string | null {
  if (distanceKm === null) return null;
  if (!direction) return i18n.t('map.distance.here');
  return `${describeDistance(distanceKm)} ${describeDirection(direction, style)}`;
}

/** "Today", "3 days ago" or "4 months ago". `date` must not be after `today`. */
export function describeTimeSince(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(date, today);
  const monthCount = Math.round((dayCount * 12) / DAYS_PER_YEAR);
  if (dayCount === 0) return i18n.t('map.timeSince.today');
  if (dayCount <= 30) return i18n.t('map.timeSince.days', { count: dayCount });
  if (dayCount < 60) return i18n.t('map.timeSince.weeks', { count: Math.round(dayCount / 7) });
  if (monthCount < 24) return i18n.t('map.timeSince.months', { count: monthCount });
  return i18n.t('map.timeSince.years', { count: Math.floor(monthCount / 12) });
}

function describeSizes(sizesInches: number[]): string | undefined {
  const [smallest, ...larger] = sizesInches.map(formatNumber);
  const largest = larger.at(-1);
  if (smallest && largest) return i18n.t('map.stocking.sizeRange', { smallest, largest });
  return smallest && i18n.t('map.stocking.size', { size: smallest });
}

/** "Brook trout · 10 in · 500 fish", over every truckload of that day. */
export function describeStockingDay(place: Place, stocking: Stocking): string {
  const { fishCount, sizesInches, otherSpecies } = summarizeStockingDay(place, stocking);
  return joinFacts([
    stocking.species,
    describeSizes(sizesInches),
    i18n.t('map.stocking.fishCount', { fishCount: formatNumber(fishCount) }),
    otherSpecies.length > 0 &&
      i18n.t('map.stocking.otherSpecies', { species: otherSpecies.join(', ').toLowerCase() }),
  ]);
}
