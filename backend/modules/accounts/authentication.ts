import type { Login, SignUp } from '../../../domain/accounts/credentials';
import type { SessionGrant } from '../../../domain/accounts/routes';
import type { DataContext } from '../../context';
import { RefusalError } from '../../http/RefusalError';
import { countAttempt, limitFailedAttempts } from './attemptCounters';
import { getGuessLimits, getSignUpLimits } from './attemptLimits';
import { findCredentials, lockUser } from './queries';
import { hashSecret, verifySecret } from './secretHash';
import { grantSession, type Account } from './sessions';

function createWrongCredentialsError(): RefusalError {
  return new RefusalError({ code: 'account_credentials_wrong' }, 401);
}

/** Inserts a user without a profile, and the customer record that will own their purchases. */
export async function createAccount(context: DataContext, signUp: SignUp): Promise<Account> {
  const passwordHash = await hashSecret(signUp.password);
  return context.db.transaction().execute(async transaction => {
    const customerRecord = await transaction
      .insertInto('customerRecords')
      .defaultValues()
      .returning('id')
      .executeTakeFirstOrThrow();
    return transaction
      .insertInto('users')
      .values({
        authId: signUp.id,
        email: signUp.email,
        passwordHash,
        customerRecordId: customerRecord.id,
        createdAt: context.getCurrentTime().toISOString(),
      })
      .onConflict(conflict => conflict.column('email').doNothing())
      .returning(['id as userId', 'customerRecordId'])
      .executeTakeFirstOrThrow(
        () => new RefusalError({ code: 'account_email_taken', field: 'email' }, 409),
      );
  });
}

export function logIn(
  context: DataContext,
  { email, password }: Login,
  ipAddress: string,
): Promise<SessionGrant> {
  return limitFailedAttempts(context, getGuessLimits('password', email, ipAddress), async () => {
    const credentials = await findCredentials(context.db, email);
    const isCorrect = await verifySecret(credentials?.passwordHash, password);
    if (!credentials || !isCorrect) throw createWrongCredentialsError();

    return context.db.transaction().execute(async db => {
      // A reset during the verification must not leave a session made with the old password.
      const { passwordHash } = await lockUser(db, credentials.userId);
      if (passwordHash !== credentials.passwordHash) throw createWrongCredentialsError();
      return grantSession({ ...context, db }, credentials.userId);
    });
  });
}

/** A repeated request, recognized by its `id`, signs in to the account that it created. */
export async function signUp(
  context: DataContext,
  request: SignUp,
  ipAddress: string,
): Promise<SessionGrant> {
  await countAttempt(context, getSignUpLimits(ipAddress));
  const credentials = await findCredentials(context.db, request.email);
  if (credentials && credentials.authId === request.id) return logIn(context, request, ipAddress);

  const { userId } = await createAccount(context, request);
  return grantSession(context, userId);
}
