import ImageResizer from '@bam.tech/react-native-image-resizer';
import { DocumentDirectoryPath, exists, moveFile } from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { v4 as createUuid } from 'uuid';
import type { PhotoAdapter } from './Device';
import { createDirectoryWithoutBackup, removeFileIfExists } from './fileSystem';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
const JPEG_QUALITY_PERCENT = 80;

function getPhotoPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

async function getPhotoUri(fileName: string): Promise<string | null> {
  const path = getPhotoPath(fileName);
  return (await exists(path)) ? `file://${encodeURI(path)}` : null;
}

/** The picker resolves on cancel and on failure too. */
async function pickPhotoUris(source: 'camera' | 'library', maxCount: number): Promise<string[]> {
  // `compatible` makes iOS convert HEIC.
  const options = { mediaType: 'photo', assetRepresentationMode: 'compatible' } as const;
  const response =
    source === 'camera'
      ? await launchCamera({ ...options, presentationStyle: 'fullScreen' })
      : await launchImageLibrary({ ...options, selectionLimit: maxCount });
  const { errorCode, errorMessage, assets = [] } = response;
  if (errorCode) {
    throw new Error(`The image picker failed with errorCode "${errorCode}"`, {
      cause: errorMessage,
    });
  }
  return assets.flatMap(asset => asset.uri ?? []).slice(0, maxCount);
}

/** Resolves to a path in the caches directory. The resizer applies the EXIF orientation. */
async function resizePhoto(uri: string, maxEdgePixels: number): Promise<string> {
  const rotationDegrees = 0;
  const outputDirectory = null;
  const keepsMetadata = false;
  const { path } = await ImageResizer.createResizedImage(
    uri,
    maxEdgePixels,
    maxEdgePixels,
    'JPEG',
    JPEG_QUALITY_PERCENT,
    rotationDegrees,
    outputDirectory,
    keepsMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
  return path;
}

async function storePhoto(temporaryPath: string): Promise<string> {
  const fileName = `${createUuid()}.jpg`;
  await createDirectoryWithoutBackup(PHOTO_DIRECTORY);
  await moveFile(temporaryPath, getPhotoPath(fileName));
  return fileName;
}

export const phonePhotos: PhotoAdapter = {
  async pick({ source, maxCount, maxEdgePixels }) {
    // The picker reads a limit of 0 as unlimited.
    if (maxCount < 1) return [];
    const uris = await pickPhotoUris(source, maxCount);
    const resizedPaths = await Promise.all(uris.map(uri => resizePhoto(uri, maxEdgePixels)));
    return Promise.all(resizedPaths.map(storePhoto));
  },

  getUri: getPhotoUri,

  async getUploadPart(fileName) {
    const uri = await getPhotoUri(fileName);
    return uri ? { uri, name: fileName, type: 'image/jpeg' } : null;
  },

  remove: fileName => removeFileIfExists(getPhotoPath(fileName)),
};
