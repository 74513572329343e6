import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Account } from '../modules/accounts/sessions';
import { assertStorable } from './assertStorable';
import { handleError } from './handleError';
import { createNotFoundError } from './RefusalError';
import { registerJsonParser } from './registerJsonParser';

const MAX_JSON_BODY_BYTES = 64 * 1024;

/** The time allowed to receive one whole request, sized for photos on a weak signal. */
const REQUEST_TIMEOUT_MS = 300_000;

const SECURITY_HEADERS = {
  // Android's HTTP cache would otherwise keep private replies on disk.
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

type FindAccount = (token: string) => Promise<Account | undefined>;

declare module 'fastify' {
  interface FastifyInstance {
    findAccount: FindAccount;
  }
  interface FastifyRequest {
    account: Account | undefined;
  }
}

/** A Fastify instance with the API's validation, authentication and error format, but no routes. */
export function createHttpServer(
  findAccount: FindAccount,
  options: FastifyServerOptions = {},
): FastifyInstance {
  const server = Fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    ...options,
  });
  server.decorate('findAccount', findAccount);
  server.decorateRequest('account');
  registerJsonParser(server);
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw createNotFoundError();
  });
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
  server.addHook('preValidation', (request, _reply, done) => {
    for (const part of [request.params, request.query, request.body]) assertStorable(part);
    done();
  });
  return server;
}
