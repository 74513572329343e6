import { randomInt } from 'node:crypto';
import { VERIFICATION_CODE_LENGTH } from '../../../domain/accounts/credentials';
import type { DataContext } from '../../context';
import type { Database } from '../../db/database';
import { RefusalError } from '../../http/RefusalError';
import { hashSecret, verifySecret } from './secretHash';
import type { AccountTables } from './tables';

/** Longer than the attempt window, so that a rate-limited address always holds a valid code. */
export const CODE_LIFETIME_MINUTES = 30;

type StoredCode = AccountTables['verificationCodes'];

function createWrongCodeError(): RefusalError {
  return new RefusalError({ code: 'account_code_wrong', field: 'code' });
}

export async function generateCode(): Promise<{ code: string; codeHash: string }> {
  const code = Array.from({ length: VERIFICATION_CODE_LENGTH }, () => randomInt(10)).join('');
  return { code, codeHash: await hashSecret(code) };
}

/** Replaces the user's earlier code of the same purpose. */
export async function storeCode(context: DataContext, code: Omit<StoredCode, 'expiresAt'>) {
  const expiresAtMs = context.getCurrentTime().getTime() + CODE_LIFETIME_MINUTES * 60_000;
  const row = { ...code, expiresAt: new Date(expiresAtMs).toISOString() };
  await context.db
    .insertInto('verificationCodes')
    .values(row)
    .onConflict(conflict => conflict.columns(['userId', 'purpose']).doUpdateSet(row))
    .execute();
}

/** Refuses an unknown `email` and a wrong or expired `code` alike, after the same work. */
export async function verifyCode(
  context: DataContext,
  { email, purpose, code }: { email: string; purpose: StoredCode['purpose']; code: string },
): Promise<StoredCode> {
  const storedCode = await context.db
    .selectFrom('verificationCodes')
    .innerJoin('users', 'users.id', 'verificationCodes.userId')
    .selectAll('verificationCodes')
    .where('email', '=', email)
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', context.getCurrentTime().toISOString())
    .executeTakeFirst();
  const isCorrect = await verifySecret(storedCode?.codeHash, code);
  if (!storedCode || !isCorrect) throw createWrongCodeError();
  return storedCode;
}

/** Of several concurrent requests that verified the same code, only one succeeds here. */
export async function consumeCode(transaction: Database, { userId, codeHash }: StoredCode) {
  await transaction
    .deleteFrom('verificationCodes')
    .where('userId', '=', userId)
    .where('codeHash', '=', codeHash)
    .returning('userId')
    .executeTakeFirstOrThrow(createWrongCodeError);
}
