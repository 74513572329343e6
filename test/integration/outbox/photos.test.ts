import { describe, expect } from 'vitest';
import { listObservations } from '../../../backend/modules/science/observations';
import { insertAccount } from '../../factories/accounts';
import { test } from './outboxTest';

const requestPattern = 'POST /observations';

const listPhotoRows = backend => backend.db.selectFrom('photos').select('id').execute();
const listThumbnailKeys = phone =>
  [...phone.device.files.values.keys()].filter(key => key.startsWith('thumbnail.'));

describe('sending photos', () => {
  test('a kill after photo 1 of 2 ends with exactly two photos', async ({
    backend,
    account,
    phone,
  }) => {
    backend.faultProxy.setFault({ kind: 'hang', requestPattern: 'PUT /photos', skipCount: 1 });
    const { id, body } = await phone.submitObservation({ photoCount: 2 });
    await expect.poll(() => listPhotoRows(backend), { timeout: 15_000 }).toHaveLength(1);
    phone.kill();
    expect(phone.field.outbox.findItem(id).status).toBe('queued');
    expect(await listObservations(backend.db, account.userId)).toEqual([]);

    backend.faultProxy.setFault(null);
    await phone.restart();
    await phone.waitUntilIdle();
    expect(await listObservations(backend.db, account.userId)).toMatchObject([body]);
    expect(await listPhotoRows(backend)).toHaveLength(2);
  });

  test('queued photos go after an update moves the directory and empties the caches', async ({
    backend,
    account,
    phone,
  }) => {
    phone.setOnline(false);
    const { body } = await phone.submitObservation({ photoCount: 2 });
    phone.kill();
    phone.device.photos.moveDirectory('/container-2/');
    phone.device.files.values.clear();

    phone.setOnline(true);
    await phone.restart();
    await phone.waitUntilIdle();
    expect(await listObservations(backend.db, account.userId)).toMatchObject([body]);
  });

  test('a Wi-Fi portal’s page does not count as an upload', async ({ backend, phone }) => {
    backend.faultProxy.setFault({ kind: 'captivePortal' });
    await phone.submitObservation({ photoCount: 1 });
    await phone.waitUntilIdle();
    expect(phone.field.outbox.getItems()).toMatchObject([
      { status: 'queued', uploadedPhotoIds: [] },
    ]);
  });

  test('a photo that the server has since deleted is uploaded again', async ({
    backend,
    account,
    phone,
  }) => {
    backend.faultProxy.setFault({ kind: 'fail', requestPattern, repeatCount: 1 });
    const { body } = await phone.submitObservation({ photoCount: 2 });
    await phone.waitUntilIdle();
    await backend.db.deleteFrom('photos').execute();
    await phone.field.sender.sendNow();
    expect(await listObservations(backend.db, account.userId)).toMatchObject([body]);
  });

  test('a missing file rejects the observation instead of dropping the photo', async ({
    phone,
  }) => {
    phone.setOnline(false);
    await phone.submitObservation({ photoCount: 1 });
    await phone.waitUntilIdle();
    await phone.device.photos.remove(phone.device.photos.listFileNames()[0]);
    await phone.field.sender.sendNow();
    expect(phone.field.outbox.getItems()).toMatchObject([
      { status: 'rejected', reason: expect.stringContaining('no longer on this phone') },
    ]);
  });

  test('a thumbnail loads offline after a restart', async ({ phone }) => {
    const { body } = await phone.submitObservation({ photoCount: 1 });
    await phone.waitUntilIdle();
    phone.setOnline(false);
    await phone.restart();
    expect(await phone.field.thumbnails.loadThumbnail(body.photoIds[0])).toMatch(
      /^data:image\/jpeg/,
    );
  });
});

describe('no photo file is left', () => {
  test('after sending', async ({ phone }) => {
    await phone.submitObservation({ photoCount: 3 });
    await phone.waitUntilIdle();
    expect(phone.device.photos.listFileNames()).toEqual([]);
  });

  test('after discarding a draft', async ({ phone }) => {
    const { id } = phone.field.observing.openDraft('lake-birds');
    await phone.field.observing.addPhotos(id, 'library');
    await phone.field.observing.discardDraft(id);
    expect(phone.device.photos.listFileNames()).toEqual([]);
  });

  test('after discarding a draft while the picker is open', async ({ phone }) => {
    const { observing } = phone.field;
    const { id } = observing.openDraft('lake-birds');
    await Promise.all([observing.addPhotos(id, 'library'), observing.discardDraft(id)]);
    expect(phone.device.photos.listFileNames()).toEqual([]);
  });

  test('after deleting a rejected observation that has a correction', async ({
    backend,
    phone,
  }) => {
    const { observing } = phone.field;
    backend.faultProxy.setFault({ kind: 'refuse', requestPattern });
    const { id } = await phone.submitObservation({ photoCount: 1 });
    await phone.waitUntilIdle();
    await observing.addPhotos(observing.openDraft('lake-birds', id).id, 'camera');
    await observing.deleteUnsentObservation(id);
    expect([...phone.device.photos.listFileNames(), ...listThumbnailKeys(phone)]).toEqual([]);
  });

  test('after erasing the user’s sent, queued and draft photos', async ({ phone }) => {
    const { observing } = phone.field;
    await phone.submitObservation({ photoCount: 1 });
    await phone.waitUntilIdle();
    phone.setOnline(false);
    await phone.submitObservation({ photoCount: 1 });
    await observing.addPhotos(observing.openDraft('lake-birds').id, 'camera');
    await phone.field.eraseUserPhotos();
    expect([...phone.device.photos.listFileNames(), ...listThumbnailKeys(phone)]).toEqual([]);
  });
});

test('a discarded correction leaves the photos for the next one', async ({
  backend,
  account,
  phone,
}) => {
  const { observing } = phone.field;
  backend.faultProxy.setFault({ kind: 'refuse', requestPattern, repeatCount: 1 });
  const { id, body } = await phone.submitObservation({ photoCount: 2 });
  await phone.waitUntilIdle();
  await observing.discardDraft(observing.openDraft('lake-birds', id).id);

  await phone.submitObservation({ correctedId: id });
  await phone.waitUntilIdle();
  expect(await listObservations(backend.db, account.userId)).toMatchObject([
    { photoIds: body.photoIds },
  ]);
});

test('a second phone saves the thumbnails at launch', async ({ phone, startPhone }) => {
  await phone.submitObservation({ photoCount: 2 });
  await phone.waitUntilIdle();
  const secondPhone = await startPhone();
  await expect.poll(() => listThumbnailKeys(secondPhone), { timeout: 15_000 }).toHaveLength(2);
});

test('a user who signs in between two requests sends nothing of the previous user', async ({
  backend,
  phone,
}) => {
  const otherAccount = await insertAccount(backend.context);
  const { getUploadPart } = phone.device.photos;
  phone.device.photos.getUploadPart = async fileName => {
    await phone.session.signIn(otherAccount);
    return getUploadPart(fileName);
  };
  await phone.submitObservation({ photoCount: 1 });
  await phone.waitUntilIdle();
  expect(await listPhotoRows(backend)).toEqual([]);
});
