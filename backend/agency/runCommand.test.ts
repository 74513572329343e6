import { expect } from 'vitest';
import { insertAccount } from '../../test/factories/accounts';
import { insertProduct } from '../../test/factories/store';
import { test } from '../../test/support/agencyTest';
import { createPurchaseDriver } from '../../test/support/createPurchaseDriver';

async function purchaseLicense(backend) {
  const buyer = createPurchaseDriver(backend, await insertAccount(backend.context));
  await buyer.purchaseLines({ productId: (await insertProduct(backend.context)).id });
  const [license] = await buyer.listLicenses();
  return { buyer, license };
}

test("import --help lists each kind's fields and the limits", async ({ agency }) => {
  const { exitCode, output } = await agency.runAgency('import', '--help');
  expect(exitCode).toBe(0);
  expect(output).toMatch(/stocking +date\* water\*.*25 MB and 250,000 rows/s);
});

test('wrong arguments fail with one line that names the cause', async ({ agency }) => {
  const causesByCommandLine = {
    'import fish a.csv': 'Allowed choices are stocking',
    'import stocking missing.csv': 'missing.csv: no such file',
    'import stocking a.csv --add --replace': 'cannot be used with',
    'import stocking a.csv --column weight=Kg': 'knows no field "weight"',
    'import laws a.csv --skip-unmatched': 'for stocking only',
    'export sales --from 5/1/27': 'YYYY-MM-DD',
    'export sales --output missing/a.csv': 'no such file or folder',
    'remove-place unknown': 'No place has the id',
    'cancel-course unknown': 'No course has the id',
    'revoke unknown': 'No license has the number',
  };
  for (const [commandLine, expectedCause] of Object.entries(causesByCommandLine)) {
    const { exitCode, errorOutput } = await agency.runAgency(...commandLine.split(' '));
    expect([exitCode, ...errorOutput.trim().split('\n')]).toEqual([
      1,
      expect.stringContaining(expectedCause),
    ]);
  }
});

test('list finds the id of a place by its words', async ({ agency }) => {
  await agency.importExample('stocking.csv');
  const { output } = await agency.runAgency('list', 'places', 'LAKE', 'readfield');
  expect(output.trim().split('\n').slice(1)).toEqual([
    expect.stringMatching(/^sample-lake-readfield +stocked_water .* 0102$/),
  ]);
});

test('log shows each publication with its source', async ({ agency }) => {
  await agency.importExample('stocking.csv');
  await agency.runAgency('remove-place', 'sample-lake-readfield');
  const { output } = await agency.runAgency('log');
  expect(output).toMatch(
    /stocking.csv +added 3 waters, 6 stockings\n.*removed Sample Lake, Readfield, with 2 stockings/,
  );
});

test('remove-place takes the place off a running server', async ({ agency }) => {
  await agency.importExample('stocking.csv');
  expect(await agency.listPlaces()).toHaveLength(3);
  await agency.runAgency('remove-place', 'sample-lake-readfield');
  expect(await agency.listPlaces()).toMatchObject([
    { name: 'Lower Example Pond' },
    { name: 'Specimen River' },
  ]);
});

test('a special law goes with the last of its places, and never becomes statewide', async ({
  agency,
  backend,
}) => {
  const listTitles = async () =>
    (await backend.sendRequest('GET /laws')).body.map(({ title }) => title);
  await agency.importExample('stocking.csv');
  await agency.importExample('laws.csv');
  await agency.runAgency('remove-place', 'sample-lake-readfield');
  expect(await listTitles()).toContain('Artificial lures only');
  await agency.runAgency('remove-place', 'lower-example-pond-manchester');
  expect((await listTitles()).sort()).toEqual(['Daily limits', 'Legal hours']);
});

test("revoke shows in the holder's next list of licenses", async ({ agency, backend }) => {
  const { buyer, license } = await purchaseLicense(backend);
  await agency.runAgency('revoke', license.number);
  expect(await buyer.listLicenses()).toMatchObject([{ status: 'revoked' }]);
});

test('revoke --dry-run names the holder and revokes nothing', async ({ agency, backend }) => {
  const { buyer, license } = await purchaseLicense(backend);
  expect((await agency.runAgency('revoke', license.number, '--dry-run')).output).toContain(
    'Test Resident',
  );
  expect(await buyer.listLicenses()).toMatchObject([{ status: 'active' }]);
});

test('verify accepts the QR text of an active license', async ({ agency, backend }) => {
  const { license } = await purchaseLicense(backend);
  expect(await agency.runAgency('verify', license.credential)).toMatchObject({
    exitCode: 0,
    output: expect.stringContaining(license.number),
  });
});

test('verify fails for altered QR text', async ({ agency, backend }) => {
  const { license } = await purchaseLicense(backend);
  expect(await agency.runAgency('verify', license.credential.replace('.', '.A'))).toMatchObject({
    exitCode: 1,
    errorOutput: expect.stringContaining('did not sign'),
  });
});

test('verify fails for a revoked license', async ({ agency, backend }) => {
  const { license } = await purchaseLicense(backend);
  await agency.runAgency('revoke', license.number);
  expect(await agency.runAgency('verify', license.credential)).toMatchObject({
    exitCode: 1,
    errorOutput: expect.stringContaining('was revoked'),
  });
});
