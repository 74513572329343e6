import { checkTag } from '../../../domain/tags/checkTag';
import type { ConfirmedTag, TagSubmission } from '../../../domain/tags/turkeyTag';
import { jurisdiction } from '../../../region/jurisdiction';
import type { DataContext } from '../../context';
import { writeOnce } from '../../db/writeOnce';
import { RefusalError } from '../../http/RefusalError';
import type { Account } from '../accounts/sessions';
import { generateConfirmation } from './generateConfirmation';
import { countTags, getTag, lockPermit } from './queries';

export async function createTag(
  { db, getCurrentTime }: DataContext,
  account: Account,
  body: TagSubmission,
): Promise<ConfirmedTag> {
  const { userId, customerRecordId } = account;
  await writeOnce(db, { operation: 'createTag', userId, body }, async transaction => {
    const now = getCurrentTime();
    const permit = await lockPermit(transaction, account, body.licenseId);
    const usedTagCount = await countTags(transaction, body.licenseId);
    const violation = checkTag(body, { permit, usedTagCount, jurisdiction, now });
    if (violation) throw new RefusalError(violation);

    const confirmation = generateConfirmation();
    await transaction
      .insertInto('tags')
      .values({ ...body, customerRecordId, confirmation, receivedAt: now.toISOString() })
      .execute();
  });
  return getTag(db, account, body.id);
}
