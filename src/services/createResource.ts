import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';
import type { Route } from '../../domain/contract/route';
import type { StoreLocation } from '../stores/persistence/createPersistence';
import { parseResponse } from './api/parseResponse';
import type { CoreServices } from './createCoreServices';

interface ResourceOptions<T> extends Omit<StoreLocation, 'scope'> {
  route: Pick<Route, 'method' | 'path' | 'summary' | 'access'> & { response: z.ZodType<T> };
  /** How long a download satisfies `prefetch`. */
  staleTimeMs?: number;
}

export type Resource<T> = ReturnType<typeof createResource<T>>;

/**
 * The reply of a GET route, kept on the phone without expiry, and per user for an `account` route.
 * The store holds the data; the query client tracks and deduplicates the downloads.
 */
export function createResource<T>(
  { api, device, persistence, queryClient, session }: CoreServices,
  { name, medium, route, staleTimeMs = 0 }: ResourceOptions<T>,
) {
  const isPrivate = route.access === 'account';
  const cache = persistence.createStore<{ data: T; savedAt: string; etag?: string } | null>({
    name,
    medium,
    scope: isPrivate ? 'user' : 'device',
    durability: 'bestEffort',
    schema: z
      .object({ data: route.response, savedAt: z.string(), etag: z.string().optional() })
      .nullable(),
    initialValue: null,
  });

  /** On 304 the data keeps its identity, so that indexes derived from it stay valid. */
  async function download(): Promise<{ data: T; etag?: string }> {
    await cache.waitUntilLoaded();
    const cached = cache.getValue();
    const headers = cached?.etag ? { 'If-None-Match': cached.etag } : undefined;
    const response = await api.send(route, {}, { headers });
    if (cached && response.status === 304) return cached;
    return {
      data: parseResponse(route, response) as T,
      etag: response.headers.etag as string | undefined,
    };
  }

  function getQueryOptions() {
    return queryOptions({
      queryKey: [name, isPrivate ? session.state.getState().user?.id : null],
      staleTime: staleTimeMs,
      async queryFn({ signal }) {
        const { data, etag } = await download();
        const savedAt = device.getCurrentTime().toISOString();
        if (!signal.aborted) await cache.update(() => ({ data, savedAt, etag }));
        return savedAt;
      },
    });
  }

  /** Downloads unless a download is running or fresh. Never rejects. */
  async function prefetch(): Promise<void> {
    if (isPrivate && !session.state.getState().user) return;
    await queryClient.prefetchQuery(getQueryOptions());
  }

  async function discardRunningDownload(): Promise<void> {
    const { queryKey } = getQueryOptions();
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }

  return {
    cache,
    getQueryOptions,
    prefetch,
    getData: (): T | undefined => cache.getValue()?.data,

    /** Starts a new download, as needed after a write or for a retry. Never rejects. */
    async refresh(): Promise<void> {
      await discardRunningDownload();
      await prefetch();
    },

    /** Applies the reply of a write to the cached data, so that it shows without a download. */
    async updateData(change: (data: T | undefined) => T): Promise<void> {
      await Promise.all([
        discardRunningDownload(),
        cache.update(cached => ({
          data: change(cached?.data),
          savedAt: cached?.savedAt ?? device.getCurrentTime().toISOString(),
        })),
      ]);
    },
  };
}
