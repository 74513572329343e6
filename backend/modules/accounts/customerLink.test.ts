import { sql } from 'kysely';
import { expect } from 'vitest';
import { insertAccount, insertCustomerRecord } from '../../../test/factories/accounts';
import { insertLicense } from '../../../test/factories/store';
import { buildTag, HUNT_MORNING, springPermit } from '../../../test/factories/tags';
import { insertVehicle } from '../../../test/factories/vehicles';
import { test } from '../../../test/support/backendTest';
import { signUpWithProfile } from '../../../test/support/describeContract';
import { takeMail, takeMailedCode } from '../../../test/support/takeMail';
import { customerOwnedTables } from './customerRecords';

async function sendClaim(backend, { token }, { customerId, surname, dob }) {
  const body = { customerId, surname, dob };
  const { headers, ...response } = await backend.sendRequest('POST /me/customer-link/code', {
    token,
    body,
  });
  return response;
}

function sendCode(backend, { token }, code: string) {
  return backend.sendRequest('POST /me/customer-link', { token, body: { code } });
}

async function requestCode(backend, account, record): Promise<string> {
  await sendClaim(backend, account, record);
  return takeMailedCode(backend, record.email);
}

async function linkRecord(backend, account, record) {
  return sendCode(backend, account, await requestCode(backend, account, record));
}

async function insertAccountAndRecord({ context }, recordOverrides = {}) {
  return {
    account: await insertAccount(context),
    record: await insertCustomerRecord(context, recordOverrides),
  };
}

test("the code mailed to the record's address links it", async ({ backend }) => {
  const { account, record } = await insertAccountAndRecord(backend);

  expect((await linkRecord(backend, account, record)).body.customerId).toBe(record.customerId);
});

test('a repeated confirmation returns the linked user', async ({ backend }) => {
  const { account, record } = await insertAccountAndRecord(backend);
  const code = await requestCode(backend, account, record);
  await sendCode(backend, account, code);

  expect((await sendCode(backend, account, code)).body.customerId).toBe(record.customerId);
});

test('a claim ignores case, accents and separators', async ({ backend }) => {
  const { account } = await insertAccountAndRecord(backend, {
    customerId: 'ME-204817',
    surname: 'Côté',
  });

  const response = await sendClaim(backend, account, {
    customerId: ' me 204 817',
    surname: 'COTE',
    dob: '6/15/1985',
  });

  expect(response.body).toEqual({ maskedEmail: 'o•••@test.example' });
});

test("linking merges the account's records into the agency's", async ({ backend }) => {
  backend.setTime(HUNT_MORNING);
  const { account, record } = await insertAccountAndRecord(backend);
  const { token } = account;
  await insertLicense(backend.context, { customerRecordId: record.id });
  const permit = await insertLicense(backend.context, account, springPermit);
  await backend.sendRequest('POST /tags', { token, body: buildTag({ licenseId: permit.id }) });
  await insertVehicle(backend.context, account);

  await linkRecord(backend, account, record);

  for (const [path, expectedCount] of Object.entries({
    orders: 2,
    licenses: 2,
    tags: 1,
    vehicles: 1,
  })) {
    expect((await backend.sendRequest(`GET /${path}`, { token })).body, path).toHaveLength(
      expectedCount,
    );
  }
});

test('the merge covers every table that a customer record owns', async ({ backend }) => {
  const { rows } = await sql`
    select conrelid::regclass::text as name from pg_constraint
    where confrelid = 'customer_records'::regclass`.execute(backend.db);

  expect(rows.map(row => row.name).sort()).toEqual(
    [...customerOwnedTables, 'users', 'verification_codes'].sort(),
  );
});

test.for([
  ['an unknown Customer ID', {}, { customerId: '999' }],
  ['a wrong surname', {}, { surname: 'Other' }],
  ['a wrong birth date', {}, { dob: '1985-06-16' }],
  ['a record without an email', { email: null }, {}],
])('%s gets the uniform refusal', async ([, recordOverrides, claimOverrides], { backend }) => {
  const { account, record } = await insertAccountAndRecord(backend, recordOverrides);

  expect(await sendClaim(backend, account, { ...record, ...claimOverrides })).toEqual({
    status: 422,
    body: { code: 'account_link_failed', message: expect.any(String) },
  });
});

test('a record that is linked to another account gets the uniform refusal', async ({ backend }) => {
  const { account, record } = await insertAccountAndRecord(backend);
  await linkRecord(backend, await insertAccount(backend.context), record);

  expect((await sendClaim(backend, account, record)).body.code).toBe('account_link_failed');
});

test('of two accounts that hold codes for one record, one links it', async ({ backend }) => {
  const { account, record } = await insertAccountAndRecord(backend);
  const otherAccount = await insertAccount(backend.context);
  const code = await requestCode(backend, account, record);
  const otherCode = await requestCode(backend, otherAccount, record);

  const responses = await Promise.all([
    sendCode(backend, account, code),
    sendCode(backend, otherAccount, otherCode),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('a code works only for the account that requested it', async ({ backend }) => {
  const { account, record } = await insertAccountAndRecord(backend);
  const code = await requestCode(backend, account, record);

  expect((await sendCode(backend, await insertAccount(backend.context), code)).status).toBe(422);
});

test('an account links one record only', async ({ backend }) => {
  const account = await insertAccount(backend.context, { customerId: '1000001' });
  const record = await insertCustomerRecord(backend.context);

  expect((await sendClaim(backend, account, record)).body.code).toBe('account_already_linked');
});

test('five wrong claims block the right one', async ({ backend }) => {
  const { account, record } = await insertAccountAndRecord(backend);

  for (const customerId of '12345') await sendClaim(backend, account, { ...record, customerId });

  expect((await sendClaim(backend, account, record)).status).toBe(429);
});

test('five wrong codes block the right one', async ({ backend }) => {
  const { account, record } = await insertAccountAndRecord(backend);
  const code = await requestCode(backend, account, record);

  for (const digit of '12345') await sendCode(backend, account, digit.repeat(10));

  expect((await sendCode(backend, account, code)).status).toBe(429);
});

test('a user who deleted their account can link their old licenses', async ({ backend }) => {
  const oldAccount = await signUpWithProfile(backend, { fullName: 'Test St. Pierre Jr.' });
  const { token, email, password, user } = oldAccount;
  const license = await insertLicense(backend.context, oldAccount);
  await backend.sendRequest('DELETE /me', { token, body: { password } });
  const [customerId] = /PW-\d+/.exec((await takeMail(backend, email, 'deleted')).text);
  const newAccount = await insertAccount(backend.context, { email });

  await linkRecord(backend, newAccount, {
    customerId,
    surname: 'St. Pierre',
    dob: user.dob,
    email,
  });

  const { body } = await backend.sendRequest('GET /licenses', { token: newAccount.token });
  expect(body).toMatchObject([{ number: license.number }]);
});
