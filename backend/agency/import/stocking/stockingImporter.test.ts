import { expect } from 'vitest';
import {
  buildStockingLine,
  buildStockingReport,
  STOCKING_HEADER,
} from '../../../../test/factories/agencyFiles';
import { test } from '../../../../test/support/agencyTest';

const firstRow = { date: '2027-04-05' };
const middleRow = { date: '2027-04-12', water: 'OTHER L', position: '44.4,-69.9', count: '50' };
const lastRow = { date: '2027-04-19', count: '700' };
const report = buildStockingReport(firstRow, middleRow, lastRow);

const listCounts = async agency =>
  (await agency.listStockings()).map(({ count }) => count).sort((a, b) => a - b);

test('a running server serves an imported report at once', async ({ agency }) => {
  expect(await agency.listPlaces()).toEqual([]);
  await agency.importCsv(
    'stocking',
    buildStockingReport({ water: 'RANGE P (LOWER)', species: 'L.L. SALMON' }),
  );
  expect(await agency.listPlaces()).toMatchObject([
    {
      id: 'lower-range-pond-augusta',
      name: 'Lower Range Pond',
      town: 'Augusta',
      county: 'Kennebec',
      stockings: [{ species: 'Landlocked salmon', count: 300, sizeInches: 10, date: '2027-04-05' }],
    },
  ]);
});

test('importing a report again changes and logs nothing', async ({ agency, backend }) => {
  await agency.importCsv('stocking', report);
  const expectedPlaces = await agency.listPlaces();
  const { output } = await agency.importCsv('stocking', report);
  expect(output).toContain('Nothing changed.');
  expect(await agency.listPlaces()).toEqual(expectedPlaces);
  expect(await backend.db.selectFrom('publications').selectAll().execute()).toHaveLength(1);
});

test('identical truckloads all count, as a cumulative report grows', async ({ agency }) => {
  await agency.importCsv('stocking', buildStockingReport(firstRow, firstRow));
  await agency.importCsv('stocking', buildStockingReport(firstRow, firstRow, firstRow));
  expect(await listCounts(agency)).toEqual([300, 300, 300]);
});

test('two clerks importing one report together publish it once', async ({ agency }) => {
  await agency.saveFile('report.csv', report.join('\n'));
  await Promise.all([1, 2].map(() => agency.runAgency('import', 'stocking', 'report.csv')));
  expect(await listCounts(agency)).toEqual([50, 300, 700]);
});

test('a report that lacks a published stocking asks for --replace or --add', async ({ agency }) => {
  await agency.importCsv('stocking', report);
  const { exitCode, errorOutput } = await agency.importCsv(
    'stocking',
    buildStockingReport(firstRow, lastRow),
  );
  expect(exitCode).toBe(1);
  expect(errorOutput).toMatch(/--replace.*--add.*2027-04-12 Other Lake, Augusta: 50 Brook trout/s);
  expect(await listCounts(agency)).toEqual([50, 300, 700]);
});

test('--replace corrects a count and keeps every stocking id', async ({ agency }) => {
  await agency.importCsv('stocking', report);
  const expectedStockings = (await agency.listStockings()).map(stocking =>
    stocking.count === 50 ? { ...stocking, count: 500 } : stocking,
  );
  await agency.importCsv(
    'stocking',
    buildStockingReport(firstRow, { ...middleRow, count: '500' }, lastRow),
    '--replace',
  );
  expect(await agency.listStockings()).toEqual(expectedStockings);
});

test('--replace removes a row, and the water that only it named', async ({ agency }) => {
  await agency.importCsv('stocking', report);
  await agency.importCsv('stocking', buildStockingReport(firstRow, lastRow), '--replace');
  expect(await agency.listPlaces()).toMatchObject([{ name: 'Test Pond' }]);
});

test('a water that loses its stockings stays while a law names it', async ({ agency }) => {
  await agency.importCsv('stocking', report);
  await agency.importCsv('laws', [
    'Activity,Title,Body,Year,Places',
    'fish,Bait,None.,2027,Other Lake',
  ]);
  await agency.importCsv('stocking', buildStockingReport(firstRow, lastRow), '--replace');
  expect((await agency.listPlaces())[0]).toMatchObject({
    name: 'Other Lake',
    type: 'special_law_water',
  });
});

test("--replace keeps stockings outside the file's dates, and says so", async ({ agency }) => {
  await agency.importCsv('stocking', report);
  const { output } = await agency.importCsv(
    'stocking',
    buildStockingReport(firstRow, middleRow),
    '--replace',
  );
  expect(output).toContain("Kept 1 stocking of the same year outside the file's dates");
  expect(await listCounts(agency)).toEqual([50, 300, 700]);
});

test('--to lets a correction remove the latest row', async ({ agency }) => {
  await agency.importCsv('stocking', report);
  await agency.importCsv(
    'stocking',
    buildStockingReport(firstRow, middleRow),
    '--replace',
    '--to',
    '2027-12-31',
  );
  expect(await listCounts(agency)).toEqual([50, 300]);
});

