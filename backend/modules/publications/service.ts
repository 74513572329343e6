import { sql, type Insertable } from 'kysely';
import type { DataContext } from '../../context';
import type { PublicationTables } from './tables';

const PUBLICATION_LOCK_ID = 7_401_002;

/**
 * Runs `publish` in one transaction, one agency command at a time. A dry run does the same work and
 * then rolls it back, queued mail included.
 */
export function runPublication<Result>(
  context: DataContext,
  { isDryRun }: { isDryRun?: boolean },
  publish: (transactionContext: DataContext) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(${PUBLICATION_LOCK_ID})`.execute(transaction);
    if (isDryRun) await sql`savepoint dry_run`.execute(transaction);
    const result = await publish({ ...context, db: transaction });
    if (isDryRun) await sql`rollback to savepoint dry_run`.execute(transaction);
    return result;
  });
}

/** Running servers drop their caches when they see the new row. */
export async function logPublication(
  { db, getCurrentTime }: DataContext,
  publication: Omit<Insertable<PublicationTables['publications']>, 'publishedAt'>,
): Promise<void> {
  await db
    .insertInto('publications')
    .values({ ...publication, publishedAt: getCurrentTime().toISOString() })
    .execute();
}
