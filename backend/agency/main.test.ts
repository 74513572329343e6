import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { createTemporaryDatabase } from '../../dev/database/manageDatabases';
import { buildStockingReport } from '../../test/factories/agencyFiles';
import { test } from '../../test/support/agencyTest';

function spawnAgency(args: string[], environment: Record<string, string>) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'backend/agency/main.ts', ...args],
    {
      env: { ...process.env, ...environment },
    },
  );
}

test('migrates a new database, and resolves paths from where npm was run', async ({
  onTestFinished,
}) => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const { stdout } = await spawnAgency(['import', 'stocking', 'stocking.csv'], {
    DATABASE_URL: database.url,
    INIT_CWD: 'docs/examples',
  });
  expect(stdout).toMatch(/^Read 6 rows.*Published\.\n$/s);
});

test('without DATABASE_URL it fails with one line', async () => {
  await expect(spawnAgency(['log'], { DATABASE_URL: '' })).rejects.toMatchObject({
    code: 1,
    stderr: 'error: Set DATABASE_URL to postgres://USER:PASSWORD@HOST/DATABASE.\n',
  });
});

test('an import killed after its writes, before its commit, leaves the old data', async ({
  agency,
  backend,
}) => {
  // The child process reads the system clock.
  const date = '2025-04-05';
  const oldReport = buildStockingReport({ date });
  await agency.importCsv('stocking', oldReport);
  await agency.saveFile(
    'new.csv',
    buildStockingReport({ date, water: 'OTHER L', count: '50' }).join('\n'),
  );

  // The publication log is an import's last write, so this lock stops it with all else written.
  await backend.db.transaction().execute(async transaction => {
    await sql`lock table publications in exclusive mode`.execute(transaction);
    const importProcess = spawnAgency(['import', 'stocking', 'new.csv', '--replace'], {
      DATABASE_URL: backend.context.settings.DATABASE_URL,
      INIT_CWD: agency.directory,
    });
    const selectBlockedLocks = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await vi.waitUntil(
      async () => (await selectBlockedLocks.execute(transaction)).rows.length > 0,
      { timeout: 50_000 },
    );
    importProcess.child.kill('SIGKILL');
    await expect(importProcess).rejects.toMatchObject({ signal: 'SIGKILL' });
  });

  expect(await agency.listPlaces()).toMatchObject([
    { name: 'Test Pond', stockings: [{ count: 300 }] },
  ]);
  expect((await agency.importCsv('stocking', oldReport)).output).toContain('Nothing changed.');
});
