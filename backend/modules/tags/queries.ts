import type { PermitTerms } from '../../../domain/tags/checkTag';
import type { ConfirmedTag } from '../../../domain/tags/turkeyTag';
import type { Database } from '../../db/database';
import type { Account } from '../accounts/sessions';

/** Locks the license until the transaction ends, so that its tags are counted one at a time. */
export async function lockPermit(
  transaction: Database,
  { customerRecordId }: Account,
  licenseId: string,
): Promise<PermitTerms | undefined> {
  const license = await transaction
    .selectFrom('licenses')
    .select(['species', 'validFrom', 'validTo', 'harvestLimit', 'revokedAt'])
    .where('id', '=', licenseId)
    .where('customerRecordId', '=', customerRecordId)
    .forUpdate()
    .executeTakeFirst();
  return license && { ...license, status: license.revokedAt ? 'revoked' : 'active' };
}

export async function countTags(db: Database, licenseId: string): Promise<number> {
  const { tagCount } = await db
    .selectFrom('tags')
    .select(db.fn.countAll<number>().as('tagCount'))
    .where('licenseId', '=', licenseId)
    .executeTakeFirstOrThrow();
  return tagCount;
}

function selectTags(db: Database, { userId, customerRecordId }: Account) {
  return db
    .selectFrom('tags')
    .select(['id', 'licenseId', 'takenAt', 'lat', 'lng', 'sexAge', 'weightLb', 'confirmation'])
    .select(({ val }) => [val(userId).as('userId'), val('confirmed' as const).as('status')])
    .where('customerRecordId', '=', customerRecordId);
}

export function listTags(db: Database, account: Account): Promise<ConfirmedTag[]> {
  return selectTags(db, account).orderBy('takenAt', 'desc').execute();
}

export function getTag(db: Database, account: Account, id: string): Promise<ConfirmedTag> {
  return selectTags(db, account).where('id', '=', id).executeTakeFirstOrThrow();
}
