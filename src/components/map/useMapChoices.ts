import { useCallback } from 'react';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useServices } from '../../hooks/useServices';
import type { MapChoices } from '../../services/places/mapChoices';

/** The remembered layers, radius, filters, sort order and view. */
export function useMapChoices() {
  const { mapChoices } = useServices().places;
  const updateChoices = useCallback(
    (changes: Partial<MapChoices>) => void mapChoices.update(saved => ({ ...saved, ...changes })),
    [mapChoices],
  );
  return { choices: usePersistedValue(mapChoices), updateChoices };
}
