import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildRegistrationRequest, insertCourse } from '../../../test/factories/courses';
import { buildObservation, insertProject } from '../../../test/factories/science';
import { insertLicense, insertProduct } from '../../../test/factories/store';
import { buildTag, HUNT_MORNING, springPermit } from '../../../test/factories/tags';
import { insertVehicle } from '../../../test/factories/vehicles';
import { test } from '../../../test/support/backendTest';
import { createPurchaseDriver } from '../../../test/support/createPurchaseDriver';
import { signUpWithProfile } from '../../../test/support/describeContract';

async function deleteAccount(backend, { token, password }, id?: string) {
  const response = await backend.sendRequest('DELETE /me', { token, body: { id, password } });
  expect(response.status).toBe(204);
}

function selectRows(backend, table: string) {
  return backend.db.selectFrom(table).selectAll().execute();
}

function countRows(backend, tables: string[]) {
  return Promise.all(tables.map(async table => (await selectRows(backend, table)).length));
}

test('erases the profile, sessions, observations, photos and participants', async ({ backend }) => {
  const account = await signUpWithProfile(backend);
  const { token, userId } = account;
  const registration = buildRegistrationRequest(await insertCourse(backend.context));
  await backend.sendRequest('POST /registrations', { token, body: registration });
  await insertProject(backend.context);
  await backend.sendRequest('POST /observations', { token, body: buildObservation() });
  const bytes = Buffer.from('photo');
  const photo = { id: randomUUID(), userId, uploadHash: bytes, image: bytes, thumbnail: bytes };
  await backend.db
    .insertInto('photos')
    .values({ ...photo, uploadedAt: HUNT_MORNING })
    .execute();
  const tables = ['users', 'sessions', 'observations', 'photos', 'courseRegistrations'];
  expect(await countRows(backend, tables)).toEqual([1, 1, 1, 1, 1]);

  await deleteAccount(backend, account);

  expect(await countRows(backend, tables)).toEqual([0, 0, 0, 0, 0]);
});

test('keeps licenses, orders and tags', async ({ backend }) => {
  backend.setTime(HUNT_MORNING);
  const account = await signUpWithProfile(backend);
  const permit = await insertLicense(backend.context, account, springPermit);
  await backend.sendRequest('POST /tags', {
    token: account.token,
    body: buildTag({ licenseId: permit.id }),
  });

  await deleteAccount(backend, account);

  expect(await countRows(backend, ['licenses', 'orders', 'tags'])).toEqual([1, 1, 1]);
});

test('keeps a registered vehicle and erases a draft', async ({ backend }) => {
  const account = await signUpWithProfile(backend);
  const { id } = await insertVehicle(backend.context, account, { expires: '2027-12-31' });
  await insertVehicle(backend.context, account);

  await deleteAccount(backend, account);

  expect(await selectRows(backend, 'vehicles')).toMatchObject([{ id }]);
});

test('keeps no customer record for a user who never ordered', async ({ backend }) => {
  await deleteAccount(backend, await signUpWithProfile(backend));

  expect(await selectRows(backend, 'customerRecords')).toEqual([]);
});

test('a payment that arrives after the deletion still issues its license', async ({ backend }) => {
  const account = await signUpWithProfile(backend);
  const buyer = createPurchaseDriver(backend, account);
  const order = await buyer.placeOrder({ productId: (await insertProduct(backend.context)).id });
  await deleteAccount(backend, account);

  await buyer.sendNotice(order);

  expect(await selectRows(backend, 'licenses')).toMatchObject([{ holderName: 'Test Resident' }]);
});

test('only the id of a completed request reports a deletion', async ({ backend }) => {
  const id = randomUUID();
  const fetchStatus = async deletionId =>
    (await backend.sendRequest(`GET /account-deletions/${deletionId}`)).body;

  await deleteAccount(backend, await signUpWithProfile(backend), id);

  expect(await fetchStatus(id)).toEqual({ isDeleted: true });
  expect(await fetchStatus(randomUUID())).toEqual({ isDeleted: false });
});
