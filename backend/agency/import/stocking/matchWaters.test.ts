import { expect } from 'vitest';
import { buildStockingReport, NO_POSITION } from '../../../../test/factories/agencyFiles';
import { test } from '../../../../test/support/agencyTest';

const lastYear = { date: '2026-05-01', position: NO_POSITION };
const sidney = { town: 'Sidney', position: '44.43,-69.73' };
const distantRow = { date: '2027-04-20', position: '44.36,-69.7' };

async function countStockingsById(agency) {
  const places = await agency.listPlaces();
  return Object.fromEntries(places.map(({ id, stockings }) => [id, stockings.length]));
}

test('a row without a position matches by name and town, in any spelling', async ({ agency }) => {
  await agency.importCsv('stocking', buildStockingReport({}, sidney));
  await agency.importCsv(
    'stocking',
    buildStockingReport({ ...lastYear, water: 'test pond', town: 'SIDNEY' }),
  );
  expect(await countStockingsById(agency)).toEqual({
    'test-pond-augusta': 1,
    'test-pond-sidney': 2,
  });
});

test('codes are text, so 043 and 0043 are different waters', async ({ agency }) => {
  await agency.importCsv(
    'stocking',
    buildStockingReport({ code: '043' }, { ...sidney, code: '0043' }),
  );
  await agency.importCsv('stocking', buildStockingReport({ ...lastYear, town: '', code: '0043' }));
  expect(await countStockingsById(agency)).toEqual({
    'test-pond-augusta': 1,
    'test-pond-sidney': 2,
  });
});

test('a code is learned from a row that matched by name and town', async ({ agency }) => {
  await agency.importCsv('stocking', buildStockingReport({}));
  await agency.importCsv('stocking', buildStockingReport({ position: NO_POSITION, code: '77' }));
  await agency.importCsv(
    'stocking',
    buildStockingReport({ ...lastYear, water: 'TST PD', code: '77' }),
  );
  expect(await countStockingsById(agency)).toEqual({ 'test-pond-augusta': 2 });
});

test("a river's reaches share a code and stay separate places", async ({ agency }) => {
  const river = { water: 'TEST R', code: '044' };
  await agency.importCsv('stocking', buildStockingReport(river, { ...river, ...sidney }));
  await agency.importCsv('stocking', buildStockingReport({ ...river, ...sidney, ...lastYear }));
  expect(await countStockingsById(agency)).toEqual({
    'test-river-augusta': 1,
    'test-river-sidney': 2,
  });
});

test('one name at one position is one water under either of its towns', async ({ agency }) => {
  await agency.importCsv('stocking', buildStockingReport({ town: 'Sidney' }, {}));
  await agency.importCsv('stocking', buildStockingReport({ ...lastYear, town: 'Sidney' }));
  expect(await countStockingsById(agency)).toEqual({ 'test-pond-augusta': 3 });
});

test('nearby release points of one name and town are one water', async ({ agency }) => {
  await agency.importCsv('stocking', buildStockingReport({}, { position: '44.312,-69.783' }));
  expect(await countStockingsById(agency)).toEqual({ 'test-pond-augusta': 2 });
});

test('a water keeps its id when its position and then its name are corrected', async ({
  agency,
}) => {
  await agency.importCsv('stocking', buildStockingReport({}));
  await agency.importCsv('stocking', buildStockingReport({ position: '44.36,-69.7', code: '77' }));
  await agency.importCsv(
    'stocking',
    buildStockingReport({ position: '44.36,-69.7', code: '77', water: 'BEST P' }),
  );
  expect(await agency.listPlaces()).toMatchObject([
    { id: 'test-pond-augusta', name: 'Best Pond', lat: 44.36 },
  ]);
});

test('an unmatched row is listed with its near matches', async ({ agency }) => {
  await agency.importCsv('stocking', buildStockingReport({}));
  const { exitCode, errorOutput } = await agency.importCsv(
    'stocking',
    buildStockingReport(lastYear, { ...lastYear, water: 'TESTS P' }),
  );
  expect(exitCode).toBe(1);
  expect(errorOutput).toContain(
    'Row 3: "Tests Pond, Augusta" is not known (near matches: Test Pond, Augusta).',
  );
  expect(await agency.listStockings()).toHaveLength(1);
});

