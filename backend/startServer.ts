import type { FastifyInstance } from 'fastify';
import { createTransport } from 'nodemailer';
import type { ServerContext } from './context';
import { createServer } from './createServer';
import { connectDatabase, createSocketWithTimeout } from './db/database';
import { migrateDatabase } from './db/migrate';
import { retryTransientErrors } from './db/retryTransientErrors';
import { startMailWorker } from './mail/startMailWorker';
import type { Settings } from './settings';

const DATABASE_TIMEOUT_MS = 30_000;
const DATABASE_SOCKET_TIMEOUT_MS = DATABASE_TIMEOUT_MS + 5000;
const SMTP_TIMEOUT_MS = 30_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

function throwMigrationError(cause: NodeJS.ErrnoException): never {
  // A failed connection to a host with several addresses has a code but no message.
  const reason = cause.message || cause.code;
  throw new Error(`Cannot migrate the database at DATABASE_URL: ${reason}`, { cause });
}

/** Node closes only the connections that are idle at the call; the rest would stay in keep-alive. */
async function drainConnections(server: FastifyInstance): Promise<void> {
  const timer = setInterval(
    () => server.server.closeIdleConnections(),
    IDLE_CONNECTION_CHECK_INTERVAL_MS,
  );
  await server.close();
  clearInterval(timer);
}

/** The `onReady` hooks query the database. */
async function createReadyServer(context: ServerContext): Promise<FastifyInstance> {
  const server = await createServer(context);
  await server.ready();
  return server;
}

/** Migrates the database, then starts the mail worker and the API. */
export async function startServer(settings: Settings) {
  await retryTransientErrors(() => migrateDatabase(settings.DATABASE_URL)).catch(
    throwMigrationError,
  );
  const db = connectDatabase(settings.DATABASE_URL, {
    statement_timeout: DATABASE_TIMEOUT_MS,
    // Releases the row locks of a process whose host vanished in the middle of a transaction.
    idle_in_transaction_session_timeout: DATABASE_TIMEOUT_MS,
    stream: () => createSocketWithTimeout(DATABASE_SOCKET_TIMEOUT_MS),
  });
  const mailTransport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const context = { db, settings, getCurrentTime: () => new Date() };
  const server = await retryTransientErrors(() => createReadyServer(context));
  const mailWorker = await retryTransientErrors(() =>
    startMailWorker(settings, mailTransport, server.log),
  );
  await server.listen({ host: settings.HOST, port: settings.PORT });

  /** Finishes the requests and the mail in progress. */
  async function stop(): Promise<void> {
    await Promise.all([drainConnections(server), mailWorker.stop()]);
    await db.destroy();
  }

  return { log: server.log, stop };
}
