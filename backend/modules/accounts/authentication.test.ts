import { describe, expect } from 'vitest';
import { insertAccount } from '../../../test/factories/accounts';
import { test } from '../../../test/support/backendTest';
import { signUpWithProfile } from '../../../test/support/describeContract';
import { createServer } from '../../createServer';

// Injected requests open no connection; these only label the client.
const SHARED_IP = '127.0.0.2';
const OTHER_IP = '127.0.0.3';
const GUESS_LIMIT = 10;

async function getLoginStatus(server, { email, password }, remoteAddress = SHARED_IP) {
  const body = { email, password };
  return (await server.inject({ method: 'POST', url: '/auth/login', body, remoteAddress }))
    .statusCode;
}

function sendWrongGuesses(server, email: string, count: number, remoteAddress = SHARED_IP) {
  const guess = { email, password: 'wrong password' };
  return Promise.all(
    Array.from({ length: count }, () => getLoginStatus(server, guess, remoteAddress)),
  );
}

async function getSessionStatus(backend, token: string) {
  return (await backend.sendRequest('GET /me', { token })).status;
}

describe('storage', () => {
  test('a password is stored as Argon2id', async ({ backend }) => {
    await signUpWithProfile(backend);

    const { passwordHash } = await backend.db.selectFrom('users').selectAll().executeTakeFirst();

    expect(passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('a stored session does not work as a token', async ({ backend }) => {
    await signUpWithProfile(backend);

    const { tokenHash } = await backend.db.selectFrom('sessions').selectAll().executeTakeFirst();

    expect(tokenHash).toHaveLength(32);
    expect(await getSessionStatus(backend, tokenHash.toString('base64url'))).toBe(401);
  });

  test('concurrent sign-ups with one email create one customer record', async ({ backend }) => {
    const body = { email: 'pat@test.example', password: 'correct horse' };

    const responses = await Promise.all(
      [1, 2, 3].map(() => backend.sendRequest('POST /auth/signup', { body })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect(await backend.db.selectFrom('customerRecords').selectAll().execute()).toHaveLength(1);
  });
});

describe('sessions', () => {
  test('sign-out revokes only its own token', async ({ backend }) => {
    const { token, email, password } = await signUpWithProfile(backend);
    const otherLogin = await backend.sendRequest('POST /auth/login', { body: { email, password } });

    await backend.sendRequest('POST /auth/logout', { token });

    expect(await getSessionStatus(backend, token)).toBe(401);
    expect(await getSessionStatus(backend, otherLogin.body.token)).toBe(200);
  });

  test('a session expires after 180 idle days', async ({ backend }) => {
    backend.setTime('2027-01-01T12:00:00Z');
    const { token } = await insertAccount(backend.context);

    backend.setTime('2027-06-30T12:01:00Z');

    expect(await getSessionStatus(backend, token)).toBe(401);
  });

  test('use extends a session', async ({ backend }) => {
    backend.setTime('2027-01-01T12:00:00Z');
    const { token } = await insertAccount(backend.context);
    backend.setTime('2027-06-01T12:00:00Z');
    await getSessionStatus(backend, token);

    backend.setTime('2027-11-01T12:00:00Z');

    expect(await getSessionStatus(backend, token)).toBe(200);
  });
});

describe('attempt limits', () => {
  test('parallel guesses cannot pass the limit', async ({ backend }) => {
    const statuses = await sendWrongGuesses(backend.server, 'unknown@test.example', 30);

    expect(statuses.sort()).toEqual([...Array(GUESS_LIMIT).fill(401), ...Array(20).fill(429)]);
  });

  test('the limit holds across server copies', async ({ backend, onTestFinished }) => {
    const account = await signUpWithProfile(backend);
    const secondServer = await createServer(backend.context);
    onTestFinished(() => secondServer.close());

    await sendWrongGuesses(backend.server, account.email, GUESS_LIMIT);

    expect(await getLoginStatus(secondServer, account)).toBe(429);
  });

  test('a stranger at another IP address does not lock the user out', async ({ backend }) => {
    const account = await signUpWithProfile(backend);

    await sendWrongGuesses(backend.server, account.email, 80, OTHER_IP);

    expect(await getLoginStatus(backend.server, account)).toBe(200);
  });

  test('others behind the same IP address can still sign in', async ({ backend }) => {
    const account = await signUpWithProfile(backend);

    await sendWrongGuesses(backend.server, 'unknown@test.example', 80);

    expect(await getLoginStatus(backend.server, account)).toBe(200);
  });

  test('guesses from many IP addresses are limited too', async ({ backend }) => {
    const account = await signUpWithProfile(backend);

    for (const host of [11, 12, 13, 14, 15]) {
      await sendWrongGuesses(backend.server, account.email, GUESS_LIMIT, `127.0.0.${host}`);
    }

    expect(await getLoginStatus(backend.server, account)).toBe(429);
  });

  test('refused guesses do not extend the 15-minute window', async ({ backend }) => {
    backend.setTime('2027-01-01T12:00:00Z');
    const account = await signUpWithProfile(backend);
    await sendWrongGuesses(backend.server, account.email, GUESS_LIMIT);
    backend.setTime('2027-01-01T12:14:00Z');
    await sendWrongGuesses(backend.server, account.email, GUESS_LIMIT);

    backend.setTime('2027-01-01T12:16:00Z');

    expect(await getLoginStatus(backend.server, account)).toBe(200);
  });

  test('successful sign-ins are not counted', async ({ backend }) => {
    const account = await signUpWithProfile(backend);

    for (let index = 0; index < GUESS_LIMIT; index += 1)
      await getLoginStatus(backend.server, account);

    expect(await getLoginStatus(backend.server, account)).toBe(200);
  });
});