test('a count corrected to zero removes the latest row', async ({ agency }) => {
  await agency.importCsv('stocking', report);
  await agency.importCsv(
    'stocking',
    buildStockingReport(firstRow, middleRow, { ...lastRow, count: '0' }),
    '--replace',
  );
  expect(await listCounts(agency)).toEqual([50, 300]);
});

test("--add publishes another hatchery's file once, and removes nothing", async ({ agency }) => {
  await agency.importCsv('stocking', report);
  const otherReport = buildStockingReport({ ...firstRow, count: '125' });
  await agency.importCsv('stocking', otherReport, '--add');
  await agency.importCsv('stocking', otherReport, '--add');
  expect(await listCounts(agency)).toEqual([50, 125, 300, 700]);
});

test('--dry-run prints each kind of change and publishes none', async ({ agency }) => {
  await agency.importCsv('stocking', report);
  const expectedPlaces = await agency.listPlaces();
  const correction = buildStockingReport(
    { ...firstRow, count: '310' },
    lastRow,
    { species: 'SPK' },
    { count: '0' },
  );
  const { output } = await agency.importCsv('stocking', correction, '--replace', '--dry-run');
  expect(output).toMatch(
    /Skipped 1 row.*Added: 1 stocking.*Changed: 1 stocking.*Removed: 1 water, 1 stocking/s,
  );
  expect(await agency.listPlaces()).toEqual(expectedPlaces);
  expect((await agency.importCsv('stocking', report)).output).toContain('Nothing changed.');
});

test('planned, future and empty deliveries are never stockings', async ({ agency }) => {
  await agency.importCsv('stocking', [
    `${STOCKING_HEADER},Status`,
    `${buildStockingLine({ date: '2027-05-10' })},Stocked`,
    `${buildStockingLine(middleRow)},Planned`,
    ...[{ date: '2027-05-11' }, { date: 'TBD' }, { count: '' }, { count: '0' }].map(row =>
      buildStockingLine({ ...middleRow, ...row }),
    ),
  ]);
  expect(await agency.listPlaces()).toMatchObject([{ stockings: [{ date: '2027-05-10' }] }]);
});

test('wrong rows are listed by row, column and cause, and stop the good ones', async ({
  agency,
}) => {
  const { exitCode, errorOutput } = await agency.importCsv(
    'stocking',
    buildStockingReport(
      {},
      { count: 'many' },
      { position: '-69.78,44.31' },
      { position: '44.26,-72.58' },
      { position: '44.31,' },
      { species: 'XYZ' },
      { count: '1,000' },
    ),
  );
  expect(exitCode).toBe(1);
  expect(errorOutput.trim().split('\n  ')).toEqual([
    'error: Nothing was published. The file has 6 errors.',
    'Row 3, column "Count": "many" is not a number.',
    'Row 4, columns "Latitude" and "Longitude": -69.78000, 44.31000 has latitude and longitude swapped.',
    'Row 5, columns "Latitude" and "Longitude": 44.26000, -72.58000 is outside Maine.',
    'Row 6, columns "Latitude" and "Longitude": a position needs both values.',
    'Row 7, column "Species": "XYZ" is not a known species code; write the name, such as Brook trout.',
    'Row 8: it has more cells than the header; quote any value with a comma.',
  ]);
  expect(await agency.listPlaces()).toEqual([]);
});

test('a mistyped year does not let --replace erase the seasons in between', async ({ agency }) => {
  await agency.importCsv(
    'stocking',
    buildStockingReport(...Array(20).fill({ date: '2026-05-01' })),
  );
  const { errorOutput } = await agency.importCsv(
    'stocking',
    buildStockingReport({ date: '2017-04-05' }, lastRow),
    '--replace',
  );
  expect(errorOutput).toContain('would remove 20 stockings of 2026');
  expect(await agency.listStockings()).toHaveLength(20);
});

test('a row before --from does not let --replace erase earlier stockings', async ({ agency }) => {
  await agency.importCsv('stocking', buildStockingReport({ date: '2026-05-01' }));
  const { errorOutput } = await agency.importCsv(
    'stocking',
    buildStockingReport({ date: '2017-04-05' }, lastRow),
    '--replace',
    '--from',
    '2027-01-01',
  );
  expect(errorOutput).toContain('from 2017-04-05 to 2027-04-19, beyond --from and --to');
  expect(await agency.listStockings()).toMatchObject([{ date: '2026-05-01' }]);
});

test.for([
  ['--add', 300],
  ['--replace', 350],
])(
  '%s without a Size column keeps the one stocking and its size',
  async ([flag, count], { agency }) => {
    await agency.importCsv('stocking', buildStockingReport(firstRow));
    await agency.importCsv(
      'stocking',
      ['Date,Water,Town,Species,Count', `2027-04-05,Test Pond,Augusta,BKT,${count}`],
      flag,
    );
    expect(await agency.listStockings()).toMatchObject([{ count, sizeInches: 10 }]);
  },
);
