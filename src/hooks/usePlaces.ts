import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Timestamp } from '../../domain/dates/timestamp';
import type { PlaceIndex } from '../../domain/places/createPlaceIndex';
import type { ResourceState } from './useResource';
import { useServices } from './useServices';

export interface PlacesState extends ResourceState<PlaceIndex> {
  /** When the agency last changed a place or a stocking. */
  publishedAt: Timestamp | null;
}

/** Reads the whole state from the phone, and revalidates it when the screen gains focus. */
export function usePlaces(): PlacesState {
  const { cache } = useServices().places;
  const { index, savedAt, publishedAt = null, isLoaded } = useStore(cache.state);
  const { isFetching, error } = useQuery({ ...cache.syncQuery, enabled: false });

  useFocusEffect(useCallback(() => void cache.refresh(), [cache]));

  return {
    data: index,
    savedAt,
    publishedAt,
    isFetching,
    error: isFetching || !isLoaded ? null : error,
    refresh: cache.refresh,
  };
}
