import type { CustomerClaim } from '../../../domain/accounts/customerLink';
import { isSameSurname } from '../../../domain/accounts/personName';
import type { User } from '../../../domain/accounts/user';
import type { DataContext } from '../../context';
import { RefusalError } from '../../http/RefusalError';
import { enqueueMail } from '../../mail/enqueueMail';
import { buildLinkCodeMail } from './accountMails';
import { countAttempt, limitFailedAttempts } from './attemptCounters';
import { getLinkClaimLimits, getSignedInGuessLimits } from './attemptLimits';
import {
  findUnlinkedRecords,
  getCustomerIdKey,
  isReferencedBy,
  lockCustomerRecord,
  mergeCustomerRecords,
} from './customerRecords';
import { getUser, lockUser } from './queries';
import { consumeCode, generateCode, storeCode, verifyCode } from './verificationCodes';

function createLinkFailedError(): RefusalError {
  return new RefusalError({ code: 'account_link_failed' });
}

function assertNotLinked(user: User): void {
  if (user.customerId) throw new RefusalError({ code: 'account_already_linked' }, 409);
}

/** "pat@example.com" gives "p•••@example.com". */
function maskEmail(email: string): string {
  return email.replace(/^(.)[^@]*/, '$1•••');
}

export async function requestLinkCode(context: DataContext, userId: string, claim: CustomerClaim) {
  assertNotLinked(await getUser(context.db, userId));
  const customerIdKey = getCustomerIdKey(claim.customerId);
  await countAttempt(context, getLinkClaimLimits(userId, customerIdKey));

  const record = (await findUnlinkedRecords(context.db, customerIdKey)).find(
    ({ surname, dob }) => dob === claim.dob && surname && isSameSurname(surname, claim.surname),
  );
  if (!record?.email) throw createLinkFailedError();

  const { code, codeHash } = await generateCode();
  const customerRecordId = record.id;
  await storeCode(context, { userId, purpose: 'customer_link', codeHash, customerRecordId });
  await enqueueMail(context.db, buildLinkCodeMail(record.email, code));
  return { maskedEmail: maskEmail(record.email) };
}

export async function linkCustomer(context: DataContext, userId: string, code: string) {
  const user = await getUser(context.db, userId);
  // A retry after a lost reply finds the link already made.
  if (user.customerId) return user;

  const limits = getSignedInGuessLimits('linkCode', userId);
  const storedCode = await limitFailedAttempts(context, limits, () =>
    verifyCode(context, { email: user.email, purpose: 'customer_link', code }),
  );
  const targetId = storedCode.customerRecordId;
  if (!targetId) throw createLinkFailedError();

  return context.db.transaction().execute(async db => {
    const { customerRecordId: sourceId } = await lockUser(db, userId);
    assertNotLinked(await getUser(db, userId));
    await consumeCode(db, storedCode);
    await lockCustomerRecord(db, sourceId);
    await lockCustomerRecord(db, targetId);
    // Another account can have linked the record since the code was issued.
    if (await isReferencedBy(db, ['users'], targetId)) throw createLinkFailedError();
    await mergeCustomerRecords(db, sourceId, targetId);
    return getUser(db, userId);
  });
}
