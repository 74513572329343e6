import { hash, randomBytes } from 'node:crypto';
import type { DataContext } from '../../context';

const SESSION_LIFETIME_MS = 180 * 86_400_000;

/** The authenticated caller of an `account` route. */
export interface Account {
  userId: string;
  customerRecordId: string;
}

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns the bearer token. The database holds only its hash. */
export async function createSession(context: DataContext, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(context.getCurrentTime().getTime() + SESSION_LIFETIME_MS);
  await context.db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt: expiresAt.toISOString() })
    .execute();
  return token;
}

export function findAccountByToken(
  context: DataContext,
  token: string,
): Promise<Account | undefined> {
  return context.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.userId', 'users.customerRecordId'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', context.getCurrentTime().toISOString())
    .executeTakeFirst();
}
