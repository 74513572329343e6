import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Timestamp } from '../../domain/dates/timestamp';
import type { Resource } from '../services/createResource';
import { useServices } from './useServices';
import { useSession } from './useSession';

export interface ResourceState<T> {
  /** Undefined until the first download. */
  data: T | undefined;
  savedAt: Timestamp | undefined;
  isFetching: boolean;
  /** Why the latest download failed. */
  error: Error | null;
  refresh(): Promise<void>;
}

/** Reads a resource from the phone, and downloads it again while the screen has focus. */
export function useResource<T>(resource: Resource<T>): ResourceState<T> {
  const { subscribeToSync } = useServices();
  // The query key of a private resource changes with the user.
  useSession();
  const { value: cached, isLoaded } = useStore(resource.cache.state);
  const { isFetching, error } = useQuery({ ...resource.getQueryOptions(), enabled: false });

  useFocusEffect(
    useCallback(() => {
      void resource.prefetch();
      return subscribeToSync(resource.prefetch);
    }, [resource, subscribeToSync]),
  );

  return {
    data: cached?.data,
    savedAt: cached?.savedAt,
    isFetching,
    error: isFetching || !isLoaded ? null : error,
    refresh: resource.refresh,
  };
}
