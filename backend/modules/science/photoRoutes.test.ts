import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import { insertAccount } from '../../../test/factories/accounts';
import { buildImage, buildObservation, insertProject } from '../../../test/factories/science';
import { test } from '../../../test/support/backendTest';
import { MAX_UPLOAD_BYTES } from './encodePhoto';
import { MAX_DAILY_UPLOAD_COUNT } from './photos';

const jpeg = await buildImage().jpeg().toBuffer();

async function insertObserver(backend) {
  const { token, userId } = await insertAccount(backend.context);
  const sendRequest = (requestLine, options = {}) =>
    backend.sendRequest(requestLine, { token, ...options });
  return {
    userId,
    sendRequest,
    postObservation: photoIds =>
      sendRequest('POST /observations', { body: buildObservation({ photoIds }) }),
    async uploadPhoto(bytes = jpeg, id = randomUUID()) {
      const body = new FormData();
      body.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
      return { id, ...(await sendRequest(`PUT /photos/${id}`, { body })) };
    },
  };
}

const listPhotoIds = async backend =>
  (await backend.db.selectFrom('photos').select('id').execute()).map(({ id }) => id);

test('a photo is stored upright, within 1600 px and without EXIF', async ({ backend }) => {
  const observer = await insertObserver(backend);
  const sidewaysImage = buildImage({ width: 2400, height: 1200 })
    .withExif({ IFD0: { Artist: 'Test Resident' } })
    .withMetadata({ orientation: 6 });
  const { id } = await observer.uploadPhoto(await sidewaysImage.jpeg().toBuffer());

  const reply = await observer.sendRequest(`GET /photos/${id}`);
  const { format, width, height, exif } = await sharp(reply.body).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 800, height: 1600 });
});

test.for([
  ['text', Buffer.from('not a picture'), 415],
  ['an empty file', Buffer.alloc(0), 415],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415],
  ['a truncated JPEG', jpeg.subarray(0, jpeg.length - 20), 415],
  ['a file past the size limit', Buffer.alloc(MAX_UPLOAD_BYTES + 1), 413],
])('%s is refused', async ([, bytes, expectedStatus], { backend }) => {
  const observer = await insertObserver(backend);
  expect((await observer.uploadPhoto(bytes)).status).toBe(expectedStatus);
});

test('a picture past the pixel limit is refused', async ({ backend }) => {
  const observer = await insertObserver(backend);
  const bytes = await buildImage({ width: 5100, height: 5000 }).jpeg().toBuffer();
  expect((await observer.uploadPhoto(bytes)).body.code).toBe('photo_too_large');
});

test.for(['application/json', 'multipart/form-data', 'multipart/form-data; boundary=x'])(
  'a body without a file, sent as %s, is refused',
  async (contentType, { backend }) => {
    const observer = await insertObserver(backend);
    const options = { body: '{}', headers: { 'content-type': contentType } };
    const reply = await observer.sendRequest(`PUT /photos/${randomUUID()}`, options);
    expect(reply.body.code).toBe('photo_invalid');
  },
);

test.for(['', '/thumbnail'])(
  'GET /photos/:id%s answers only the owner',
  async (suffix, { backend }) => {
    const owner = await insertObserver(backend);
    const requestLine = `GET /photos/${(await owner.uploadPhoto()).id}${suffix}`;
    const callers = [owner, await insertObserver(backend), backend];
    const replies = await Promise.all(callers.map(caller => caller.sendRequest(requestLine)));
    expect(replies.map(({ status }) => status)).toEqual([200, 404, 401]);
  },
);

test('a repeated upload stores one photo', async ({ backend }) => {
  const observer = await insertObserver(backend);
  const { id } = await observer.uploadPhoto();
  expect((await observer.uploadPhoto(jpeg, id)).status).toBe(200);
  expect(await listPhotoIds(backend)).toEqual([id]);
});

test('another user cannot upload to a photo’s id', async ({ backend }) => {
  const { id } = await (await insertObserver(backend)).uploadPhoto();
  const otherObserver = await insertObserver(backend);
  expect((await otherObserver.uploadPhoto(jpeg, id)).status).toBe(409);
});

test('an observation with another user’s photo is not stored', async ({ backend }) => {
  await insertProject(backend.context);
  const { id } = await (await insertObserver(backend)).uploadPhoto();
  const observer = await insertObserver(backend);
  expect((await observer.postObservation([id])).body.code).toBe('observation_photo_not_uploaded');
  expect((await observer.sendRequest('GET /observations')).body).toEqual([]);
});

test('an observation takes at most three photos', async ({ backend }) => {
  const observer = await insertObserver(backend);
  const reply = await observer.postObservation(Array.from({ length: 4 }, () => randomUUID()));
  expect(reply.body.message).toBe('An observation can have up to 3 photos.');
});

test('a later upload deletes photos that stayed unattached for 30 days', async ({ backend }) => {
  backend.setTime('2027-05-01T12:00:00Z');
  await insertProject(backend.context);
  const observer = await insertObserver(backend);
  const attachedPhoto = await observer.uploadPhoto();
  await observer.postObservation([attachedPhoto.id]);
  await observer.uploadPhoto();

  backend.setTime('2027-06-01T12:00:00Z');
  const newPhoto = await observer.uploadPhoto();
  expect(new Set(await listPhotoIds(backend))).toEqual(new Set([attachedPhoto.id, newPhoto.id]));
});

test('uploads stop at the daily quota', async ({ backend }) => {
  const observer = await insertObserver(backend);
  const bytes = Buffer.alloc(1);
  const uploadedAt = backend.context.getCurrentTime().toISOString();
  const row = {
    userId: observer.userId,
    uploadHash: bytes,
    image: bytes,
    thumbnail: bytes,
    uploadedAt,
  };
  const rows = Array.from({ length: MAX_DAILY_UPLOAD_COUNT }, () => ({ ...row, id: randomUUID() }));
  await backend.db.insertInto('photos').values(rows).execute();
  expect((await observer.uploadPhoto()).status).toBe(429);
});

test('deleting a user deletes their photos, attached or not', async ({ backend }) => {
  await insertProject(backend.context);
  const observer = await insertObserver(backend);
  await observer.postObservation([(await observer.uploadPhoto()).id]);
  await observer.uploadPhoto();
  await backend.db.deleteFrom('users').execute();
  expect(await listPhotoIds(backend)).toEqual([]);
});
