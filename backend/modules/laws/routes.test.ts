import { gunzipSync } from 'node:zlib';
import { expect } from 'vitest';
import { insertLawSection } from '../../../test/factories/laws';
import { insertPlace } from '../../../test/factories/places';
import { test } from '../../../test/support/backendTest';

test('lists a section with its places, without a sign-in', async ({ backend }) => {
  await insertPlace(backend.context, { id: 'b' });
  await insertPlace(backend.context, { id: 'a' });
  const section = await insertLawSection(backend.context, { placeIds: ['b', 'a'] });

  const { body } = await backend.sendRequest('GET /laws');

  expect(body).toEqual([{ ...section, placeIds: ['a', 'b'] }]);
});

test('lists general law first, then by activity and title', async ({ backend }) => {
  const place = await insertPlace(backend.context);
  await insertLawSection(backend.context, { title: 'A special law', placeIds: [place.id] });
  await insertLawSection(backend.context, { title: 'Anchors', activity: 'boat' });
  await insertLawSection(backend.context, { title: 'Zone 10' });
  await insertLawSection(backend.context, { title: 'Zone 2' });

  const { body } = await backend.sendRequest('GET /laws');

  expect(body.map(({ title }) => title)).toEqual(['Zone 2', 'Zone 10', 'Anchors', 'A special law']);
});

test('answers 304 while the laws are unchanged', async ({ backend }) => {
  await insertLawSection(backend.context);
  const { etag } = (await backend.sendRequest('GET /laws')).headers;
  await insertPlace(backend.context);

  const response = await backend.sendRequest('GET /laws', { headers: { 'if-none-match': etag } });

  expect(response.status).toBe(304);
});

test('serves a newly published section to a holder of the old ETag', async ({ backend }) => {
  const { etag } = (await backend.sendRequest('GET /laws')).headers;
  const section = await insertLawSection(backend.context);

  const response = await backend.sendRequest('GET /laws', { headers: { 'if-none-match': etag } });

  expect(response.body).toEqual([section]);
});

test('compresses the reply on request', async ({ backend }) => {
  const section = await insertLawSection(backend.context);

  const response = await backend.server.inject({
    url: '/laws',
    headers: { 'accept-encoding': 'gzip' },
  });

  expect(JSON.parse(gunzipSync(response.rawPayload).toString())).toEqual([section]);
});
