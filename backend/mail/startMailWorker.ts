import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner } from 'graphile-worker';
import type { Transporter } from 'nodemailer';
import pLimit from 'p-limit';
import type { Pool } from 'pg';
import { createPool } from '../db/database';
import type { Settings } from '../settings';
import { mailSchema, SEND_MAIL_TASK } from './enqueueMail';

const RECOVERY_INTERVAL_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

/** graphile-worker itself leaves the jobs of a killed process locked for four hours. */
async function unlockAbandonedJobs(pool: Pool): Promise<void> {
  await pool.query(`
    select graphile_worker.force_unlock_workers(array_agg(locked_by))
    from graphile_worker.jobs
    where locked_at < now() - interval '3 minutes'`);
}

/** Sends queued mail. A failed send is retried 24 times, with exponential backoff, over days. */
export async function startMailWorker(
  settings: Settings,
  transport: Transporter,
  log: FastifyBaseLogger,
) {
  const from = { name: settings.AGENCY_NAME, address: settings.AGENCY_EMAIL };
  const pool = createPool({
    connectionString: settings.DATABASE_URL,
    max: 3,
    // Detects a vanished host. A socket timeout would also close the idle `LISTEN` connection.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  const runExclusively = pLimit(1);
  let needsRestart = false;

  async function startRunner(): Promise<Runner> {
    const newRunner = await run({
      pgPool: pool,
      concurrency: 2,
      noHandleSignals: true,
      parsedCronItems: [],
      logger: new Logger(() => (level, message) => {
        if (level === 'error') log.warn(message);
      }),
      taskList: {
        async [SEND_MAIL_TASK](payload) {
          await transport.sendMail({ from, ...mailSchema.parse(payload) });
        },
      },
    });
    needsRestart = false;
    // A worker exits for good if it loses its connection while it records the result of a job.
    newRunner.events.on('worker:fatalError', () => (needsRestart = true));
    return newRunner;
  }

  let runner = await startRunner();

  async function recoverQueue(): Promise<void> {
    await unlockAbandonedJobs(pool);
    if (!needsRestart) return;
    const previousRunner = runner;
    runner = await startRunner();
    await previousRunner.stop();
  }

  const recoveryTimer = setInterval(() => {
    runExclusively(recoverQueue).catch((error: unknown) => {
      log.warn({ err: error }, 'mail queue recovery failed');
    });
  }, RECOVERY_INTERVAL_MS);

  return {
    recoverQueue,
    /** Waits for the sends in progress. */
    async stop(): Promise<void> {
      clearInterval(recoveryTimer);
      await runExclusively(() => runner.stop());
      await pool.end();
    },
  };
}
