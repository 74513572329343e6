import { createServer } from 'node:net';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { listenOnLoopback, LOOPBACK } from '../../dev/servers/listenOnLoopback';
import { test } from '../../test/support/backendTest';
import { createRequestSender } from '../../test/support/createRequestSender';
import { connectDatabase, createSocketWithTimeout } from '../db/database';
import { createHttpServer } from './createHttpServer';

const serviceUnavailable = { status: 503, body: { code: 'service_unavailable' } };

function sendToHandler(handler, body = {}) {
  const server = createHttpServer(async () => undefined).post('/', handler);
  return createRequestSender(server)('POST /', { body });
}

function queryPort(port: number) {
  const db = connectDatabase(`postgres://pinewater@${LOOPBACK}:${port}/pinewater`);
  return sendToHandler(() => sql`select 1`.execute(db));
}

test('an unexpected error gets 500 without its message', async () => {
  const { status, body } = await sendToHandler(() => Promise.reject(new Error('internal detail')));
  expect(status).toBe(500);
  expect(body.message).not.toContain('internal detail');
});

test('a body over 64 KB gets 413', async () => {
  const response = await sendToHandler(() => ({}), { text: 'x'.repeat(64 * 1024) });
  expect(response).toMatchObject({ status: 413, body: { code: 'request_too_large' } });
});

test('a connection terminated inside a transaction gets 503', async ({ backend }) => {
  const terminateConnection = sql`select pg_terminate_backend(pg_backend_pid())`;
  const response = await sendToHandler(() =>
    backend.db.transaction().execute(transaction => terminateConnection.execute(transaction)),
  );
  expect(response).toMatchObject(serviceUnavailable);
});

test('a statement timeout gets 503', async ({ backend }) => {
  const response = await sendToHandler(() =>
    sql`set local statement_timeout = 1; select pg_sleep(30)`.execute(backend.db),
  );
  expect(response).toMatchObject(serviceUnavailable);
});

test('a database that sends no reply within the socket timeout gets 503', async ({ backend }) => {
  const db = connectDatabase(backend.context.settings.DATABASE_URL, {
    stream: () => createSocketWithTimeout(500),
  });
  onTestFinished(() => db.destroy());
  const response = await sendToHandler(() =>
    db.transaction().execute(transaction => sql`select pg_sleep(30)`.execute(transaction)),
  );
  expect(response).toMatchObject(serviceUnavailable);
});

test('a database host that drops the connection gets 503', async () => {
  const host = createServer(socket => socket.destroy());
  onTestFinished(() => void host.close());
  expect(await queryPort(await listenOnLoopback(host))).toMatchObject(serviceUnavailable);
});

test('a database host that has stopped gets 503', async () => {
  const host = createServer();
  const port = await listenOnLoopback(host);
  await new Promise(resolve => host.close(resolve));
  expect(await queryPort(port)).toMatchObject(serviceUnavailable);
});

test('an invalid query gets 500', async ({ backend }) => {
  const { status } = await sendToHandler(() => sql`select unknown_column`.execute(backend.db));
  expect(status).toBe(500);
});
