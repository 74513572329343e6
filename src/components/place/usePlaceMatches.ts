import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { sortMatches } from '../../../domain/places/sortMatches';
import { useOrigin } from '../../hooks/useOrigin';
import { usePlaces } from '../../hooks/usePlaces';
import { useToday } from '../../hooks/useToday';

/** Those of `placeIds` that the agency lists, labeled from the user's origin, nearest first. */
export function usePlaceMatches(placeIds: readonly string[]) {
  const places = usePlaces();
  const { origin } = useOrigin();
  const today = useToday();
  const stablePlaceIds = useShallow((ids: readonly string[]) => ids)(placeIds);
  const index = places.data;

  const matches = useMemo(() => {
    if (!index) return [];
    const listedPlaces = stablePlaceIds.flatMap(id => index.getPlace(id) ?? []);
    const labeledPlaces = listedPlaces.map(place => index.labelPlace(place, { origin, today }));
    return sortMatches(labeledPlaces, 'nearest');
  }, [index, stablePlaceIds, origin, today]);

  return { places, origin, matches };
}
