import { parseArgs } from 'node:util';
import getPort from 'get-port';
import { createServer as createViteServer } from 'vite';
import { migrateDatabase } from '../backend/db/migrate';
import { buildMap } from '../map/build/buildMap';
import { getDatabaseUrl, parseDatabaseUrl } from './database/findPostgres';
import { ensureDatabase } from './database/manageDatabases';
import { loadSample } from './sample/loadSample';
import { TEST_PASSWORD, testLogins } from './sample/testLogins';
import { createPreviewConfig } from './servers/createPreviewConfig';
import { LOOPBACK } from './servers/listenOnLoopback';
import { startBackend } from './servers/startBackend';

const DEFAULT_API_PORT = 3000;
const DEFAULT_WEB_PORT = 5173;

function chooseDatabaseName(isEmpty: boolean): string {
  const { DATABASE_URL, PGDATABASE } = process.env;
  const configuredName = DATABASE_URL ? parseDatabaseUrl(DATABASE_URL).databaseName : PGDATABASE;
  return configuredName || (isEmpty ? 'pinewater_dev_empty' : 'pinewater_dev');
}

async function startDevelopment(): Promise<void> {
  const { values: options } = parseArgs({
    options: { empty: { type: 'boolean', default: false } },
  });
  const databaseName = chooseDatabaseName(options.empty);
  const databaseUrl = getDatabaseUrl(databaseName);
  await ensureDatabase(databaseName);
  await Promise.all([migrateDatabase(databaseUrl), buildMap()]);

  const backend = await startBackend({
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT: process.env.PORT || String(await getPort({ port: DEFAULT_API_PORT, host: LOOPBACK })),
  });
  const hasSample = !options.empty && (await loadSample(backend.context));

  const { WEB_PORT } = process.env;
  const port = Number(WEB_PORT || DEFAULT_WEB_PORT);
  const vite = await createViteServer(
    createPreviewConfig({ backend, hasSample, port, strictPort: Boolean(WEB_PORT) }),
  );
  await vite.listen();

  console.log(`\nPinewater preview: ${vite.resolvedUrls?.local[0]}`);
  console.log(`API: ${backend.url}`);
  if (!process.env.DATABASE_URL) {
    console.log(`For "npm run agency": export DATABASE_URL='${databaseUrl}'`);
  }
  if (hasSample) {
    console.log(`\nTest logins, all with the password ${TEST_PASSWORD}`);
    for (const { email, description } of testLogins) console.log(`  ${email}: ${description}`);
  }
}

try {
  await startDevelopment();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
