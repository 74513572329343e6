import { expect } from 'vitest';
import { test } from '../../../../test/support/agencyTest';

const HEADER = 'Code,Name,Kind,Activity,Price,Valid From,Valid To,Requires';
const NEXT_PERMIT = 'TURKEY,Spring Turkey Permit,permit,hunt,22,5/1/28,6/3/28,HUNT-RES';

const listProducts = async backend => (await backend.sendRequest('GET /products')).body;

test("next year's product takes absent columns from this year's", async ({ agency, backend }) => {
  await agency.importExample('products.csv');
  await agency.importCsv('products', [HEADER, NEXT_PERMIT]);
  expect((await listProducts(backend)).at(-1)).toMatchObject({
    price: 2200,
    minAge: 10,
    species: 'turkey',
    harvestLimit: 2,
  });
});

test("--replace with next year's products keeps this year's on sale", async ({
  agency,
  backend,
}) => {
  await agency.importExample('products.csv');
  const currentProducts = await listProducts(backend);
  await agency.importCsv('products', [HEADER, NEXT_PERMIT], '--replace');
  expect(await listProducts(backend)).toMatchObject([...currentProducts, { price: 2200 }]);
});

test.for([
  ['Resident?', 'residency'],
  ['Ages', 'min-age'],
  ['Limit', 'harvest-limit'],
])('an unrecognized column "%s" stops the import', async ([header, optionName], { agency }) => {
  const { errorOutput } = await agency.importCsv('products', [`${HEADER},${header}`, NEXT_PERMIT]);
  expect(errorOutput).toContain(`add --column ${optionName}="${header}"`);
});
