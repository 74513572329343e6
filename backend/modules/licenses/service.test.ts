import { expect } from 'vitest';
import { buildLicense, insertLicense } from '../../../test/factories/store';
import { test } from '../../../test/support/purchaseTest';
import { revokeLicense, verifyCredential } from './service';

test('a purchased license verifies without the signing key', async ({ backend, buyer, line }) => {
  await buyer.purchaseLines(line);
  const [{ credential, number }] = await buyer.listLicenses();
  const { db, getCurrentTime } = backend.context;
  expect(await verifyCredential({ db, getCurrentTime }, ` ${credential}\n`)).toMatchObject({
    status: 'active',
    number,
    holderName: 'Test Resident',
  });
});

test('a revoked license verifies as revoked', async ({ backend: { context }, account }) => {
  const { number, credential } = await insertLicense(context, account);
  await revokeLicense(context, number.toLowerCase());
  expect((await verifyCredential(context, credential)).status).toBe('revoked');
});

test.for([
  ['2028-01-01T04:58:00Z', 'active'],
  ['2028-01-01T05:00:00Z', 'expired'],
])('a 2027 license at %s verifies as %s', async ([time, expectedStatus], { backend, account }) => {
  const validity = { validFrom: '2027-01-01', validTo: '2027-12-31' };
  const { credential } = await insertLicense(backend.context, account, validity);
  backend.setTime(time);
  expect((await verifyCredential(backend.context, credential)).status).toBe(expectedStatus);
});

test('a signed license that the database lacks verifies as unknown', async ({ backend }) => {
  const verification = await verifyCredential(backend.context, buildLicense().credential);
  expect(verification.status).toBe('unknown');
});

test('a license keeps its details when the profile and product change', async ({
  backend: { db },
  buyer,
  line,
}) => {
  await buyer.purchaseLines(line);
  const issuedLicenses = await buyer.listLicenses();
  await db.updateTable('users').set({ fullName: 'Renamed Resident' }).execute();
  await db.updateTable('products').set({ name: 'Renamed License' }).execute();
  expect(await buyer.listLicenses()).toEqual(issuedLicenses);
});
