import { hash } from 'node:crypto';
import type { DataContext } from '../../context';
import type { Database } from '../../db/database';
import { createNotFoundError, RefusalError } from '../../http/RefusalError';
import { encodePhoto } from './encodePhoto';

const MS_PER_DAY = 86_400_000;

/** A phone that returns later is told to upload the photo again. */
const UNATTACHED_PHOTO_LIFETIME_MS = 30 * MS_PER_DAY;

export const MAX_DAILY_UPLOAD_COUNT = 1000;

interface PhotoKey {
  id: string;
  userId: string;
}

async function assertUploadQuota(db: Database, userId: string, now: Date): Promise<void> {
  const { uploadCount } = await db
    .selectFrom('photos')
    .select(db.fn.countAll<number>().as('uploadCount'))
    .where('userId', '=', userId)
    .where('uploadedAt', '>', new Date(now.getTime() - MS_PER_DAY).toISOString())
    .executeTakeFirstOrThrow();
  if (uploadCount >= MAX_DAILY_UPLOAD_COUNT) {
    throw new RefusalError({ code: 'photo_quota_reached' }, 429);
  }
}

async function deleteAbandonedPhotos(db: Database, now: Date): Promise<void> {
  await db
    .deleteFrom('photos')
    .where('observationId', 'is', null)
    .where('uploadedAt', '<', new Date(now.getTime() - UNATTACHED_PHOTO_LIFETIME_MS).toISOString())
    .execute();
}

/**
 * Repeating an upload changes nothing; other bytes or another user get 409. This does not use
 * `writeOnce`, whose key would outlive an abandoned photo and swallow its second upload.
 */
export async function storePhoto(
  { db, getCurrentTime }: DataContext,
  { id, userId }: PhotoKey,
  upload: Buffer,
): Promise<void> {
  const now = getCurrentTime();
  await assertUploadQuota(db, userId, now);
  await deleteAbandonedPhotos(db, now);

  const uploadHash = hash('sha256', upload, 'buffer');
  const encodedPhoto = await encodePhoto(upload);
  await db
    .insertInto('photos')
    .values({ id, userId, uploadHash, ...encodedPhoto, uploadedAt: now.toISOString() })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await db
    .selectFrom('photos')
    .select('id')
    .where(({ and }) => and({ id, userId, uploadHash }))
    .executeTakeFirstOrThrow(() => new RefusalError({ code: 'id_conflict' }, 409));
}

export async function readPhoto(
  db: Database,
  { id, userId }: PhotoKey,
  variant: 'image' | 'thumbnail',
): Promise<Buffer> {
  const row = await db
    .selectFrom('photos')
    .select(variant)
    .where(({ and }) => and({ id, userId }))
    .executeTakeFirstOrThrow(() => createNotFoundError());
  return row[variant];
}

/** Refuses unless every id names a different, unattached photo of the user. */
export async function attachPhotos(
  transaction: Database,
  attachment: { userId: string; observationId: string; photoIds: string[] },
): Promise<void> {
  const { userId, observationId, photoIds } = attachment;
  for (const [sortIndex, id] of photoIds.entries()) {
    await transaction
      .updateTable('photos')
      .set({ observationId, sortIndex })
      .where(({ and }) => and({ id, userId }))
      .where('observationId', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => new RefusalError({ code: 'observation_photo_not_uploaded' }));
  }
}
