import { v4 as createUuid } from 'uuid';
import type { PhotoAdapter } from '../../../src/device/Device';
import { createBrowserStorage } from './createBrowserStorage';

const JPEG_QUALITY = 0.8;

/** Holds each photo as a data URI. */
const storage = createBrowserStorage('photos');

function chooseFiles(allowsMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: allowsMultiple });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Decoding applies the EXIF orientation, and encoding from a canvas drops all metadata. */
async function resizeToDataUri(file: File, maxEdgePixels: number): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

export const browserPhotos: PhotoAdapter = {
  async pick({ source, maxCount, maxEdgePixels }) {
    const files = await chooseFiles(source === 'library' && maxCount > 1);
    return Promise.all(
      files.slice(0, maxCount).map(async file => {
        const fileName = `${createUuid()}.jpg`;
        await storage.setItem(fileName, await resizeToDataUri(file, maxEdgePixels));
        return fileName;
      }),
    );
  },

  getUri: storage.getItem,

  async getUploadPart(fileName) {
    const dataUri = await storage.getItem(fileName);
    return dataUri ? (await fetch(dataUri)).blob() : null;
  },

  remove: storage.removeItem,
};
