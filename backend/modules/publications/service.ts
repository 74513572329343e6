import { sql, type Insertable } from 'kysely';
import type { DataContext } from '../../context';
import type { Database } from '../../db/database';
import type { PublicationTables } from './tables';

const PUBLICATION_LOCK_ID = 7_401_002;

/** Makes concurrent agency commands run one at a time, until `transaction` ends. */
export async function lockPublications(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(${PUBLICATION_LOCK_ID})`.execute(transaction);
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
