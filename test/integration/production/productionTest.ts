import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { test as baseTest } from 'vitest';
import { connectDatabase } from '../../../backend/db/database';
import { getDatabaseUrl } from '../../../dev/database/findPostgres';
import { createTemporaryDatabase } from '../../../dev/database/manageDatabases';
import { defaultSettings } from '../../../dev/defaultSettings';
import { LOOPBACK } from '../../../dev/servers/listenOnLoopback';
import { startMailCatcher } from '../../../dev/servers/startMailCatcher';
import { packageServer } from '../../../scripts/server/packageServer';
import { startServerProcess } from './startServerProcess';

export const pollOptions = { timeout: 30_000 };

/** An unmigrated throw-away database, an SMTP server, and the settings that name both. */
async function createDeployment(serverDirectory: string) {
  const database = await createTemporaryDatabase();
  const db = connectDatabase(database.url);
  const maintenanceDb = connectDatabase(getDatabaseUrl('postgres'));
  const mailCatcher = await startMailCatcher();
  const environment = {
    ...process.env,
    ...defaultSettings,
    NODE_PATH: '',
    DATABASE_URL: database.url,
    SMTP_URL: mailCatcher.url,
    HOST: LOOPBACK,
    PORT: '0',
    LOG_LEVEL: 'info',
  };

  return {
    context: { db, getCurrentTime: () => new Date() },
    environment,
    mailCatcher,
    startServer: (overrides = {}) =>
      startServerProcess(serverDirectory, { ...environment, ...overrides }),
    async terminateConnections() {
      await sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = ${database.name} and usename = current_user`.execute(maintenanceDb);
    },
    async allowConnections(isAllowed: boolean) {
      await sql`
        alter database ${sql.id(database.name)}
        allow_connections ${sql.lit(isAllowed)}`.execute(maintenanceDb);
    },
    async stop() {
      await Promise.all([db.destroy(), maintenanceDb.destroy(), mailCatcher.stop()]);
      await database.drop();
    },
  };
}

/** A Vitest `test` for the built server, in a directory outside the checkout. */
export const test = baseTest.extend({
  serverDirectory: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads dependencies from this pattern
    async ({}, provide) => {
      const serverDirectory = await mkdtemp(join(tmpdir(), 'pinewater-server-'));
      await packageServer(serverDirectory);
      await provide(serverDirectory);
      await rm(serverDirectory, { recursive: true });
    },
    { scope: 'file' },
  ],
  deployment: async ({ serverDirectory }, provide) => {
    const deployment = await createDeployment(serverDirectory);
    await provide(deployment);
    await deployment.stop();
  },
});
