import { getYear } from '../../../domain/dates/calendarDate';
import { sortBySeason } from '../../../domain/laws/lawSeasons';
import type { PlacesState } from '../../hooks/usePlaces';
import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { usePlaceMatches } from './usePlaceMatches';

/** A place and its special laws. `state` covers both downloads, and is as old as the older one. */
export function usePlaceDetail(placeId: string) {
  const { places, origin, matches } = usePlaceMatches([placeId]);
  const laws = useResource(useServices().laws.sections);
  const year = getYear(useToday());
  const sections = laws.data?.filter(section => section.placeIds.includes(placeId));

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
    match: matches[0],
    specialLaws: sections && sortBySeason(sections, year),
  };
}
