import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner } from 'graphile-worker';
import type { Transporter } from 'nodemailer';
import type { Settings } from '../settings';
import { mailSchema, SEND_MAIL_TASK } from './enqueueMail';

/** Sends queued mail. A failed send is retried 24 times, with exponential backoff, over days. */
export function startMailWorker(
  settings: Settings,
  transport: Transporter,
  log: FastifyBaseLogger,
): Promise<Runner> {
  const from = { name: settings.AGENCY_NAME, address: settings.AGENCY_EMAIL };
  return run({
    connectionString: settings.DATABASE_URL,
    concurrency: 2,
    maxPoolSize: 3,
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
}