test('two waters of one name in one town are never chosen between', async ({ agency }) => {
  await agency.importCsv('stocking', buildStockingReport({}, { position: '44.36,-69.7' }));
  const { errorOutput } = await agency.importCsv('stocking', buildStockingReport(lastYear));
  expect(errorOutput).toContain('"Test Pond, Augusta" matches several');
});

test('a row whose code and name point to different waters is unmatched', async ({ agency }) => {
  await agency.importCsv(
    'stocking',
    buildStockingReport({ code: '043' }, { ...sidney, code: '43' }),
  );
  const { errorOutput } = await agency.importCsv(
    'stocking',
    buildStockingReport({ ...lastYear, code: '43' }),
  );
  expect(errorOutput).toContain('code 43 is not that of Test Pond, Augusta (043)');
});

test("another state's water of the same name and town is unmatched", async ({ agency }) => {
  await agency.importCsv('stocking', buildStockingReport({ town: 'Manchester' }));
  const { errorOutput } = await agency.importCsv('stocking', [
    'Water,Town,Species,Planned #,# Stocked,Date Stocked,County',
    'Test Pond,Manchester,BKT,200,150,5/1/26,bennington',
  ]);
  expect(errorOutput).toContain('Bennington County, which is not in Maine');
});

test('--skip-unmatched publishes the rest and writes the unmatched rows to a file', async ({
  agency,
}) => {
  const report = buildStockingReport({}, { water: 'UNHEARD OF L', position: NO_POSITION });
  const { exitCode } = await agency.importCsv('stocking', report, '--skip-unmatched');
  expect(exitCode).toBe(0);
  expect(await agency.listStockings()).toHaveLength(1);
  expect(await agency.readCsv('stocking-unmatched.csv')).toMatchObject([
    { Water: 'UNHEARD OF L', Count: '300', 'Source Row': '3' },
  ]);
});

test('distant waters with different names stay apart when their codes collide', async ({
  agency,
}) => {
  await agency.importCsv('stocking', buildStockingReport({ code: '43' }));
  await agency.importCsv(
    'stocking',
    buildStockingReport({ ...sidney, water: 'OTHER L', code: '43' }),
    '--add',
  );
  expect(await countStockingsById(agency)).toEqual({
    'other-lake-sidney': 1,
    'test-pond-augusta': 1,
  });
});

test('an abbreviated town is the same town', async ({ agency }) => {
  await agency.importCsv('stocking', buildStockingReport({ town: 'Mt Vernon' }));
  await agency.importCsv('stocking', buildStockingReport({ ...lastYear, town: 'Mount Vernon' }));
  expect(await countStockingsById(agency)).toEqual({ 'test-pond-mount-vernon': 2 });
});

test('new rows far from their namesake ask for --replace or --add', async ({ agency }) => {
  await agency.importCsv('stocking', buildStockingReport({}));
  const { errorOutput } = await agency.importCsv('stocking', buildStockingReport(distantRow));
  expect(errorOutput).toMatch(/Row 2 puts "Test Pond, Augusta" 8 km from.*--replace.*--add/);
});

test.for([
  ['--replace', [44.36]],
  ['--add', [44.31, 44.36]],
])('%s with a distant namesake gives pins at %j', async ([flag, expectedLatitudes], { agency }) => {
  await agency.importCsv('stocking', buildStockingReport({}));
  await agency.importCsv('stocking', buildStockingReport(distantRow), flag);
  expect((await agency.listPlaces()).map(place => place.lat)).toEqual(expectedLatitudes);
});

test('--replace does not remove the stocking of a row that is skipped as unmatched', async ({
  agency,
}) => {
  const otherRow = { ...sidney, water: 'OTHER L' };
  await agency.importCsv('stocking', buildStockingReport({}, otherRow));
  const report = buildStockingReport({}, { ...otherRow, water: 'OTHRE L', position: NO_POSITION });
  const { errorOutput } = await agency.importCsv(
    'stocking',
    report,
    '--replace',
    '--skip-unmatched',
  );
  expect(errorOutput).toContain('Row 3: "Othre Lake, Sidney" is not known');
  expect(await agency.listStockings()).toHaveLength(2);
});
