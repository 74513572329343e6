import { readdirSync, readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { connectDatabase } from '../../../backend/db/database';
import { migrateDatabase } from '../../../backend/db/migrate';
import { createTemporaryDatabase } from '../../../dev/database/manageDatabases';
import { defaultSettings } from '../../../dev/defaultSettings';
import { createServices } from '../../../src/services/createServices';
import { createPersistedStore } from '../../../src/stores/persistence/createPersistedStore';
import { buildImage } from '../../factories/science';
import { createFakeDevice } from '../../support/createFakeDevice';
import { startTestBackend } from '../../support/startTestBackend';

// Gives the test every store, including those that a service keeps private.
vi.mock('../../../src/stores/persistence/createPersistedStore', { spy: true });

const fixtureDirectory = new URL('fixtures/', import.meta.url);

async function startBackendFromDump(dump: string) {
  const template = await createTemporaryDatabase();
  const db = connectDatabase(template.url);
  await sql.raw(dump).execute(db);
  await db.destroy();
  await migrateDatabase(template.url);
  return startTestBackend({
    templateName: template.name,
    settings: { PAYMENT_PAGE_URL: defaultSettings.PAYMENT_PAGE_URL },
  }).finally(template.drop);
}

function getLoadedValues() {
  const { calls, results } = createPersistedStore.mock;
  return Object.fromEntries(
    calls.map(([, { name }], index) => [name, results[index].value.store.getValue()]),
  );
}

describe.each(readdirSync(fixtureDirectory))('data stored by release %s', version => {
  const readFixture = (fileName: string) =>
    readFileSync(new URL(`${version}/${fileName}`, fixtureDirectory), 'utf8');
  const expected = JSON.parse(readFixture('expected.json'));
  const phone = JSON.parse(readFixture('phone.json'));
  let backend;

  beforeEach(async () => {
    backend = await startBackendFromDump(readFixture('database.sql'));
    backend.setTime(expected.time);
  });

  afterEach(() => backend.stop());

  async function launchApp() {
    const device = createFakeDevice(backend.url, {
      getCurrentTime: backend.context.getCurrentTime,
    });
    for (const [medium, values] of Object.entries(phone)) {
      device[medium].values = new Map(Object.entries(values));
    }
    device.photos.getUploadPart = async () =>
      new Blob([await buildImage().jpeg().toBuffer()], { type: 'image/jpeg' });
    const services = createServices(device);
    onTestFinished(await services.start());
    return services;
  }

  test('the server accepts the password and serves every record', async () => {
    const { token } = (await backend.sendRequest('POST /auth/login', { body: expected.login }))
      .body;

    for (const [path, expectedBody] of Object.entries(expected.replies)) {
      expect((await backend.sendRequest(`GET ${path}`, { token })).body, path).toMatchObject(
        expectedBody,
      );
    }
  });

  test('the phone loads every store without the server', async () => {
    backend.faultProxy.setFault({ kind: 'hang' });
    await launchApp();

    const expectedValues = Object.entries({ ...phone.storage, ...phone.files })
      .filter(([key]) => !key.startsWith('thumbnail.'))
      .map(([key, text]) => [key.split('.').at(-1), JSON.parse(text).value]);
    await expect.poll(getLoadedValues).toMatchObject(Object.fromEntries(expectedValues));
  });

  test('the phone sends its outbox with the stored session', async () => {
    const { field } = await launchApp();
    await field.sender.sendNow();

    expect(field.countUnsentItems()).toBe(0);
    expect(await backend.db.selectFrom('tags').select('id').execute()).toHaveLength(2);
    expect(await backend.db.selectFrom('observations').select('id').execute()).toHaveLength(2);
  });
});
