import { afterEach, beforeEach, expect, test } from 'vitest';
import { startMemoryServer } from '../../../dev/memoryServer/startMemoryServer';
import { buildPlace } from '../../../test/factories/places';
import { createFakeDevice } from '../../../test/support/createFakeDevice';
import { StorageError } from '../../stores/persistence/StorageError';
import { createServices } from '../createServices';

const oldStocking = { date: '2027-05-15' };
const newStocking = { date: '2027-05-20', species: 'Splake', count: 1200, sizeInches: 9 };

let server;
let device;
let services;
let stopServices;

function publishPond(id: string, stockings) {
  const pond = buildPlace({ id, name: `${id} Pond`, stockings });
  server.records.places.set(id, pond);
  return pond;
}

async function synchronizePlaces() {
  await services.places.cache.refresh();
  await services.savedWaters.store.waitUntilLoaded();
}

async function startApp() {
  services = createServices(device);
  stopServices = await services.start();
  await synchronizePlaces();
}

async function restartApp() {
  stopServices();
  await startApp();
}

beforeEach(async () => {
  server = await startMemoryServer();
  device = createFakeDevice(server.url, { getCurrentTime: () => new Date('2027-05-20T16:00:00Z') });
  const pond = publishPond('Mill', [oldStocking]);
  await startApp();
  await services.savedWaters.saveWater(pond);
});

afterEach(async () => {
  stopServices();
  await server.stop();
});

test('does not notify of the history at saving', async () => {
  await restartApp();

  expect(device.shownNotifications).toEqual([]);
});

test('does not notify of a water that is not saved', async () => {
  publishPond('Other', [newStocking]);

  await synchronizePlaces();

  expect(device.shownNotifications).toEqual([]);
});

test('notifies of a new stocking with its facts', async () => {
  publishPond('Mill', [newStocking, oldStocking]);

  await synchronizePlaces();

  expect(device.shownNotifications).toMatchObject([
    { title: 'Mill Pond was stocked', body: 'Splake · 9 in · 1,200 fish · May 20, 2027' },
  ]);
});

test('does not notify again after a restart', async () => {
  publishPond('Mill', [newStocking, oldStocking]);
  await synchronizePlaces();

  await restartApp();

  expect(device.shownNotifications).toHaveLength(1);
});

test('does not notify again when a stocking is withdrawn and returns with a new id', async () => {
  for (const stockings of [[newStocking], [], [{ ...newStocking, id: 'reimported' }]]) {
    publishPond('Mill', stockings);
    await synchronizePlaces();
  }

  expect(device.shownNotifications).toHaveLength(1);
});

test('sends one notification for several waters in one sync', async () => {
  await services.savedWaters.saveWater(publishPond('Long', []));
  publishPond('Mill', [newStocking]);
  publishPond('Long', [newStocking]);

  await synchronizePlaces();

  expect(device.shownNotifications).toMatchObject([
    { title: '2 saved waters were stocked', body: 'Mill Pond · Long Pond' },
  ]);
});

test('notifies once after syncs on a full disk', async () => {
  publishPond('Mill', [newStocking]);
  device.storage.isFull = true;
  await synchronizePlaces();
  await synchronizePlaces();
  device.storage.isFull = false;

  await synchronizePlaces();

  expect(device.shownNotifications).toHaveLength(1);
});

test('keeps the stocking for Home when the notification fails', async () => {
  device.notifications.show = () => Promise.reject(new Error('Permission denied'));
  publishPond('Mill', [newStocking]);

  await synchronizePlaces();

  expect(services.savedWaters.store.getValue()[0].unseenStocking.species).toBe('Splake');
});

test('saves a water once after a double tap', async () => {
  const pond = publishPond('Long', []);

  await Promise.all([services.savedWaters.saveWater(pond), services.savedWaters.saveWater(pond)]);

  const placeIds = services.savedWaters.store.getValue().map(water => water.placeId);
  expect(placeIds).toEqual(['Mill', 'Long']);
});

test('rejects a save on a full disk', async () => {
  device.storage.isFull = true;

  await expect(services.savedWaters.saveWater(buildPlace())).rejects.toThrow(StorageError);
});
