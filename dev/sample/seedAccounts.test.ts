import { expect } from 'vitest';
import { getAge } from '../../domain/dates/calendarDate';
import { test } from '../../test/support/backendTest';
import { seedAccounts } from './seedAccounts';
import { juniorLogin, TEST_PASSWORD } from './testLogins';

test('the junior login is still ten years old at a start years later', async ({ backend }) => {
  backend.setTime('2027-06-01T12:00:00Z');
  await seedAccounts(backend.context);

  backend.setTime('2030-12-31T12:00:00Z');
  await seedAccounts(backend.context);

  const body = { email: juniorLogin.email, password: TEST_PASSWORD };
  const { user } = (await backend.sendRequest('POST /auth/login', { body })).body;
  expect(getAge(user.dob, '2030-12-31')).toBe(10);
});
