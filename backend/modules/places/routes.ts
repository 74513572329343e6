import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { findRequestedPlaces } from '../../../domain/places/findRequestedPlaces';
import { placeRoutes } from '../../../domain/places/routes';
import { getToday, type DataContext, type ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';
import { createSnapshotReader, type PlaceSnapshot } from './snapshot';

/** `gzip`, unless its quality is zero. */
const GZIP_ACCEPTED = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;
const EMPTY_BODY = Buffer.alloc(0);

function selectWholeStateBody(
  snapshot: PlaceSnapshot,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { etag, lastModified } = snapshot;
  reply.headers({ etag, vary: 'accept-encoding' });
  if (lastModified) reply.header('last-modified', lastModified);
  // A weak comparison ignores the `W/` prefix.
  if (request.headers['if-none-match']?.includes(etag.slice('W/'.length))) {
    reply.code(304);
    return EMPTY_BODY;
  }
  if (!GZIP_ACCEPTED.test(request.headers['accept-encoding'] ?? '')) return snapshot.body;
  reply.header('content-encoding', 'gzip');
  return snapshot.gzipBody;
}

/** Serves `GET /places` from any source of snapshots. */
export function registerPlaceListRoute(
  server: FastifyInstance,
  clock: Pick<DataContext, 'getCurrentTime'>,
  readSnapshot: () => Promise<PlaceSnapshot>,
): void {
  registerRoute(server, placeRoutes.listPlaces, async ({ query, request, reply }) => {
    const snapshot = await readSnapshot();
    reply.type('application/json; charset=utf-8');
    if (query.lat === undefined && !query.types) {
      return selectWholeStateBody(snapshot, request, reply);
    }
    return snapshot.serializePlaces(findRequestedPlaces(snapshot.index, query, getToday(clock)));
  });
}

export function registerPlaceRoutes(server: FastifyInstance, context: ServerContext): void {
  registerPlaceListRoute(server, context, createSnapshotReader(context.db));
}
