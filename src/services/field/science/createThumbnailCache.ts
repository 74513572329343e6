import { z } from 'zod';
import { scienceRoutes } from '../../../../domain/science/routes';
import type { CoreServices } from '../../createCoreServices';

export type ThumbnailCache = ReturnType<typeof createThumbnailCache>;

function getFileKey(photoId: string): string {
  return `thumbnail.${photoId}`;
}

/** The thumbnails of uploaded photos as data URIs, one file each, so that they show offline. */
export function createThumbnailCache({ api, device, persistence }: CoreServices) {
  const photoIdIndex = persistence.createStore<string[]>({
    name: 'thumbnailIndex',
    scope: 'user',
    medium: 'files',
    durability: 'required',
    schema: z.array(z.string()),
    initialValue: [],
  });

  /** Writes the index first, so that every file can be erased. Never rejects. */
  async function saveThumbnail(photoId: string, thumbnailUri: string): Promise<void> {
    try {
      await photoIdIndex.update(ids => (ids.includes(photoId) ? ids : [...ids, photoId]));
      await device.files.setItem(getFileKey(photoId), thumbnailUri);
    } catch {
      // `loadThumbnail` downloads it again.
    }
  }

  return {
    saveThumbnail,

    async loadThumbnail(photoId: string): Promise<string> {
      const savedUri = await device.files.getItem(getFileKey(photoId));
      if (savedUri) return savedUri;
      const params = { id: photoId };
      const { thumbnailUri } = await api.call(scienceRoutes.getThumbnail, { params });
      await saveThumbnail(photoId, thumbnailUri);
      return thumbnailUri;
    },

    async removeThumbnails(photoIds: string[]): Promise<void> {
      await Promise.all(photoIds.map(photoId => device.files.removeItem(getFileKey(photoId))));
    },

    async listPhotoIds(): Promise<string[]> {
      await photoIdIndex.waitUntilLoaded();
      return photoIdIndex.getValue();
    },
  };
}
