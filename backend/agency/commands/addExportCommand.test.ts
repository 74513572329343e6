import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import { insertAccount } from '../../../test/factories/accounts';
import { buildRegistrationRequest, insertCourse } from '../../../test/factories/courses';
import { buildImage, buildObservation, insertProject } from '../../../test/factories/science';
import { insertLicense, insertProduct } from '../../../test/factories/store';
import { buildTag, springPermit } from '../../../test/factories/tags';
import { insertVehicle } from '../../../test/factories/vehicles';
import { test } from '../../../test/support/agencyTest';
import { createPurchaseDriver } from '../../../test/support/createPurchaseDriver';

async function exportRows(agency, kind: string, ...flags: string[]) {
  const { errorOutput } = await agency.runAgency(
    'export',
    kind,
    '--output',
    'report.csv',
    ...flags,
  );
  expect(errorOutput).toBe('');
  return agency.readCsv('report.csv');
}

async function submitTag(backend, takenAt: string) {
  const account = await insertAccount(backend.context);
  const permit = await insertLicense(backend.context, account, springPermit);
  const body = buildTag({ licenseId: permit.id, takenAt });
  return (await backend.sendRequest('POST /tags', { token: account.token, body })).body;
}

test('harvests have their confirmation, local time and position', async ({ agency, backend }) => {
  const tag = await submitTag(backend, '2027-05-04T10:00:00Z');
  expect(await exportRows(agency, 'harvests')).toMatchObject([
    {
      Confirmation: tag.confirmation,
      Taken: '2027-05-04 06:00',
      Longitude: '-69.7795',
      Hunter: 'Test Resident',
    },
  ]);
});

test("--from and --to are days in the region's time zone", async ({ agency, backend }) => {
  await submitTag(backend, '2027-05-05T00:10:00Z');
  expect(await exportRows(agency, 'harvests', '--to', '2027-05-04')).toHaveLength(1);
  expect(await exportRows(agency, 'harvests', '--from', '2027-05-05')).toHaveLength(0);
});

test('sales mark a second payment for a held license as a refund due', async ({
  agency,
  backend,
}) => {
  const buyer = createPurchaseDriver(backend, await insertAccount(backend.context));
  const line = { productId: (await insertProduct(backend.context)).id };
  const abandonedOrder = await buyer.placeOrder(line);
  await buyer.cancelOrder(abandonedOrder);
  await buyer.purchaseLines(line);
  await buyer.sendNotice(abandonedOrder);
  const [license] = await buyer.listLicenses();
  expect(await exportRows(agency, 'sales')).toMatchObject([
    { Order: abandonedOrder.id, 'License or Decal': '', Price: '26.00', Status: 'refund due' },
    { 'License or Decal': license.number, Price: '26.00', Status: 'paid' },
  ]);
});

test('sales list a second charge of one order as a refund due', async ({ agency, backend }) => {
  const buyer = createPurchaseDriver(backend, await insertAccount(backend.context));
  const order = await buyer.purchaseLines({ productId: (await insertProduct(backend.context)).id });
  await buyer.sendNotice(order, { paymentRef: 'second' });
  expect(await exportRows(agency, 'sales')).toMatchObject([
    { Status: 'paid' },
    { 'Payment Reference': 'second', Status: 'refund due' },
  ]);
});

test('sales leave out an unpaid order', async ({ agency, backend }) => {
  const buyer = createPurchaseDriver(backend, await insertAccount(backend.context));
  await buyer.placeOrder({ productId: (await insertProduct(backend.context)).id });
  expect(await exportRows(agency, 'sales')).toEqual([]);
});

test('rosters list the registered, then the waitlist', async ({ agency, backend }) => {
  const { token, user } = await insertAccount(backend.context);
  const course = await insertCourse(backend.context, { capacity: 1 });
  for (const participantName of ['Test First', 'Test Second']) {
    await backend.sendRequest('POST /registrations', {
      token,
      body: buildRegistrationRequest(course, { participantName }),
    });
  }
  expect(await exportRows(agency, 'rosters')).toMatchObject([
    { Participant: 'Test First', Status: 'registered', Email: user.email },
    { Participant: 'Test Second', Status: 'waitlisted' },
  ]);
});

test("vehicles leave out drafts, and a user's text is no formula", async ({ agency, backend }) => {
  const account = await insertAccount(backend.context);
  await insertVehicle(backend.context, account);
  const { decal } = await insertVehicle(backend.context, account, {
    expires: '2027-12-31',
    make: '=1+1',
  });
  expect(await exportRows(agency, 'vehicles')).toMatchObject([
    { Decal: decal, Status: 'registered', Make: "'=1+1", Owner: 'Test Resident' },
  ]);
});

test('observations are Darwin Core rows that name their saved photos', async ({
  agency,
  backend,
}) => {
  const { token, userId } = await insertAccount(backend.context);
  await insertProject(backend.context);
  const image = await buildImage().jpeg().toBuffer();
  const photo = {
    id: randomUUID(),
    userId,
    image,
    thumbnail: image,
    uploadHash: image,
    uploadedAt: '2027-05-10T15:00:00Z',
  };
  await backend.db.insertInto('photos').values(photo).execute();
  await backend.sendRequest('POST /observations', {
    token,
    body: buildObservation({ photoIds: [photo.id] }),
  });

  const [row] = await exportRows(agency, 'observations');
  expect(row).toMatchObject({
    basisOfRecord: 'HumanObservation',
    eventDate: '2024-07-20T07:00:00-04:00',
    scientificName: 'Gavia immer',
    individualCount: '2',
    decimalLongitude: '-69.7795',
  });
  expect(await readFile(join(agency.directory, row.associatedMedia))).toEqual(image);
});

test('an export without --output overwrites no earlier one', async ({ agency }) => {
  await agency.runAgency('export', 'sales');
  await agency.runAgency('export', 'sales');
  expect(await readdir(agency.directory)).toEqual([
    'sales-2027-05-10-2.csv',
    'sales-2027-05-10.csv',
  ]);
});
