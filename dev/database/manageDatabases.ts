import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { describePostgresError } from './describePostgresError';
import { getDatabaseUrl } from './findPostgres';

const UNKNOWN_DATABASE = '3D000';

async function executeStatement(databaseName: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(databaseName),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw new Error(describePostgresError(error, client), { cause: error });
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(databaseName: string): Promise<void> {
  try {
    await executeStatement(databaseName, 'select 1');
  } catch (error) {
    const cause = error instanceof Error ? error.cause : undefined;
    if (!(cause instanceof pg.DatabaseError && cause.code === UNKNOWN_DATABASE)) throw error;
    await executeStatement('postgres', `create database ${pg.escapeIdentifier(databaseName)}`);
  }
}

/** Not `with (force)`, which fails for an ordinary role while autovacuum is connected. */
async function dropDatabase(name: string): Promise<void> {
  await executeStatement('postgres', `alter database ${name} allow_connections false`);
  await executeStatement(
    'postgres',
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = '${name}' and usename = current_user`,
  );
  await executeStatement('postgres', `drop database ${name}`);
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** An empty database, or a copy of `templateName`, under a random name. */
export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `pinewater_temp_${randomBytes(6).toString('hex')}`;
  const template = pg.escapeIdentifier(templateName);
  await executeStatement(
    'postgres',
    `create database ${name} template ${template} encoding 'UTF8'`,
  );
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => dropDatabase(name),
  };
}
