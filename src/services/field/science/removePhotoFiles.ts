import type { Device } from '../../../device/Device';
import type { LocalPhoto } from '../outbox/outboxItem';

/** Call this before removing the record that names the photos, so that a crash leaves no orphan. */
export async function removePhotoFiles(
  device: Pick<Device, 'photos'>,
  photos: LocalPhoto[],
): Promise<void> {
  await Promise.all(photos.map(({ fileName }) => device.photos.remove(fileName)));
}
