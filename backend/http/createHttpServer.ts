import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Account } from '../modules/accounts/sessions';
import { assertStorable } from './assertStorable';
import { handleError } from './handleError';
import { createNotFoundError } from './RefusalError';

const MAX_JSON_BODY_BYTES = 64 * 1024;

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
    frameworkErrors: handleError,
    ...options,
  });
  server.decorate('findAccount', findAccount);
  server.decorateRequest('account');
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw createNotFoundError();
  });
  server.addHook('onRequest', (_request, reply, done) => {
    // Android's HTTP cache would otherwise keep private replies on disk.
    reply.header('cache-control', 'no-store');
    done();
  });
  server.addHook('preValidation', (request, _reply, done) => {
    for (const part of [request.params, request.query, request.body]) assertStorable(part);
    done();
  });
  return server;
}
