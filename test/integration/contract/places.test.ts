import { expect } from 'vitest';
import { buildLawSection, insertLawSection } from '../../factories/laws';
import { AUGUSTA, buildPlace, insertPlace, offsetNorth } from '../../factories/places';
import { describeContract } from '../../support/describeContract';

const NEAR_AUGUSTA = `GET /places?lat=${AUGUSTA.lat}&lng=${AUGUSTA.lng}`;

async function publishPlace({ context, records }, overrides) {
  if (context) return insertPlace(context, overrides);
  const place = buildPlace(overrides);
  records.places.set(place.id, place);
  return place;
}

async function publishLawSection({ context, records }, overrides) {
  if (context) return insertLawSection(context, overrides);
  const section = buildLawSection(overrides);
  records.lawSections.set(section.id, section);
  return section;
}

const getIds = response => response.body.map(place => place.id);

describeContract('places', test => {
  test('the whole state carries each place with its stockings', async ({ server }) => {
    const place = await publishPlace(server, { amenities: ['Parking'], stockings: [{}] });

    const { body } = await server.sendRequest('GET /places');

    expect(body).toEqual([
      { ...place, stockings: [{ ...place.stockings[0], id: expect.any(String) }] },
    ]);
  });

  test('an unchanged state answers its ETag with an empty 304', async ({ sendRequest }) => {
    const { etag } = (await sendRequest('GET /places')).headers;

    const response = await sendRequest('GET /places', { headers: { 'if-none-match': etag } });

    expect(response.status).toBe(304);
    expect(response.body).toHaveLength(0);
  });

  test('a publication shows in the next reply', async ({ server, sendRequest }) => {
    const { etag } = (await sendRequest('GET /places')).headers;
    await publishPlace(server, { id: 'new' });

    const response = await sendRequest('GET /places', { headers: { 'if-none-match': etag } });

    expect(getIds(response)).toEqual(['new']);
  });

  test('a position lists the given types within the radius, nearest first', async ({ server }) => {
    await publishPlace(server, { id: 'far', ...offsetNorth(AUGUSTA, 9.9) });
    await publishPlace(server, { id: 'near', ...offsetNorth(AUGUSTA, 2) });
    await publishPlace(server, { id: 'outside', ...offsetNorth(AUGUSTA, 10.07) });
    await publishPlace(server, { id: 'area', type: 'wma', ...offsetNorth(AUGUSTA, 5) });
    await publishPlace(server, { id: 'launch', type: 'water_access' });

    const response = await server.sendRequest(`${NEAR_AUGUSTA}&radius=10&types=stocked_water,wma`);

    expect(getIds(response)).toEqual(['near', 'area', 'far']);
  });

  test.for(['types=wma&types=water_access', 'types[]=wma&types[]=water_access'])(
    '%s selects both types',
    async (query, { server }) => {
      for (const type of ['stocked_water', 'water_access', 'wma']) {
        await publishPlace(server, { id: type, type });
      }

      const response = await server.sendRequest(`${NEAR_AUGUSTA}&${query}`);

      expect(getIds(response).sort()).toEqual(['water_access', 'wma']);
    },
  );

  test('a position alone lists every type within 25 km', async ({ server }) => {
    await publishPlace(server, { id: 'inside', type: 'wma', ...offsetNorth(AUGUSTA, 24) });
    await publishPlace(server, { id: 'outside', ...offsetNorth(AUGUSTA, 26) });

    expect(getIds(await server.sendRequest(NEAR_AUGUSTA))).toEqual(['inside']);
  });

  test('the special-law type includes a stocked pond that a law names', async ({ server }) => {
    await publishPlace(server, { id: 'flyOnly' });
    await publishPlace(server, { id: 'general' });
    await publishLawSection(server, { placeIds: ['flyOnly'] });

    const response = await server.sendRequest('GET /places?types=special_law_water');

    expect(getIds(response)).toEqual(['flyOnly']);
  });

  test('a bad query gets 400 and the reason', async ({ sendRequest }) => {
    const reasonsByQuery = {
      'lat=91&lng=0': 'lat must be a number from -90 to 90',
      'lat=&lng=': 'lat must be a number',
      'lat=1&lat=2&lng=0': 'lat must be a number',
      'lat=44&lng=west': 'lng must be a number from -180 to 180',
      'lat=44': 'Give lat and lng together',
      'radius=10': 'A radius needs both',
      'lat=44&lng=-69&radius=0': 'radius must be a number of kilometers',
      'lat=44&lng=-69&radius=1e999': 'radius must be a number of kilometers',
      'types=ponds': 'stocked_water',
      'latitude=44': 'latitude',
    };

    for (const [query, reason] of Object.entries(reasonsByQuery)) {
      expect(await sendRequest(`GET /places?${query}`), query).toMatchObject({
        status: 400,
        body: { message: expect.stringContaining(reason) },
      });
    }
  });

  test('the laws carry the ids of their places', async ({ server }) => {
    await publishPlace(server, { id: 'flyOnly' });
    const section = await publishLawSection(server, { placeIds: ['flyOnly'] });

    expect((await server.sendRequest('GET /laws')).body).toEqual([section]);
  });
});
