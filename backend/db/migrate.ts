import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { connectDatabase, type Database } from './database';
import { migrationScripts } from './migrations';

export const MIGRATION_LOCK_ID = 7_401_001;

async function migrateApplicationSchema(db: Database): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [name, script] of Object.entries(migrationScripts)) {
    migrations[name] = {
      async up(transaction) {
        await sql.raw(script).execute(transaction);
      },
    };
  }
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

/** Safe to run concurrently: an advisory lock admits one process at a time. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const db = connectDatabase(connectionString);
  try {
    await db.transaction().execute(async lockHolder => {
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK_ID})`.execute(lockHolder);
      await runMigrations({ connectionString });
      await migrateApplicationSchema(db);
    });
  } finally {
    await db.destroy();
  }
}
