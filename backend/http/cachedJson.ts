import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** `gzip`, unless its quality is zero. */
const GZIP_ACCEPTED = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;
const EMPTY_BODY = Buffer.alloc(0);

/** A JSON reply that is hashed and compressed once, and sent many times. */
export interface CachedJson {
  body: Buffer;
  gzipBody: Buffer;
  etag: string;
}

export async function buildCachedJson(body: Buffer): Promise<CachedJson> {
  return {
    body,
    gzipBody: await promisify(gzip)(body, { level: 9 }),
    // Weak, because the plain and the compressed body share it.
    etag: `W/"${createHash('sha256').update(body).digest('base64url')}"`,
  };
}

/** Sets the status and headers on `reply`, and returns the body to send: none, gzip or plain. */
export function selectCachedBody(
  { body, gzipBody, etag }: CachedJson,
  request: FastifyRequest,
  reply: FastifyReply,
): Buffer {
  reply.type('application/json; charset=utf-8').headers({ etag, vary: 'accept-encoding' });
  // A weak comparison ignores the `W/` prefix.
  if (request.headers['if-none-match']?.includes(etag.slice('W/'.length))) {
    reply.code(304);
    return EMPTY_BODY;
  }
  if (!GZIP_ACCEPTED.test(request.headers['accept-encoding'] ?? '')) return body;
  reply.header('content-encoding', 'gzip');
  return gzipBody;
}
