import { expect, onTestFinished } from 'vitest';
import { createServices } from '../../src/services/createServices';
import { StorageError } from '../../src/stores/persistence/StorageError';
import { insertAccount } from '../factories/accounts';
import { insertPlace } from '../factories/places';
import { insertLicense } from '../factories/store';
import { buildTag, HUNT_MORNING, springPermit } from '../factories/tags';
import { test as backendTest } from '../support/backendTest';
import { createFakeDevice } from '../support/createFakeDevice';

async function launchApp(device) {
  const services = createServices(device);
  const stop = await services.start();
  onTestFinished(stop);
  await services.triggerSync();
  return { ...services, stop };
}

function queueTag({ field, store }) {
  const draft = field.tagging.openDraft();
  const [permit] = store.licenses.getData();
  return field.tagging.submitDraft(draft, buildTag({ id: draft.id, licenseId: permit.id }));
}

/** `device` holds a place, a permit and a queued tag, and the server is failing. */
const test = backendTest.extend({
  device: async ({ backend }, provide) => {
    const { context } = backend;
    backend.setTime(HUNT_MORNING);
    const account = await insertAccount(context);
    await insertLicense(context, account, { ...springPermit, harvestLimit: 2 });
    await insertPlace(context);
    const device = createFakeDevice(backend.url, { getCurrentTime: context.getCurrentTime });
    const app = await launchApp(device);
    await app.session.signIn(account);
    await app.triggerSync();
    backend.faultProxy.setFault({ kind: 'fail' });
    await queueTag(app);
    await app.triggerSync();
    app.stop();
    await provide(device);
  },
});

function truncateFiles({ files }) {
  for (const [key, text] of files.values) files.values.set(key, text.slice(0, text.length / 2));
}

test('damage to every cache file leaves the wallet and the outbox', async ({ device }) => {
  truncateFiles(device);
  const { store, field } = await launchApp(device);

  expect(store.licenses.getData()).toHaveLength(1);
  expect(field.countUnsentItems()).toBe(1);
});

test('damaged places are downloaded again', async ({ backend, device }) => {
  truncateFiles(device);
  backend.faultProxy.setFault(null);
  const { places } = await launchApp(device);

  expect(places.cache.state.getState().index.places).toHaveLength(1);
});

test('a full disk refuses a new tag and keeps the wallet and the queued one', async ({
  device,
}) => {
  device.storage.isFull = device.files.isFull = true;
  const app = await launchApp(device);
  await expect(queueTag(app)).rejects.toThrow(StorageError);
  app.stop();
  const { store, field } = await launchApp(device);

  expect(store.licenses.getData()).toHaveLength(1);
  expect(field.countUnsentItems()).toBe(1);
});

test('a queued tag reaches the server once while the disk is full', async ({ backend, device }) => {
  device.storage.isFull = device.files.isFull = true;
  backend.faultProxy.setFault(null);
  (await launchApp(device)).stop();
  await launchApp(device);

  expect(await backend.db.selectFrom('tags').select('id').execute()).toHaveLength(1);
});
