import { expect } from 'vitest';
import { buildStockingReport } from '../../../../test/factories/agencyFiles';
import { test } from '../../../../test/support/agencyTest';

const HEADER = 'Activity,Title,Body,Season Year';

const listLaws = async backend => (await backend.sendRequest('GET /laws')).body;

test('Water and Town columns name the place of a law', async ({ agency, backend }) => {
  await agency.importCsv(
    'stocking',
    buildStockingReport({}, { town: 'Sidney', position: '44.43,-69.73' }),
  );
  await agency.importCsv('laws', [`${HEADER},Water,Town`, 'fish,Bait,None.,2027,TEST P,Sidney']);
  expect(await listLaws(backend)).toMatchObject([{ placeIds: ['test-pond-sidney'] }]);
});

test('an unrecognized column of places is not published as statewide law', async ({ agency }) => {
  const { errorOutput } = await agency.importCsv('laws', [
    `${HEADER},Applies To`,
    'fish,Bait,None.,2027,Test Pond',
  ]);
  expect(errorOutput).toContain('add --column places="Applies To"');
});

test('--column places= leaves a similar column out', async ({ agency, backend }) => {
  await agency.importCsv(
    'laws',
    [`${HEADER},Applies To`, 'fish,Bait,None.,2027,Adults'],
    '--column',
    'places=',
  );
  expect(await listLaws(backend)).toMatchObject([{ placeIds: [] }]);
});

test("next season's law without a Places column keeps its places", async ({ agency, backend }) => {
  await agency.importCsv('stocking', buildStockingReport({}));
  await agency.importCsv('laws', [`${HEADER},Places`, 'fish,Bait,None.,2027,Test Pond']);
  await agency.importCsv('laws', [HEADER, 'fish,Bait,Worms.,2028']);
  expect((await listLaws(backend))[0]).toMatchObject({
    seasonYear: 2028,
    placeIds: ['test-pond-augusta'],
  });
});

test("--replace with next season's laws keeps the laws in force", async ({ agency, backend }) => {
  await agency.importCsv('laws', [HEADER, 'fish,Bait,None.,2027']);
  await agency.importCsv('laws', [HEADER, 'fish,Bait,Worms.,2028'], '--replace');
  expect(await listLaws(backend)).toMatchObject([{ seasonYear: 2028 }, { seasonYear: 2027 }]);
});
