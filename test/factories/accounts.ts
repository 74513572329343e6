import { randomUUID } from 'node:crypto';
import type { DataContext } from '../../backend/context';
import { createSession } from '../../backend/modules/accounts/sessions';
import type { Profile } from '../../domain/accounts/profile';
import type { User } from '../../domain/accounts/user';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    fullName: 'Test Resident',
    dob: '1985-06-15',
    phone: '(207) 555-0101',
    street: '1 Test Street',
    city: 'Augusta',
    state: 'ME',
    zip: '04330',
    residency: 'resident',
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  const id = randomUUID();
  return {
    id,
    authId: randomUUID(),
    email: `user-${id.slice(0, 8)}@test.example`,
    ...buildProfile(),
    customerId: null,
    createdAt: '2026-01-01T12:00:00.000Z',
    ...overrides,
  };
}

/** A signed-in adult resident with a complete profile and no usable password. */
export async function insertAccount(context: DataContext, overrides: Partial<User> = {}) {
  const user = buildUser(overrides);
  const { customerId, ...userColumns } = user;
  const customerRecordId = randomUUID();
  await context.db
    .insertInto('customerRecords')
    .values({ id: customerRecordId, customerId })
    .execute();
  await context.db
    .insertInto('users')
    .values({ ...userColumns, customerRecordId, passwordHash: '' })
    .execute();
  return { user, userId: user.id, customerRecordId, token: await createSession(context, user.id) };
}

/** An agency record that no account is linked to, with the details of `buildProfile`. */
export function insertCustomerRecord({ db }: DataContext, overrides = {}) {
  return db
    .insertInto('customerRecords')
    .values({
      customerId: 'ME-204817',
      surname: 'Resident',
      dob: '1985-06-15',
      email: 'on.record@test.example',
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
