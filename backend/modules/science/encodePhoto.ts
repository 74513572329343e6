import sharp from 'sharp';
import { MAX_PHOTO_EDGE_PIXELS } from '../../../domain/science/observation';
import { RefusalError } from '../../http/RefusalError';

const MAX_UPLOAD_MEGABYTES = 8;
const MAX_UPLOAD_MEGAPIXELS = 25;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const THUMBNAIL_EDGE_PIXELS = 240;

export function createPhotoTooLargeError(): RefusalError {
  const values = { maxMegabytes: MAX_UPLOAD_MEGABYTES, maxMegapixels: MAX_UPLOAD_MEGAPIXELS };
  return new RefusalError({ code: 'photo_too_large', values }, 413);
}

export function throwPhotoInvalidError(): never {
  throw new RefusalError({ code: 'photo_invalid' }, 415);
}

/** Reads the header alone. The upload's declared content type is ignored. */
async function readMetadata(upload: Buffer) {
  return sharp(upload, { limitInputPixels: false }).metadata();
}

/** Re-encodes an upload as upright JPEGs without metadata, or refuses it. */
export async function encodePhoto(upload: Buffer): Promise<{ image: Buffer; thumbnail: Buffer }> {
  const { format, width, height } = await readMetadata(upload).catch(throwPhotoInvalidError);
  if (!ACCEPTED_FORMATS.includes(format)) throwPhotoInvalidError();
  if (width * height > MAX_UPLOAD_MEGAPIXELS * 1e6) throw createPhotoTooLargeError();

  const source = sharp(upload, { autoOrient: true, failOn: 'error' });
  const [image, thumbnail] = await Promise.all([
    source
      .clone()
      .resize(MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg({ quality: 85 })
      .toBuffer(),
    source.clone().resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS).jpeg().toBuffer(),
  ]).catch(throwPhotoInvalidError);
  return { image, thumbnail };
}
