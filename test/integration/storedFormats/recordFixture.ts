import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { defaultSettings } from '../../../dev/defaultSettings';
import packageJson from '../../../package.json' with { type: 'json' };
import setUpEmptyTemplate from '../../support/setUpEmptyTemplate';
import { startTestBackend } from '../../support/startTestBackend';
import { createStoredRecords } from './createStoredRecords';

// Records this version's database and phone storage. Run it once for each release.

const READ_PATHS = [
  '/me',
  '/places',
  '/laws',
  '/products',
  '/orders',
  '/licenses',
  '/tags',
  '/vehicles',
  '/courses',
  '/registrations',
  '/projects',
  '/taxa',
  '/memberships',
  '/observations',
];

/** Plain statements only. The mail queue's schema belongs to its library, which migrates it. */
function dumpDatabase(databaseUrl: string): string {
  const options = [
    '--column-inserts',
    '--no-owner',
    '--no-privileges',
    '--exclude-schema=graphile_worker',
  ];
  const dump = execFileSync('pg_dump', [...options, databaseUrl], { encoding: 'utf8' });
  return dump.replace(/^(--.*|\\.*|SET .*|)\n/gm, '');
}

const dropTemplate = await setUpEmptyTemplate();
const backend = await startTestBackend({
  settings: { PAYMENT_PAGE_URL: defaultSettings.PAYMENT_PAGE_URL },
});
try {
  const { device, login, token } = await createStoredRecords(backend);
  const replies = {};
  for (const path of READ_PATHS) {
    replies[path] = (await backend.sendRequest(`GET ${path}`, { token })).body;
  }
  const phone = Object.fromEntries(
    ['storage', 'files', 'secrets'].map(medium => [
      medium,
      Object.fromEntries(device[medium].values),
    ]),
  );
  const time = backend.context.getCurrentTime().toISOString();

  const directory = new URL(`fixtures/${packageJson.version}/`, import.meta.url);
  mkdirSync(directory, { recursive: true });
  writeFileSync(
    new URL('database.sql', directory),
    dumpDatabase(backend.context.settings.DATABASE_URL),
  );
  writeFileSync(new URL('phone.json', directory), JSON.stringify(phone, null, 2));
  writeFileSync(
    new URL('expected.json', directory),
    JSON.stringify({ time, login, replies }, null, 2),
  );
} finally {
  await backend.stop();
  await dropTemplate();
}
