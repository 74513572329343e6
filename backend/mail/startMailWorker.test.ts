import { sql } from 'kysely';
import { createTransport } from 'nodemailer';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTemporaryDatabase } from '../../dev/database/manageDatabases';
import { defaultSettings } from '../../dev/defaultSettings';
import { startMailCatcher } from '../../dev/servers/startMailCatcher';
import { connectDatabase } from '../db/database';
import { parseSettings } from '../settings';
import { enqueueMail } from './enqueueMail';
import { startMailWorker } from './startMailWorker';

const mail = { to: 'angler@test.example', subject: 'Your receipt', text: 'Thank you.' };
const pollOptions = { timeout: 30_000 };

let database, db, mailCatcher, worker, warnings;

beforeEach(async () => {
  database = await createTemporaryDatabase(process.env.EMPTY_TEMPLATE_DATABASE);
  db = connectDatabase(database.url);
  mailCatcher = await startMailCatcher();
  warnings = '';
  worker = await startMailWorker(
    parseSettings(defaultSettings, { DATABASE_URL: database.url }),
    createTransport(mailCatcher.url),
    { warn: message => (warnings += message) },
  );
});

afterEach(async () => {
  await worker.stop();
  await Promise.all([db.destroy(), mailCatcher.stop()]);
  await database.drop();
  vi.restoreAllMocks();
});

/** Leaves the queue as a process does that began to send `lockAge` ago. */
function enqueueLockedMail(lockAge: string) {
  return db.transaction().execute(async transaction => {
    await enqueueMail(transaction, mail);
    await sql`
      update graphile_worker._private_jobs
      set locked_by = 'other-worker', locked_at = now() - ${lockAge}::interval`.execute(
      transaction,
    );
  });
}

async function waitForDelivery(subject: string) {
  await expect
    .poll(() => mailCatcher.messages, pollOptions)
    .toContainEqual(expect.objectContaining({ to: mail.to, subject }));
}

test('a failed send is retried once the SMTP server is back', async () => {
  mailCatcher.setAvailable(false);
  await enqueueMail(db, mail);
  await expect.poll(() => warnings, pollOptions).toContain('Failed task');
  mailCatcher.setAvailable(true);
  await waitForDelivery(mail.subject);
});

test('mail that a killed process left locked is sent', async () => {
  await enqueueLockedMail('4 minutes');
  await worker.recoverQueue();
  await waitForDelivery(mail.subject);
});

test('mail that another process is still sending stays locked', async () => {
  await enqueueLockedMail('30 seconds');
  await worker.recoverQueue();
  const { rows } = await sql`select locked_by from graphile_worker.jobs`.execute(db);
  expect(rows).toEqual([{ lockedBy: 'other-worker' }]);
});

test('workers that lose their connection while completing a job are replaced', async () => {
  vi.spyOn(console, 'trace').mockImplementation(() => {});
  await sql`
    create function terminate_connection() returns trigger language plpgsql
    as 'begin perform pg_terminate_backend(pg_backend_pid()); return old; end';
    create trigger terminate_connection before delete on graphile_worker._private_jobs
    for each row execute function terminate_connection()`.execute(db);
  await Promise.all([enqueueMail(db, mail), enqueueMail(db, mail)]);
  await expect.poll(() => warnings.match(/Worker exited with error/g), pollOptions).toHaveLength(2);
  await sql`drop function terminate_connection cascade`.execute(db);

  await worker.recoverQueue();
  await enqueueMail(db, { ...mail, subject: 'After the outage' });
  await waitForDelivery('After the outage');
});
