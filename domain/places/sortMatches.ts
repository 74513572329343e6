import type { PlaceMatch, PlaceQuery } from './placeQuery';

/** Code-unit order: `localeCompare` is a native call on Hermes, and too slow for a long list. */
function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

function compareByDistance(first: PlaceMatch, second: PlaceMatch): number {
  return (
    (first.distanceKm ?? 0) - (second.distanceKm ?? 0) ||
    compareText(first.place.name, second.place.name) ||
    compareText(first.place.id, second.place.id)
  );
}

function compareByRecency(first: PlaceMatch, second: PlaceMatch): number {
  return (
    compareText(second.stocking?.date ?? '', first.stocking?.date ?? '') ||
    compareByDistance(first, second)
  );
}

/** Sorts in place. Ties fall back to distance, then name, so that every device agrees. */
export function sortMatches(matches: PlaceMatch[], order: PlaceQuery['sortOrder']): PlaceMatch[] {
  return matches.sort(order === 'recent' ? compareByRecency : compareByDistance);
}
