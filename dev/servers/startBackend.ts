import { createTransport } from 'nodemailer';
import type { ServerContext } from '../../backend/context';
import { createServer } from '../../backend/createServer';
import { connectDatabase } from '../../backend/db/database';
import { startMailWorker } from '../../backend/mail/startMailWorker';
import { parseSettings } from '../../backend/settings';
import { startCashier } from '../cashier/startCashier';
import { defaultSettings } from '../defaultSettings';
import { LOOPBACK } from './listenOnLoopback';
import { startFaultProxy } from './startFaultProxy';
import { startMailCatcher } from './startMailCatcher';

/** How long running requests may take to finish before the database closes. */
const STOP_GRACE_MS = 2000;

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/**
 * The real API and mail worker behind the fault switch, with a mail catcher and a test cashier.
 * `environment` overrides the default settings and must hold the `DATABASE_URL` of a migrated
 * database.
 */
export async function startBackend(
  environment: Record<string, string | undefined>,
  getCurrentTime = () => new Date(),
) {
  const mailCatcher = await startMailCatcher();
  const cashier = await startCashier(() => ({
    noticeUrl: `${server.listeningOrigin}/payments/notice`,
    secret: settings.PAYMENT_NOTICE_SECRET,
  }));
  const settings = parseSettings(
    {
      ...defaultSettings,
      PORT: '0',
      SMTP_URL: mailCatcher.url,
      PAYMENT_PAGE_URL: cashier.paymentPageUrl,
    },
    environment,
  );
  const db = connectDatabase(settings.DATABASE_URL);
  const context: ServerContext = { db, settings, getCurrentTime };
  const server = await createServer(context);
  await server.listen({ host: LOOPBACK, port: 0 });
  const faultProxy = await startFaultProxy(server.listeningOrigin, settings.PORT);
  const mailWorker = await startMailWorker(
    settings,
    createTransport(settings.SMTP_URL),
    server.log,
  );

  async function stop(): Promise<void> {
    faultProxy.stop();
    const graceTimer = setTimeout(() => server.server.closeAllConnections(), STOP_GRACE_MS);
    await Promise.all([server.close(), mailWorker.stop(), cashier.stop()]);
    clearTimeout(graceTimer);
    await Promise.all([db.destroy(), mailCatcher.stop()]);
  }

  return { url: faultProxy.url, context, server, faultProxy, mailCatcher, cashier, stop };
}
