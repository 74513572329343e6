import { expect } from 'vitest';
import { test } from '../../../test/support/backendTest';
import { signUpWithProfile } from '../../../test/support/describeContract';
import { takeMailedCode } from '../../../test/support/takeMail';

const NEW_PASSWORD = 'a new password';
const UNKNOWN_EMAIL = 'unknown@test.example';
const WRONG_CODE = '0000000000';

async function postBody(backend, path: string, body) {
  const { headers, ...response } = await backend.sendRequest(`POST ${path}`, { body });
  return response;
}

const requestCode = (backend, email) => postBody(backend, '/auth/password-reset/code', { email });

const logIn = (backend, email, password) => postBody(backend, '/auth/login', { email, password });

const resetPassword = (backend, email, code) =>
  postBody(backend, '/auth/password-reset', { email, code, password: NEW_PASSWORD });

async function signUpAndRequestCode(backend) {
  const account = await signUpWithProfile(backend);
  await requestCode(backend, account.email);
  return { ...account, code: await takeMailedCode(backend, account.email) };
}

test('a mailed code replaces the password', async ({ backend }) => {
  const { email, password, code } = await signUpAndRequestCode(backend);

  await resetPassword(backend, email, ` ${code.slice(0, 4)} ${code.slice(4)} `);

  expect((await logIn(backend, email, NEW_PASSWORD)).status).toBe(200);
  expect((await logIn(backend, email, password)).status).toBe(401);
});

test('a reset replaces every session with a new one', async ({ backend }) => {
  const { email, token, code } = await signUpAndRequestCode(backend);

  const { body } = await resetPassword(backend, email, code);

  expect((await backend.sendRequest('GET /me', { token })).status).toBe(401);
  expect((await backend.sendRequest('GET /me', { token: body.token })).status).toBe(200);
});

test('a code works once, even in parallel', async ({ backend }) => {
  const { email, code } = await signUpAndRequestCode(backend);

  const responses = await Promise.all([1, 2, 3].map(() => resetPassword(backend, email, code)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
});

test('a code expires after 30 minutes', async ({ backend }) => {
  backend.setTime('2027-01-01T12:00:00Z');
  const { email, code } = await signUpAndRequestCode(backend);

  backend.setTime('2027-01-01T12:31:00Z');

  expect((await resetPassword(backend, email, code)).body.code).toBe('account_code_wrong');
});

test('a new code revokes the earlier one', async ({ backend }) => {
  const { email, code } = await signUpAndRequestCode(backend);

  await requestCode(backend, email);

  expect((await resetPassword(backend, email, code)).status).toBe(422);
});

test("a code does not reset another user's password", async ({ backend }) => {
  const { code } = await signUpAndRequestCode(backend);
  const otherAccount = await signUpAndRequestCode(backend);

  expect((await resetPassword(backend, otherAccount.email, code)).status).toBe(422);
});

test('code requests get the same replies and limit with and without an account', async ({
  backend,
}) => {
  const account = await signUpWithProfile(backend);

  for (const email of [account.email, UNKNOWN_EMAIL]) {
    const responses = await Promise.all([1, 2, 3, 4].map(() => requestCode(backend, email)));
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 429]);
  }
});

test('a wrong code gets the same reply with and without an account', async ({ backend }) => {
  const { email } = await signUpAndRequestCode(backend);

  expect(await resetPassword(backend, UNKNOWN_EMAIL, WRONG_CODE)).toEqual(
    await resetPassword(backend, email, WRONG_CODE),
  );
});

test('ten wrong codes block the right one, and the reply gives the wait', async ({ backend }) => {
  const { email, code } = await signUpAndRequestCode(backend);

  await Promise.all(Array.from({ length: 10 }, () => resetPassword(backend, email, WRONG_CODE)));

  expect(await resetPassword(backend, email, code)).toMatchObject({
    status: 429,
    body: { message: 'Too many tries. Try again in 15 minutes.' },
  });
});

test('a reset signs in a user whose password attempts are used up', async ({ backend }) => {
  const { email, code } = await signUpAndRequestCode(backend);

  await Promise.all(Array.from({ length: 11 }, () => logIn(backend, email, 'wrong password')));

  expect((await resetPassword(backend, email, code)).status).toBe(200);
});

test("wrong codes from five other IP addresses do not block the user's reset", async ({
  backend,
}) => {
  const { email, code } = await signUpAndRequestCode(backend);
  const body = { email, code: WRONG_CODE, password: NEW_PASSWORD };

  // Injected requests open no connection; `remoteAddress` only labels the client.
  await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      backend.server.inject({
        method: 'POST',
        url: '/auth/password-reset',
        body,
        remoteAddress: `127.0.0.${11 + (index % 5)}`,
      }),
    ),
  );

  expect((await resetPassword(backend, email, code)).status).toBe(200);
});
