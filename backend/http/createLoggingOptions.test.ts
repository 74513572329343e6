import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../test/support/backendTest';
import { createHttpServer } from './createHttpServer';
import { createLoggingOptions } from './createLoggingOptions';

const token = randomBytes(32).toString('base64url');

/** The log of one request with an id, a position and a token to a route that runs `handler`. */
async function captureLog(handler): Promise<string> {
  const lines: string[] = [];
  const { logger, logController } = createLoggingOptions('debug');
  const server = createHttpServer(async () => undefined, {
    logger: { ...logger, base: null, stream: { write: line => lines.push(line) } },
    logController,
  });
  server.get('/records/:id', handler);
  await server.inject({
    url: '/records/record-17?lat=44.31&lng=-69.78',
    headers: { authorization: `Bearer ${token}` },
  });
  await server.close();
  return lines.join('');
}

test('a request is logged once, by its route pattern alone', async () => {
  expect(JSON.parse(await captureLog(() => ({})))).toEqual({
    level: 30,
    time: expect.any(Number),
    reqId: expect.any(String),
    req: { method: 'GET', route: '/records/:id' },
    statusCode: 200,
    durationMs: expect.any(Number),
    msg: 'request completed',
  });
});

test('an error message is logged without its email, position and token', async () => {
  const log = await captureLog(() => {
    throw new Error(`Failed for <angler@test.example> at 44.31062,-69.77949 with ${token}`);
  });
  expect(log).toContain('Failed for <[email]> at [coordinate],[coordinate] with [token]');
  expect(log).not.toContain('angler@');
});

test("Fastify's own warnings are logged without the query string", async () => {
  const log = await captureLog((_request, reply) => void reply.send('first').send('second'));
  expect(log).toContain('Reply was already sent');
  expect(log).not.toContain('44.31');
});

test('a constraint violation is logged without its row', async ({ backend }) => {
  const log = await captureLog(() =>
    sql`insert into publications (kind) values (${'private value'})`.execute(backend.db),
  );
  expect(log).toContain('violates not-null constraint');
  expect(log).not.toContain('private value');
});

test('a data exception is logged without its value', async ({ backend }) => {
  const log = await captureLog(() => sql`select ${'private value'}::uuid`.execute(backend.db));
  expect(log).toContain('"code":"22P02"');
  expect(log).not.toContain('private value');
});
