import { hash } from 'node:crypto';
import { RefusalError } from '../http/RefusalError';
import type { Database } from './database';

interface IdempotentWrite {
  /** Distinguishes routes whose bodies could be equal, such as `createTag`. */
  operation: string;
  userId: string;
  /** The parsed request body, whose `id` the client generated. */
  body: { id: string };
}

/**
 * Runs `write` in a transaction, unless the same request has already succeeded. Put the business
 * validation inside `write`, so that a replay skips it, and read the current record afterwards.
 * A concurrent duplicate waits on the primary key. The same id with another body or user gets 409.
 */
export async function writeOnce(
  db: Database,
  { operation, userId, body }: IdempotentWrite,
  write: (transaction: Database) => Promise<void>,
): Promise<void> {
  const fingerprint = hash('sha256', JSON.stringify([operation, userId, body]), 'buffer');
  await db.transaction().execute(async transaction => {
    const insertedKey = await transaction
      .insertInto('idempotencyKeys')
      .values({ id: body.id, fingerprint })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (insertedKey) return write(transaction);

    const existingKey = await transaction
      .selectFrom('idempotencyKeys')
      .select('fingerprint')
      .where('id', '=', body.id)
      .executeTakeFirstOrThrow();
    if (!existingKey.fingerprint.equals(fingerprint)) {
      throw new RefusalError({ code: 'id_conflict' }, 409);
    }
  });
}
