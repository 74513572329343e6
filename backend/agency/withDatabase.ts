import { sql } from 'kysely';
import type { DataContext } from '../context';
import { connectDatabase, type Database } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { AgencyError } from './AgencyError';
import { describeFailure } from './describeFailure';

async function assertReachable(db: Database): Promise<void> {
  try {
    await sql`select 1`.execute(db);
  } catch (error) {
    throw new AgencyError(`Cannot open the database at DATABASE_URL: ${describeFailure(error)}`);
  }
}

/** Connects, brings the schema up to date, runs `action` and disconnects. */
export async function withDatabase<Result>(
  databaseUrl: string | undefined,
  action: (context: DataContext) => Promise<Result>,
): Promise<Result> {
  if (!databaseUrl || !/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new AgencyError('Set DATABASE_URL to postgres://USER:PASSWORD@HOST/DATABASE.');
  }
  const db = connectDatabase(databaseUrl);
  try {
    await assertReachable(db);
    await migrateDatabase(databaseUrl);
    return await action({ db, getCurrentTime: () => new Date() });
  } finally {
    await db.destroy();
  }
}
