import type { FastifyInstance } from 'fastify';

function omitNullFields(body: unknown): unknown {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) return body;
  return Object.fromEntries(Object.entries(body).filter(([, value]) => value !== null));
}

/**
 * Reads an empty body as no body and a null field as an absent one. Many clients send the JSON
 * content type on every call, and serialize an unset field as null.
 */
export function registerJsonParser(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      if (text === '') return done(null, undefined);
      return parseJson(request, text, (error, body) => done(error, omitNullFields(body)));
    },
  );
}
