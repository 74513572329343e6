import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { scienceRoutes } from '../../../domain/science/routes';
import { useServices } from '../../hooks/useServices';
import { ApiError } from '../../services/api/ApiError';
import type { ApiClient } from '../../services/api/createApiClient';
import type { PhotoReference } from '../../services/field/science/observationRecord';

const PHOTO_DOWNLOAD_TIMEOUT_MS = 60_000;

/** A data URI keeps a private photo out of the image loader's disk cache. */
async function downloadPhoto(api: ApiClient, id: string): Promise<string> {
  const options = { responseType: 'blob', timeoutMs: PHOTO_DOWNLOAD_TIMEOUT_MS } as const;
  const { data, headers } = await api.send(scienceRoutes.getPhoto, { params: { id } }, options);
  if (headers['content-type'] !== 'image/jpeg') throw new ApiError('malformed');
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(data as Blob);
  });
}

/** An `<Image>` URI: the file on the phone until the photo is sent, then the server's copy. */
export function usePhotoUri({ id, fileName }: PhotoReference, variant: 'thumbnail' | 'full') {
  const { api, device, field, subscribeToSync } = useServices();
  const {
    data: uri,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['photo', id, fileName, variant],
    staleTime: Infinity,
    gcTime: 0,
    placeholderData: keepPreviousData,
    async queryFn() {
      const localUri = fileName && (await device.photos.getUri(fileName));
      if (localUri) return localUri;
      return variant === 'full' ? downloadPhoto(api, id) : field.thumbnails.loadThumbnail(id);
    },
  });
  useEffect(
    () => (isError ? subscribeToSync(refetch) : undefined),
    [isError, refetch, subscribeToSync],
  );
  return { uri, isError };
}
