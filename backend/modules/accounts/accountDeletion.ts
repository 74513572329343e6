import type { AccountDeletion } from '../../../domain/accounts/credentials';
import type { User } from '../../../domain/accounts/user';
import type { DataContext } from '../../context';
import type { Database } from '../../db/database';
import { RefusalError } from '../../http/RefusalError';
import { enqueueMail } from '../../mail/enqueueMail';
import { eraseRegistrations } from '../courses/service';
import { buildDeletionMail } from './accountMails';
import { limitFailedAttempts } from './attemptCounters';
import { getSignedInGuessLimits } from './attemptLimits';
import {
  customerOwnedTables,
  isReferencedBy,
  issueCustomerId,
  lockCustomerRecord,
} from './customerRecords';
import { findCredentials, getUser, lockUser } from './queries';
import { verifySecret } from './secretHash';

async function confirmPassword(context: DataContext, userId: string, password: string) {
  const { email } = await getUser(context.db, userId);
  await limitFailedAttempts(context, getSignedInGuessLimits('password', userId), async () => {
    const credentials = await findCredentials(context.db, email);
    if (!(await verifySecret(credentials?.passwordHash, password))) {
      throw new RefusalError({ code: 'account_password_wrong', field: 'password' });
    }
  });
}

/** A vehicle on any order stays, because even a failed order can still be paid late. */
async function eraseDraftVehicles(db: Database, recordId: string): Promise<void> {
  await db
    .deleteFrom('vehicles')
    .where('customerRecordId', '=', recordId)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('orderLines').select('orderId').whereRef('vehicleId', '=', 'vehicles.id'),
        ),
      ),
    )
    .execute();
}

/** Returns the Customer ID that can link the record again, or null if it was empty and is erased. */
async function releaseCustomerRecord(db: Database, recordId: string, user: User) {
  if (user.customerId) return user.customerId;
  if (await isReferencedBy(db, customerOwnedTables, recordId)) {
    return issueCustomerId(db, recordId, user);
  }
  await db.deleteFrom('customerRecords').where('id', '=', recordId).execute();
  return null;
}

export async function deleteAccount(
  context: DataContext,
  userId: string,
  { id, password }: AccountDeletion,
): Promise<void> {
  await confirmPassword(context, userId, password);
  await context.db.transaction().execute(async db => {
    const { customerRecordId } = await lockUser(db, userId);
    await lockCustomerRecord(db, customerRecordId);
    const user = await getUser(db, userId);
    await eraseRegistrations({ ...context, db }, userId);
    await eraseDraftVehicles(db, customerRecordId);
    // Cascades to sessions, codes, project memberships, observations and photos.
    await db.deleteFrom('users').where('id', '=', userId).execute();
    const customerId = await releaseCustomerRecord(db, customerRecordId, user);
    await enqueueMail(db, buildDeletionMail(user.email, customerId));
    if (id) {
      await db
        .insertInto('accountDeletions')
        .values({ id })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
  });
}

export async function isDeletionComplete(db: Database, deletionId: string): Promise<boolean> {
  const deletion = await db
    .selectFrom('accountDeletions')
    .select('id')
    .where('id', '=', deletionId)
    .executeTakeFirst();
  return deletion !== undefined;
}
