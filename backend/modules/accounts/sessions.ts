import { hash, randomBytes } from 'node:crypto';
import type { SessionGrant } from '../../../domain/accounts/routes';
import type { Timestamp } from '../../../domain/dates/timestamp';
import type { DataContext } from '../../context';
import { getUser } from './queries';

const MS_PER_DAY = 86_400_000;
const IDLE_TIMEOUT_MS = 180 * MS_PER_DAY;

/** Limits the sliding of a session's expiry to one write a day. */
const RENEWAL_INTERVAL_MS = MS_PER_DAY;

/** The authenticated caller of an `account` route. */
export interface Account {
  userId: string;
  customerRecordId: string;
}

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

function getNewExpiry(context: DataContext): Timestamp {
  return new Date(context.getCurrentTime().getTime() + IDLE_TIMEOUT_MS).toISOString();
}

/** Returns the bearer token. The database holds only its hash. */
export async function createSession(context: DataContext, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await context.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('expiresAt', '<=', context.getCurrentTime().toISOString())
    .execute();
  await context.db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt: getNewExpiry(context) })
    .execute();
  return token;
}

export async function grantSession(context: DataContext, userId: string): Promise<SessionGrant> {
  return { user: await getUser(context.db, userId), token: await createSession(context, userId) };
}

/** Also extends the session, so that only an idle one expires. */
export async function findAccountByToken(
  context: DataContext,
  token: string,
): Promise<Account | undefined> {
  const tokenHash = hashToken(token);
  const session = await context.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.userId', 'users.customerRecordId', 'sessions.expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', context.getCurrentTime().toISOString())
    .executeTakeFirst();
  if (!session) return undefined;

  const { expiresAt, ...account } = session;
  const newExpiry = getNewExpiry(context);
  if (Date.parse(newExpiry) - Date.parse(expiresAt) >= RENEWAL_INTERVAL_MS) {
    await context.db
      .updateTable('sessions')
      .set({ expiresAt: newExpiry })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return account;
}

export async function revokeSession(context: DataContext, token: string): Promise<void> {
  await context.db.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}
