import type { User } from '../../../domain/accounts/user';
import type { Database } from '../../db/database';
import { RefusalError } from '../../http/RefusalError';

/** For an account that was deleted after its request was authenticated. */
function createUnauthorizedError(): RefusalError {
  return new RefusalError({ code: 'unauthorized' }, 401);
}

export async function getUser(db: Database, userId: string): Promise<User> {
  const { passwordHash, customerRecordId, ...user } = await db
    .selectFrom('users')
    .innerJoin('customerRecords', 'customerRecords.id', 'users.customerRecordId')
    .selectAll('users')
    .select('customerRecords.customerId')
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(createUnauthorizedError);
  return user;
}

export function findCredentials(db: Database, email: string) {
  return db
    .selectFrom('users')
    .select(['id as userId', 'authId', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

/** Serializes the changes to one account, and blocks its deletion until the transaction ends. */
export function lockUser(transaction: Database, userId: string) {
  return transaction
    .selectFrom('users')
    .select(['email', 'passwordHash', 'customerRecordId'])
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow(createUnauthorizedError);
}
