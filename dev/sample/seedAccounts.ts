import { getToday, type DataContext } from '../../backend/context';
import { createAccount } from '../../backend/modules/accounts/authentication';
import type { Account } from '../../backend/modules/accounts/sessions';
import { updateProfile } from '../../backend/modules/accounts/updateProfile';
import type { Profile } from '../../domain/accounts/profile';
import { getYear } from '../../domain/dates/calendarDate';
import { juniorLogin, nonresidentLogin, residentLogin, TEST_PASSWORD } from './testLogins';

const JUNIOR_AGE = 10;

const residentProfile: Profile = {
  fullName: 'Test Resident',
  dob: '1985-06-15',
  phone: '(207) 555-0101',
  street: '1 Test Street',
  city: 'Augusta',
  state: 'ME',
  zip: '04330',
  residency: 'resident',
};

const nonresidentProfile: Profile = {
  fullName: 'Test Visitor',
  dob: '1978-03-02',
  phone: '(603) 555-0102',
  street: '2 Test Street',
  city: 'Concord',
  state: 'NH',
  zip: '03301',
  residency: 'nonresident',
};

/** Creates the account unless it exists. */
export async function seedAccount(
  context: DataContext,
  email: string,
  profileOverrides: Partial<Profile> = {},
): Promise<Account> {
  const existingAccount = await context.db
    .selectFrom('users')
    .select(['id as userId', 'customerRecordId'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (existingAccount) return existingAccount;

  const account = await createAccount(context, { email, password: TEST_PASSWORD });
  await updateProfile(context, account.userId, { ...residentProfile, ...profileOverrides });
  return account;
}

/** A 1 January birthday gives the same age today and on every `validFrom` of this year. */
async function seedJunior(context: DataContext): Promise<void> {
  const dob = `${getYear(getToday(context)) - JUNIOR_AGE}-01-01`;
  const { userId } = await seedAccount(context, juniorLogin.email, { fullName: 'Test Junior' });
  await context.db.updateTable('users').set({ dob }).where('id', '=', userId).execute();
}

/** Creates the test logins that are missing, and returns the adult resident's account. */
export async function seedAccounts(context: DataContext): Promise<Account> {
  await seedJunior(context);
  await seedAccount(context, nonresidentLogin.email, nonresidentProfile);
  return seedAccount(context, residentLogin.email);
}
