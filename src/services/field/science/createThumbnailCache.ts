import { z } from 'zod';
import { scienceRoutes } from '../../../../domain/science/routes';
import type { CoreServices } from '../../createCoreServices';

/** Older thumbnails are downloaded when they are first shown. */
const MAX_PREFETCH_COUNT = 60;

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

  async function downloadThumbnail(photoId: string): Promise<string> {
    const params = { id: photoId };
    const { thumbnailUri } = await api.call(scienceRoutes.getThumbnail, { params });
    await saveThumbnail(photoId, thumbnailUri);
    return thumbnailUri;
  }

  async function listPhotoIds(): Promise<string[]> {
    await photoIdIndex.waitUntilLoaded();
    return photoIdIndex.getValue();
  }

  return {
    saveThumbnail,
    listPhotoIds,

    async loadThumbnail(photoId: string): Promise<string> {
      return (await device.files.getItem(getFileKey(photoId))) ?? downloadThumbnail(photoId);
    },

    /** For photos sent from another phone. `photoIds` is latest first. Never rejects. */
    async prefetchThumbnails(photoIds: string[]): Promise<void> {
      const savedIds = new Set(await listPhotoIds());
      const missingIds = photoIds.slice(0, MAX_PREFETCH_COUNT).filter(id => !savedIds.has(id));
      try {
        for (const photoId of missingIds) await downloadThumbnail(photoId);
      } catch {
        // The next sync continues from here.
      }
    },

    async removeThumbnails(photoIds: string[]): Promise<void> {
      await Promise.all(photoIds.map(photoId => device.files.removeItem(getFileKey(photoId))));
    },
  };
}
