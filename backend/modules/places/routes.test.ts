import { gunzipSync } from 'node:zlib';
import { expect } from 'vitest';
import { insertPlace } from '../../../test/factories/places';
import { test } from '../../../test/support/backendTest';
import { createSnapshotReader } from './snapshot';

const requestWithEncoding = (backend, encoding: string) =>
  backend.server.inject({ url: '/places', headers: { 'accept-encoding': encoding } });

test('sends the whole state as gzip to a client that accepts it', async ({ backend }) => {
  const place = await insertPlace(backend.context);

  const response = await requestWithEncoding(backend, 'br, gzip;q=0.5');

  expect(response.headers['content-encoding']).toBe('gzip');
  expect(JSON.parse(gunzipSync(response.rawPayload))).toEqual([place]);
});

test('sends plain JSON to a client that refuses gzip', async ({ backend }) => {
  expect((await requestWithEncoding(backend, 'gzip;q=0')).json()).toEqual([]);
});

test('lists the stockings of a place newest first', async ({ backend }) => {
  const dates = ['2026-05-01', '2026-10-01', '2025-06-01'];
  await insertPlace(backend.context, { stockings: dates.map(date => ({ date })) });

  const [place] = (await backend.sendRequest('GET /places')).body;

  expect(place.stockings.map(stocking => stocking.date)).toEqual(dates.toSorted().reverse());
});

test('gives the time of the latest publication as Last-Modified', async ({ backend }) => {
  await insertPlace({ db: backend.db, getCurrentTime: () => new Date('2026-10-02T14:00:00Z') });

  const { headers } = await backend.sendRequest('GET /places');

  expect(headers['last-modified']).toBe('Fri, 02 Oct 2026 14:00:00 GMT');
});

test('another server copy computes the same ETag', async ({ backend }) => {
  await insertPlace(backend.context, { stockings: [{}, {}] });

  const { headers } = await backend.sendRequest('GET /places');
  const otherSnapshot = await createSnapshotReader(backend.db)();

  expect(otherSnapshot.wholeState.etag).toBe(headers.etag);
});
