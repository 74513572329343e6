import type { SentObservation } from '../../../../domain/science/observation';
import { scienceRoutes } from '../../../../domain/science/routes';
import { tagRoutes } from '../../../../domain/tags/routes';
import type { ConfirmedTag } from '../../../../domain/tags/turkeyTag';
import { ApiError } from '../../api/ApiError';
import { parseResponse } from '../../api/parseResponse';
import type { CoreServices } from '../../createCoreServices';
import type { Resource } from '../../createResource';
import type { ThumbnailCache } from '../science/createThumbnailCache';
import { removePhotoFiles } from '../science/removePhotoFiles';
import type { Outbox } from './createOutbox';
import type { LocalPhoto, ObservationItem, OutboxItem, TagItem } from './outboxItem';
import { MissingPhotoError } from './retryPolicy';

/** A 600 KB photo needs this long at 40 kbit/s. */
const PHOTO_UPLOAD_TIMEOUT_MS = 120_000;

interface ItemDeliveryOptions {
  outbox: Outbox;
  tags: Resource<ConfirmedTag[]>;
  observations: Resource<SentObservation[]>;
  thumbnails: ThumbnailCache;
}

/** Shows `record` at once. A list that was never downloaded then gets its other records. */
async function cacheRecord<T extends { id: string }>(resource: Resource<T[]>, record: T) {
  const wasDownloaded = resource.getData() !== undefined;
  await resource.updateData((records = []) => [
    record,
    ...records.filter(({ id }) => id !== record.id),
  ]);
  if (!wasDownloaded) void resource.prefetch();
}

/** Returns the function that makes one attempt to send an item. Every step can be repeated. */
export function createItemDelivery(
  { api, device }: CoreServices,
  { outbox, tags, observations, thumbnails }: ItemDeliveryOptions,
) {
  /** Between two requests, another user may have signed in, whose outbox lacks the item. */
  function assertItemIsActive({ body }: OutboxItem): void {
    if (!outbox.findItem(body.id)) throw new ApiError('superseded');
  }

  async function uploadPhoto(item: ObservationItem, { id, fileName }: LocalPhoto): Promise<void> {
    const uploadPart = await device.photos.getUploadPart(fileName);
    if (!uploadPart) throw new MissingPhotoError(fileName);
    const form = new FormData();
    // React Native's FormData takes a file descriptor where the DOM's takes a Blob.
    form.append('photo', uploadPart as Blob);

    assertItemIsActive(item);
    const route = scienceRoutes.uploadPhoto;
    const options = { timeoutMs: PHOTO_UPLOAD_TIMEOUT_MS };
    const response = await api.send(route, { params: { id }, body: form }, options);
    await thumbnails.saveThumbnail(id, parseResponse(route, response).thumbnailUri);
  }

  async function uploadRemainingPhotos(item: ObservationItem): Promise<void> {
    let { uploadedPhotoIds } = item;
    for (const photo of item.photos.filter(({ id }) => !item.uploadedPhotoIds.includes(id))) {
      await uploadPhoto(item, photo);
      uploadedPhotoIds = [...uploadedPhotoIds, photo.id];
      await outbox.updateItem(item.body.id, { uploadedPhotoIds });
    }
  }

  async function postObservation(item: ObservationItem): Promise<SentObservation> {
    await uploadRemainingPhotos(item);
    assertItemIsActive(item);
    try {
      return await api.call(scienceRoutes.createObservation, { body: item.body });
    } catch (error) {
      // The server deletes a photo whose observation does not follow within 30 days.
      const hasExpiredUpload =
        error instanceof ApiError &&
        error.response?.code === 'observation_photo_not_uploaded' &&
        item.uploadedPhotoIds.length > 0;
      if (!hasExpiredUpload) throw error;
      return postObservation({ ...item, uploadedPhotoIds: [] });
    }
  }

  async function deliverObservation(item: ObservationItem): Promise<void> {
    await cacheRecord(observations, await postObservation(item));
    await removePhotoFiles(device, item.photos);
  }

  async function deliverTag({ body }: TagItem): Promise<void> {
    await cacheRecord(tags, await api.call(tagRoutes.createTag, { body }));
  }

  return (item: OutboxItem) => (item.kind === 'tag' ? deliverTag(item) : deliverObservation(item));
}
