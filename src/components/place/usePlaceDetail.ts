import { getYear } from '../../../domain/dates/calendarDate';
import { sortBySeason } from '../../../domain/laws/lawSeasons';
import { placeProfiles } from '../../../domain/placeDetail/placeProfiles';
import type { PlacesState } from '../../hooks/usePlaces';
import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { usePlaceMatches } from './usePlaceMatches';

/** How far the phone's copy of the laws can vouch that a place has no special law. */
export type LawStatus = 'current' | 'stale' | 'unpublished';

/** A place and its special laws. `state` covers both downloads, and is as old as the older one. */
export function usePlaceDetail(placeId: string) {
  const { places, origin, matches } = usePlaceMatches([placeId]);
  const [match] = matches;
  const laws = useResource(useServices().laws.sections);
  const year = getYear(useToday());
  const sections = laws.data?.filter(section => section.placeIds.includes(placeId));

  function getLawStatus(): LawStatus {
    const activity = match && placeProfiles[match.place.type].activity;
    if (!laws.data?.some(section => section.activity === activity)) return 'unpublished';
    return laws.error ? 'stale' : 'current';
  }

  const state: PlacesState = {
    ...places,
    savedAt: [places.savedAt, laws.savedAt].sort()[0],
    error: places.error ?? laws.error,
    async refresh() {
      await Promise.all([places.refresh(), laws.refresh()]);
    },
  };
  return {
    state,
    origin,
    match,
    lawStatus: getLawStatus(),
    specialLaws: sections && sortBySeason(sections, year),
  };
}
