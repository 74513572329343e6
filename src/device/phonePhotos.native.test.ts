import { NativeModules } from 'react-native';
import { DOCUMENT_DIRECTORY, files } from '../../test/native/fakeFileSystem';
import { phonePhotos } from './phonePhotos';

const { ImagePicker, ImageResizer } = NativeModules;

function pickWithResponse(response, options = {}) {
  for (const launch of [ImagePicker.launchCamera, ImagePicker.launchImageLibrary]) {
    launch.mockImplementation((_options, callback) => callback(response));
  }
  return phonePhotos.pick({ source: 'library', maxCount: 3, maxEdgePixels: 1600, ...options });
}

function pickPhotos(assetCount: number, options = {}) {
  const assets = Array.from({ length: assetCount }, (_value, index) => ({
    uri: `file:///tmp/${index}.heic`,
  }));
  return pickWithResponse({ assets }, options);
}

beforeEach(() => {
  ImageResizer.createResizedImage.mockImplementation(async () => {
    const path = `/app data/Caches/${files.size}.jpg`;
    files.set(path, 'resized');
    return { path, uri: `file://${encodeURI(path)}` };
  });
});

test('a photo is only scaled down, to a JPEG without metadata', async () => {
  await pickPhotos(1);
  expect(ImageResizer.createResizedImage.mock.calls).toEqual([
    ['file:///tmp/0.heic', 1600, 1600, 'JPEG', 80, 'contain', true, 0, null, false],
  ]);
});

test('a photo moves out of the caches directory', async () => {
  const [fileName] = await pickPhotos(1);
  expect([...files.keys()]).toEqual([`${DOCUMENT_DIRECTORY}/photos/${fileName}`]);
});

test('the camera source opens the camera', async () => {
  await pickPhotos(1, { source: 'camera' });
  expect(ImagePicker.launchCamera).toHaveBeenCalledTimes(1);
});

test('a selection past maxCount is trimmed', async () => {
  expect(await pickPhotos(5, { maxCount: 2 })).toHaveLength(2);
});

test('a maxCount of 0 does not open the picker', async () => {
  await pickPhotos(1, { maxCount: 0 });
  expect(ImagePicker.launchImageLibrary).not.toHaveBeenCalled();
});

test('a cancel resolves to no photos', async () => {
  expect(await pickWithResponse({ didCancel: true })).toEqual([]);
});

test('a picker error rejects', async () => {
  await expect(pickWithResponse({ errorCode: 'camera_unavailable' })).rejects.toThrow(
    'camera_unavailable',
  );
});

test('a failed resize stores none of the selection', async () => {
  ImageResizer.createResizedImage.mockRejectedValueOnce(new Error('Unable to load source image'));
  await expect(pickPhotos(2)).rejects.toThrow('Unable to load');
  expect([...files.keys()].filter(path => path.startsWith(DOCUMENT_DIRECTORY))).toEqual([]);
});

test('an upload part has an encoded URI, a name and a type', async () => {
  const [fileName] = await pickPhotos(1);
  expect(await phonePhotos.getUploadPart(fileName)).toEqual({
    uri: `file:///app%20data/Documents/photos/${fileName}`,
    name: fileName,
    type: 'image/jpeg',
  });
});

test('a removed photo has no upload part', async () => {
  const [fileName] = await pickPhotos(1);
  await phonePhotos.remove(fileName);
  expect(await phonePhotos.getUploadPart(fileName)).toBeNull();
});

test('removing a missing photo resolves', async () => {
  await expect(phonePhotos.remove('missing.jpg')).resolves.toBeUndefined();
});
