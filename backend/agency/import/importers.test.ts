import { expect } from 'vitest';
import { test } from '../../../test/support/agencyTest';

const LAW_HEADER = 'Activity,Title,Body,Season Year,Places';
const PRODUCT_HEADER = 'Code,Name,Kind,Activity,Price,Valid From,Valid To,Requires';

const exampleArguments = [
  ['stocking.csv'],
  ['places.csv', '--type', 'baitfish_retailer'],
  ['places.geojson', '--type', 'wma'],
  ...['laws', 'products', 'courses', 'taxa', 'projects', 'customers'].map(kind => [`${kind}.csv`]),
];

const selectRows = (backend, tableName: string) =>
  backend.db.selectFrom(tableName).selectAll().orderBy('id').execute();

test('every example file publishes once, and then changes nothing', async ({ agency }) => {
  for (const expectedOutcome of ['Published.', 'Nothing changed.']) {
    for (const args of exampleArguments) {
      const { output, errorOutput } = await agency.importExample(...args);
      expect(output + errorOutput, args[0]).toContain(expectedOutcome);
    }
  }
});

test('a law names its places by name and town, or by code', async ({ agency, backend }) => {
  await agency.importExample('stocking.csv');
  await agency.importExample('laws.csv');
  const { body } = await backend.sendRequest('GET /laws');
  const section = body.find(({ title }) => title === 'Artificial lures only');
  expect(section.placeIds.sort()).toEqual([
    'lower-example-pond-manchester',
    'sample-lake-readfield',
  ]);
});

test('a law that names an unknown place is refused with near matches', async ({ agency }) => {
  await agency.importExample('stocking.csv');
  const { errorOutput } = await agency.importCsv('laws', [
    LAW_HEADER,
    'fish,Bait,None.,2027,"Simple Lake, Readfield"',
  ]);
  expect(errorOutput).toContain('not a known place (near matches: Sample Lake, Readfield)');
});

test('--replace with fishing laws keeps the hunting laws', async ({ agency, backend }) => {
  await agency.importCsv('laws', [LAW_HEADER, 'fish,Bait,None.,2026', 'hunt,Hours,By day.,2026']);
  await agency.importCsv('laws', [LAW_HEADER, 'Fishing,Bait,Worms.,2027'], '--replace');
  expect(await selectRows(backend, 'lawSections')).toMatchObject([
    { body: 'Worms.' },
    { body: 'By day.' },
  ]);
});

test('two rows with one key and different values are an error', async ({ agency }) => {
  const { errorOutput } = await agency.importCsv('laws', [
    LAW_HEADER,
    'fish,Bait,None.,2027',
    'fish,Bait,Worms.,2027',
  ]);
  expect(errorOutput).toContain('Row 3, column "Title": row 2 has the same one');
});

test('a permit is served with its price in cents, its licenses and its limit', async ({
  agency,
  backend,
}) => {
  await agency.importExample('products.csv');
  const { body } = await backend.sendRequest('GET /products');
  expect(body.find(({ code }) => code === 'TURKEY')).toMatchObject({
    price: 2000,
    requiredLicenseCodes: ['HUNT-RES', 'HUNT-JR'],
    harvestLimit: 2,
  });
});

test('a permit that requires an unknown license is refused', async ({ agency }) => {
  const { errorOutput } = await agency.importCsv('products', [
    PRODUCT_HEADER,
    'BEAR,Bear Permit,permit,hunt,$10,1/1/27,12/31/27,HUNT',
  ]);
  expect(errorOutput).toContain('Row 2, column "Requires": no license has the code HUNT.');
});

test('a price list without age and residency columns keeps those limits', async ({
  agency,
  backend,
}) => {
  await agency.importExample('products.csv');
  await agency.importCsv('products', [
    PRODUCT_HEADER,
    'hunt-res,Resident Hunting License,License,Hunting,$28,1/1/27,12/31/27',
  ]);
  expect(await selectRows(backend, 'products')).toContainEqual(
    expect.objectContaining({ price: 2800, residency: 'resident', minAge: 16 }),
  );
});

test('--replace takes a missing product off sale', async ({ agency, backend }) => {
  await agency.importExample('products.csv');
  await agency.importCsv(
    'products',
    [PRODUCT_HEADER, 'FISH,Fishing License,license,fish,25,1/1/27,12/31/27'],
    '--replace',
  );
  expect((await backend.sendRequest('GET /products')).body).toMatchObject([{ code: 'FISH' }]);
});

test('a Darwin Core checklist gives only its accepted species', async ({ agency, backend }) => {
  await agency.importCsv('taxa', [
    'gbifId,taxonId,scientificName,taxonRank,taxonomicStatus,vernacularName',
    '1,1,Gavia immer,species,accepted,""',
    '2,2,Colymbus immer,species,synonym,',
    '3,3,Gavia,genus,accepted,',
  ]);
  expect(await selectRows(backend, 'taxa')).toEqual([
    { id: 1, scientificName: 'Gavia immer', commonName: null },
  ]);
});

test('--replace keeps the taxa that an open project lists', async ({ agency, backend }) => {
  await agency.importExample('taxa.csv');
  await agency.importExample('projects.csv');
  await agency.importCsv('taxa', ['Taxon ID,Scientific Name', '7,Lynx rufus'], '--replace');
  expect((await selectRows(backend, 'taxa')).map(({ id }) => id)).toEqual([7, 1001, 1002]);
});

test('--replace closes a missing project', async ({ agency, backend }) => {
  await agency.importCsv('projects', ['Code,Title', 'a,Loons', 'b,Herons']);
  await agency.importCsv('projects', ['Code,Title', 'a,Loons'], '--replace');
  expect(await selectRows(backend, 'projects')).toMatchObject([
    { active: true },
    { active: false },
  ]);
});

test('a Customer ID with other hyphens or case updates the same record', async ({
  agency,
  backend,
}) => {
  await agency.importCsv('customers', [
    'Customer ID,Surname,DOB,Email',
    'A0012,Tester,3/9/84,Old@Test.Example',
  ]);
  await agency.importCsv('customers', ['Customer ID,Surname,DOB', 'a-0012,Renamed,3/9/84']);
  expect(await selectRows(backend, 'customerRecords')).toMatchObject([
    { surname: 'Renamed', dob: '1984-03-09', email: 'old@test.example' },
  ]);
});

test('a Customer ID of the form that Pinewater issues is refused', async ({ agency }) => {
  const { errorOutput } = await agency.importCsv('customers', [
    'Customer ID,Surname,DOB',
    'PW-100001,Tester,1984-03-09',
  ]);
  expect(errorOutput).toContain('which only Pinewater itself issues');
});
