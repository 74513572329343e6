import { z } from 'zod';
import type { Place } from '../../../domain/places/place';
import { placeRoutes } from '../../../domain/places/routes';
import { ApiError } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';

function hasPlaceShape(value: Partial<Place> | null): boolean {
  return (
    typeof value?.name === 'string' &&
    typeof value.lat === 'number' &&
    typeof value.lng === 'number' &&
    Array.isArray(value.amenities) &&
    Array.isArray(value.stockings)
  );
}

/**
 * The whole state as one download delivered it. Each place passed the full schema then, so loading
 * checks only its outline: without a JIT, the full schema would delay every launch.
 */
export const placeSnapshotSchema = z.object({
  places: z.custom<Place[]>(value => Array.isArray(value) && value.every(hasPlaceShape)),
  etag: z.string().nullable(),
  /** When the agency last changed a place or a stocking. */
  publishedAt: z.iso.datetime().nullable(),
  savedAt: z.iso.datetime(),
});

export type PlaceSnapshot = z.infer<typeof placeSnapshotSchema>;

/** Resolves to null when the server's state still has `knownEtag`. Rejects with `ApiError`. */
export async function downloadPlaces(
  api: ApiClient,
  knownEtag: string | null,
): Promise<Omit<PlaceSnapshot, 'savedAt'> | null> {
  const { listPlaces } = placeRoutes;
  const options = knownEtag ? { headers: { 'If-None-Match': knownEtag } } : {};
  const { status, headers, data } = await api.send(listPlaces, {}, options);
  if (status === 304 && knownEtag) return null;

  const places = listPlaces.response.safeParse(data).data;
  if (!places) throw new ApiError('malformed');
  const publishedTime = Date.parse(String(headers['last-modified']));
  return {
    places,
    etag: typeof headers.etag === 'string' ? headers.etag : null,
    publishedAt: Number.isNaN(publishedTime) ? null : new Date(publishedTime).toISOString(),
  };
}
