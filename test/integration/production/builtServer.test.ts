import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { expect } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { MIGRATION_LOCK_ID } from '../../../backend/db/migrate';
import { defaultSettings } from '../../../dev/defaultSettings';
import { residentLogin } from '../../../dev/sample/testLogins';
import { buildImage } from '../../factories/science';
import { pollOptions, test } from './productionTest';

const credentials = { email: 'angler@test.example', password: 'a test password' };

async function signUp(server): Promise<string> {
  const { body } = await server.sendRequest('POST /auth/signup', { body: credentials });
  return body.token;
}

test.for(['server.js', 'agency.js'])(
  '%s holds no React Native, development module or test secret',
  async (fileName, { serverDirectory }) => {
    const code = await readFile(join(serverDirectory, fileName), 'utf8');
    const forbiddenStrings = [
      '// node_modules/react',
      '// dev/',
      residentLogin.email,
      defaultSettings.PAYMENT_NOTICE_SECRET,
      defaultSettings.LICENSE_SIGNING_KEY,
    ];
    // esbuild starts each module with a comment that holds its path.
    expect(code.includes('// backend/db/database.ts')).toBe(true);
    expect(forbiddenStrings.filter(text => code.includes(text))).toEqual([]);
    expect(await readdir(join(serverDirectory, 'node_modules'))).not.toContain('react-native');
  },
);

test('the server refuses to start without a setting, and names it', async ({ deployment }) => {
  await expect(deployment.startServer({ LICENSE_SIGNING_KEY: '' })).rejects.toThrow(
    /code 1:.*LICENSE_SIGNING_KEY: is not set/s,
  );
});

test('the server refuses to start without its database', async ({ deployment }) => {
  await deployment.allowConnections(false);
  await expect(deployment.startServer()).rejects.toThrow(/code 1:.*DATABASE_URL/s);
});

test('the server starts although its connection drops during start-up', async ({ deployment }) => {
  const { db } = deployment.context;
  const lockHolder = await db.startTransaction().execute();
  await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK_ID})`.execute(lockHolder);
  const serverPromise = deployment.startServer();
  const terminateBlocked = sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and wait_event = 'advisory'`;
  await expect
    .poll(async () => (await terminateBlocked.execute(db)).rows, pollOptions)
    .toHaveLength(1);
  await lockHolder.commit().execute();

  const server = await serverPromise;
  expect((await server.sendRequest('GET /health')).status).toBe(200);
});

test('a new deployment has no account', async ({ deployment }) => {
  await deployment.startServer();
  expect(await deployment.context.db.selectFrom('users').select('id').execute()).toEqual([]);
});

test('a running server serves a workbook that agency.js imports', async ({
  deployment,
  serverDirectory,
}) => {
  const server = await deployment.startServer();
  await writeExcelFile([
    ['Name', 'Town', 'Latitude', 'Longitude'],
    ['Test Bait Shop', 'Augusta', 44.3106, -69.7795],
  ]).toFile(join(serverDirectory, 'shops.xlsx'));
  await promisify(execFile)(
    process.execPath,
    ['agency.js', 'import', 'places', 'shops.xlsx', '--type', 'baitfish_retailer'],
    { cwd: serverDirectory, env: { ...deployment.environment, INIT_CWD: undefined } },
  );
  expect((await server.sendRequest('GET /places')).body).toMatchObject([
    { name: 'Test Bait Shop' },
  ]);
});

test('the server stores a photo', async ({ deployment }) => {
  const server = await deployment.startServer();
  const body = new FormData();
  body.append('photo', new Blob([await buildImage().jpeg().toBuffer()]));
  const headers = { authorization: `Bearer ${await signUp(server)}` };
  const url = `${server.url}/photos/${randomUUID()}`;
  expect((await fetch(url, { method: 'PUT', headers, body })).status).toBe(200);
});

test('the server sends mail to SMTP_URL', async ({ deployment }) => {
  const server = await deployment.startServer();
  await signUp(server);
  await server.sendRequest('POST /auth/password-reset/code', { body: credentials });
  await expect
    .poll(() => deployment.mailCatcher.messages, pollOptions)
    .toMatchObject([{ to: credentials.email }]);
});

test('the log is JSON without positions, emails or tokens', async ({ deployment }) => {
  const server = await deployment.startServer();
  const token = await signUp(server);
  await server.sendRequest('GET /places?lat=44.31&lng=-69.78', { token });
  await server.sendSignal('SIGTERM');

  const log = server.getOutput();
  const entries = log
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(entries.flatMap(entry => entry.req?.route ?? [])).toEqual(['/auth/signup', '/places']);
  for (const text of ['44.31', token, credentials.email]) expect(log).not.toContain(text);
});

test('SIGTERM lets a request in progress finish', async ({ deployment }) => {
  const { db } = deployment.context;
  const server = await deployment.startServer();
  const lockHolder = await db.startTransaction().execute();
  await sql`lock table courses`.execute(lockHolder);
  const response = server.sendRequest('GET /courses');
  const blockedQueries = sql`
    select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await expect
    .poll(async () => (await blockedQueries.execute(db)).rows, pollOptions)
    .toHaveLength(1);

  const exitCode = server.sendSignal('SIGTERM');
  await expect.poll(server.getOutput, pollOptions).toContain('shutdown started');
  await lockHolder.rollback().execute();
  expect((await response).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('the server answers 503 while its database is down, then recovers', async ({ deployment }) => {
  const server = await deployment.startServer();
  const getStatus = async (path: string) => (await server.sendRequest(`GET ${path}`)).status;

  await deployment.allowConnections(false);
  await deployment.terminateConnections();
  await expect.poll(() => getStatus('/health'), pollOptions).toBe(503);
  await expect.poll(() => getStatus('/courses'), pollOptions).toBe(503);

  await deployment.allowConnections(true);
  await expect.poll(() => getStatus('/health'), pollOptions).toBe(200);
  expect(await getStatus('/places')).toBe(200);
});
