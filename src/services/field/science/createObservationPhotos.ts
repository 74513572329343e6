import { v4 as createUuid } from 'uuid';
import { MAX_PHOTO_COUNT, MAX_PHOTO_EDGE_PIXELS } from '../../../../domain/science/observation';
import type { Device } from '../../../device/Device';
import type { DraftStore } from '../drafts/createDraftStore';
import type { Outbox } from '../outbox/createOutbox';
import { getItemPhotos, type LocalPhoto } from '../outbox/outboxItem';
import type { ThumbnailCache } from './createThumbnailCache';
import type { ObservationDraft } from './observationDraft';
import { removePhotoFiles } from './removePhotoFiles';

interface ObservationPhotoOptions {
  drafts: DraftStore<ObservationDraft>;
  outbox: Outbox;
  thumbnails: ThumbnailCache;
}

/**
 * Owns each photo file from pick to deletion. A file belongs to a draft or an outbox item, or to
 * both while a rejected item is being corrected.
 */
export function createObservationPhotos(
  device: Device,
  { drafts, outbox, thumbnails }: ObservationPhotoOptions,
) {
  function listOwners(): { id: string; photos: LocalPhoto[] }[] {
    const items = outbox
      .getItems()
      .map(item => ({ id: item.body.id, photos: getItemPhotos(item) }));
    return [...drafts.getDrafts(), ...items];
  }

  /** Deletes those of `photos` that no draft or item other than `ownerId` refers to. */
  async function releasePhotos(ownerId: string, photos: LocalPhoto[]): Promise<void> {
    const otherOwners = listOwners().filter(({ id }) => id !== ownerId);
    const retainedIds = new Set(otherOwners.flatMap(owner => owner.photos.map(({ id }) => id)));
    const releasedPhotos = photos.filter(({ id }) => !retainedIds.has(id));
    await removePhotoFiles(device, releasedPhotos);
    await thumbnails.removeThumbnails(releasedPhotos.map(({ id }) => id));
  }

  return {
    releasePhotos,

    async addPhotos(draftId: string, source: 'camera' | 'library'): Promise<void> {
      const maxCount = MAX_PHOTO_COUNT - (drafts.findDraft(draftId)?.photos.length ?? 0);
      if (maxCount <= 0) return;
      const maxEdgePixels = MAX_PHOTO_EDGE_PIXELS;
      const fileNames = await device.photos.pick({ source, maxCount, maxEdgePixels });
      if (fileNames.length === 0) return;

      // The draft may have changed or been removed while the picker was open.
      const newPhotos = fileNames.map(fileName => ({ id: createUuid(), fileName }));
      const draft = drafts.findDraft(draftId);
      const photos = draft ? [...draft.photos, ...newPhotos].slice(0, MAX_PHOTO_COUNT) : [];
      await drafts.updateDraft(draftId, { photos, isEdited: true });
      await removePhotoFiles(
        device,
        newPhotos.filter(photo => !photos.includes(photo)),
      );
    },

    async removePhoto(draftId: string, photo: LocalPhoto): Promise<void> {
      await releasePhotos(draftId, [photo]);
      const photos = drafts.findDraft(draftId)?.photos.filter(({ id }) => id !== photo.id) ?? [];
      await drafts.updateDraft(draftId, { photos, isEdited: true });
    },

    /** Deletes the active user's photo files and thumbnails. Call it before erasing their stores. */
    async eraseUserPhotos(): Promise<void> {
      await removePhotoFiles(
        device,
        listOwners().flatMap(owner => owner.photos),
      );
      await thumbnails.removeThumbnails(await thumbnails.listPhotoIds());
    },
  };
}
