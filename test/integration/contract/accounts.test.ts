import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { buildProfile } from '../../factories/accounts';
import { describeContract } from '../../support/describeContract';

const login = { email: 'pat@test.example', password: 'correct horse' };

describeContract('accounts', test => {
  test('sign-up returns a token and a user without a profile', async ({ sendRequest }) => {
    const { body } = await sendRequest('POST /auth/signup', { body: login });

    expect(body.user).toMatchObject({ email: login.email, fullName: null, customerId: null });
    expect((await sendRequest('GET /me', { token: body.token })).body).toEqual(body.user);
  });

  test('sign-up refuses an email that has an account', async ({ sendRequest, account }) => {
    const body = { ...login, email: account.email.toUpperCase() };

    expect(await sendRequest('POST /auth/signup', { body })).toMatchObject({
      status: 409,
      body: { code: 'account_email_taken' },
    });
  });

  test('a repeated sign-up returns the same user', async ({ sendRequest }) => {
    const body = { ...login, id: randomUUID() };
    const first = await sendRequest('POST /auth/signup', { body });
    const second = await sendRequest('POST /auth/signup', { body });

    expect(second).toMatchObject({ status: 200, body: { user: first.body.user } });
  });

  test('a repeated sign-up id with another password gets no session', async ({ sendRequest }) => {
    const body = { ...login, id: randomUUID() };
    await sendRequest('POST /auth/signup', { body });

    const response = await sendRequest('POST /auth/signup', {
      body: { ...body, password: 'another password' },
    });

    expect(response.status).toBe(401);
  });

  test('login ignores case and spaces around the email', async ({ sendRequest, account }) => {
    const body = { email: ` ${account.email.toUpperCase()} `, password: account.password };

    expect((await sendRequest('POST /auth/login', { body })).body.user).toEqual(account.user);
  });

  test('a wrong password and an unknown email get one reply', async ({ sendRequest, account }) => {
    const unknownEmail = await sendRequest('POST /auth/login', { body: login });
    const wrongPassword = await sendRequest('POST /auth/login', {
      body: { ...login, email: account.email },
    });

    expect(unknownEmail.status).toBe(401);
    expect(wrongPassword).toMatchObject({ status: 401, body: unknownEmail.body });
  });

  test('an unknown token gets 401', async ({ sendRequest }) => {
    expect((await sendRequest('GET /me', { token: 'unknown' })).status).toBe(401);
  });

  test('a profile is stored normalized', async ({ sendRequest, account: { token } }) => {
    const body = buildProfile({ phone: '506.555.0100', state: 'new brunswick', zip: 'e3b5h1' });
    await sendRequest('PUT /me', { token, body });

    expect((await sendRequest('GET /me', { token })).body).toMatchObject({
      phone: '(506) 555-0100',
      state: 'NB',
      zip: 'E3B 5H1',
    });
  });

  test('a profile cannot set the Customer ID or the email', async ({ sendRequest, account }) => {
    const body = { ...buildProfile(), customerId: '1000001', email: login.email };

    const response = await sendRequest('PUT /me', { token: account.token, body });

    expect(response.body).toEqual(account.user);
  });

  test('a future birth date is refused under its field', async ({ sendRequest, account }) => {
    const body = buildProfile({ dob: '2999-01-01' });

    expect(await sendRequest('PUT /me', { token: account.token, body })).toMatchObject({
      status: 422,
      body: { fields: { dob: 'A birth date cannot be in the future.' } },
    });
  });

  test('deletion needs the password', async ({ sendRequest, account: { token } }) => {
    const response = await sendRequest('DELETE /me', { token, body: { password: 'wrong' } });

    expect(response).toMatchObject({ status: 422, body: { code: 'account_password_wrong' } });
    expect((await sendRequest('GET /me', { token })).status).toBe(200);
  });

  test('a deleted account has no session and no login', async ({ sendRequest, account }) => {
    const { token, email, password } = account;

    await sendRequest('DELETE /me', { token, body: { password } });

    expect((await sendRequest('GET /me', { token })).status).toBe(401);
    expect((await sendRequest('POST /auth/login', { body: { email, password } })).status).toBe(401);
  });
});
