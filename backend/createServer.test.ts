import { describe, expect } from 'vitest';
import { insertAccount } from '../test/factories/accounts';
import { test } from '../test/support/backendTest';
import type { TestBackend } from '../test/support/startTestBackend';

async function getStatusForClient(backend: TestBackend, clientAddress: string) {
  const headers = { 'x-forwarded-for': clientAddress };
  return (await backend.sendRequest('GET /config', { headers })).status;
}

test.for(['/config', '/unknown'])('%s carries the security headers', async (path, { backend }) => {
  const { headers } = await backend.sendRequest(`GET ${path}`);
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
  });
});

test('/openapi.json describes the routes and the bearer scheme', async ({ backend }) => {
  const { body } = await backend.sendRequest('GET /openapi.json');
  expect(body.paths['/health'].get.responses).toHaveProperty('200');
  expect(body.components.securitySchemes.bearerAuth).toEqual({ type: 'http', scheme: 'bearer' });
});

test('a call without a body may carry the JSON content type', async ({ backend }) => {
  const { token } = await insertAccount(backend.context);
  const headers = { 'content-type': 'application/json' };
  expect((await backend.sendRequest('POST /auth/logout', { token, headers })).status).toBe(204);
});

describe('without a trusted proxy', () => {
  test.override({ settings: { RATE_LIMIT_PER_MINUTE: '1' } });

  test('a request past the rate limit gets 429 with Retry-After', async ({ backend }) => {
    await backend.sendRequest('GET /unknown');
    expect(await backend.sendRequest('GET /config')).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
      body: { code: 'rate_limited' },
    });
  });

  test('payment notices are not rate limited', async ({ backend }) => {
    await backend.sendRequest('GET /config');
    const { body } = await backend.sendRequest('POST /payments/notice', { body: {} });
    expect(body.code).toBe('payment_signature_invalid');
  });

  test('X-Forwarded-For is ignored', async ({ backend }) => {
    await getStatusForClient(backend, '192.0.2.1');
    expect(await getStatusForClient(backend, '192.0.2.2')).toBe(429);
  });
});

describe('behind a trusted proxy', () => {
  test.override({ settings: { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' } });

  test('each forwarded address has its own limit', async ({ backend }) => {
    await getStatusForClient(backend, '192.0.2.1');
    expect(await getStatusForClient(backend, '192.0.2.2')).toBe(200);
    expect(await getStatusForClient(backend, '192.0.2.1')).toBe(429);
  });
});
