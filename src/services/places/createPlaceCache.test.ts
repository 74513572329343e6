import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startMemoryServer } from '../../../dev/memoryServer/startMemoryServer';
import { buildLawSection } from '../../../test/factories/laws';
import { buildPlace } from '../../../test/factories/places';
import { createFakeDevice } from '../../../test/support/createFakeDevice';
import { createServices } from '../createServices';

const viewpoint = { origin: null, today: '2027-01-15' };

let server;
let device;

beforeEach(async () => {
  server = await startMemoryServer();
  server.records.places.set('old', buildPlace({ id: 'old' }));
  device = createFakeDevice(server.url);
  return server.stop;
});

/** Launches the app on `device` and waits for its first synchronization to end. */
async function launchCache() {
  const services = createServices(device);
  onTestFinished(await services.start());
  await services.places.cache.refresh();
  return services.places.cache;
}

const getPlaceIds = cache => cache.state.getState().index?.places.map(place => place.id);
const publishNewPlace = () => server.records.places.set('new', buildPlace({ id: 'new' }));

test('a failed first download leaves no index, which differs from an empty one', async () => {
  server.faultProxy.setFault({ kind: 'fail' });

  expect((await launchCache()).state.getState()).toEqual({ isLoaded: true });
});

test('the places open after a restart without the server', async () => {
  await launchCache();
  server.faultProxy.setFault({ kind: 'fail' });

  expect(getPlaceIds(await launchCache())).toEqual(['old']);
});

test('an unchanged state costs one 304', async () => {
  const cache = await launchCache();
  const statuses = [];
  device.http.interceptors.response.use(response => {
    statuses.push(response.status);
    return response;
  });

  await cache.refresh();

  expect(statuses).toEqual([304]);
});

test('a 304 renews the saved time without rewriting the file', async () => {
  const cache = await launchCache();
  const writeFile = vi.spyOn(device.files, 'setItem');
  device.getCurrentTime = () => new Date('2031-05-01T10:00:00Z');

  await cache.refresh();

  expect(cache.state.getState().savedAt).toBe('2031-05-01T10:00:00.000Z');
  expect(writeFile).not.toHaveBeenCalled();
});

test('a place that the agency removed leaves the phone', async () => {
  const cache = await launchCache();
  server.records.places.delete('old');

  await cache.refresh();

  expect(getPlaceIds(cache)).toEqual([]);
  expect(device.files.values.get('places')).not.toContain('"old"');
});

test.each(['dropReply', 'captivePortal', 'fail'])(
  'a synchronization that ends in the fault "%s" leaves the earlier copy whole',
  async kind => {
    const cache = await launchCache();
    const earlierFile = device.files.values.get('places');
    publishNewPlace();
    server.faultProxy.setFault({ kind, requestPattern: 'GET /places' });

    await cache.refresh();

    expect(getPlaceIds(cache)).toEqual(['old']);
    expect(device.files.values.get('places')).toBe(earlierFile);
  },
);

test('new places are held back while their laws cannot be downloaded', async () => {
  const cache = await launchCache();
  publishNewPlace();
  server.faultProxy.setFault({ kind: 'fail', requestPattern: 'GET /laws' });

  await cache.refresh();

  expect(getPlaceIds(cache)).toEqual(['old']);
});

test('a new place has its special-law mark from the moment it appears', async () => {
  const cache = await launchCache();
  publishNewPlace();
  server.records.lawSections.set('law', buildLawSection({ placeIds: ['new'] }));
  const observedMarks = new Set();
  cache.state.subscribe(({ index }) => {
    const place = index.getPlace('new');
    if (place) observedMarks.add(index.labelPlace(place, viewpoint).hasSpecialLaw);
  });

  await cache.refresh();

  expect([...observedMarks]).toEqual([true]);
});

test('a new law marks an unchanged place at the next refresh of the places', async () => {
  const cache = await launchCache();
  server.records.lawSections.set('law', buildLawSection({ placeIds: ['old'] }));

  await cache.refresh();

  const { index } = cache.state.getState();
  expect(index.labelPlace(index.getPlace('old'), viewpoint).hasSpecialLaw).toBe(true);
});

test.each([
  ['places', (text: string) => text.slice(0, text.length / 2)],
  ['places', (text: string) => text.replace('"stockings":[]', '"stockings":null')],
  ['laws', () => 'damaged'],
])('a damaged %s file is downloaded again', async (fileName, damageText) => {
  await launchCache();
  device.files.values.set(fileName, damageText(device.files.values.get(fileName)));

  const { index } = (await launchCache()).state.getState();

  expect(index.places).toEqual([server.records.places.get('old')]);
});

test('a download that a full disk could not keep is repeated at the next launch', async () => {
  const cache = await launchCache();
  publishNewPlace();
  device.files.isFull = true;
  await cache.refresh();

  expect(getPlaceIds(await launchCache())).toEqual(['old', 'new']);
});
