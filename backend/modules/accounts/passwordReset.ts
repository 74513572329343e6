import { setTimeout as delay } from 'node:timers/promises';
import type { PasswordReset } from '../../../domain/accounts/credentials';
import type { SessionGrant } from '../../../domain/accounts/routes';
import type { DataContext } from '../../context';
import { enqueueMail } from '../../mail/enqueueMail';
import { buildResetCodeMail } from './accountMails';
import { countAttempt, limitFailedAttempts } from './attemptCounters';
import { getGuessLimits, getResetMailLimits } from './attemptLimits';
import { findCredentials, lockUser } from './queries';
import { hashSecret } from './secretHash';
import { grantSession } from './sessions';
import { consumeCode, generateCode, storeCode, verifyCode } from './verificationCodes';

/** Masks the duration of the writes that happen only when the address has an account. */
const MIN_RESPONSE_TIME_MS = 250;

async function mailResetCode(context: DataContext, email: string): Promise<void> {
  const { code, codeHash } = await generateCode();
  const credentials = await findCredentials(context.db, email);
  if (!credentials) return;

  const { userId } = credentials;
  await storeCode(context, { userId, purpose: 'password_reset', codeHash, customerRecordId: null });
  await enqueueMail(context.db, buildResetCodeMail(email, code));
}

export async function requestResetCode(context: DataContext, email: string, ipAddress: string) {
  await countAttempt(context, getResetMailLimits(email, ipAddress));
  await Promise.all([mailResetCode(context, email), delay(MIN_RESPONSE_TIME_MS)]);
}

/** Has its own attempt limits, so it also admits a user whose password sign-in is rate-limited. */
export async function resetPassword(
  context: DataContext,
  { email, code, password }: PasswordReset,
  ipAddress: string,
): Promise<SessionGrant> {
  const limits = getGuessLimits('resetCode', email, ipAddress);
  const storedCode = await limitFailedAttempts(context, limits, () =>
    verifyCode(context, { email, purpose: 'password_reset', code }),
  );
  const { userId } = storedCode;
  const passwordHash = await hashSecret(password);

  return context.db.transaction().execute(async db => {
    await lockUser(db, userId);
    await consumeCode(db, storedCode);
    await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await db.deleteFrom('sessions').where('userId', '=', userId).execute();
    return grantSession({ ...context, db }, userId);
  });
}
