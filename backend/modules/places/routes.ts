import type { FastifyInstance } from 'fastify';
import { findRequestedPlaces } from '../../../domain/places/findRequestedPlaces';
import { placeRoutes } from '../../../domain/places/routes';
import { getToday, type DataContext, type ServerContext } from '../../context';
import { selectCachedBody } from '../../http/cachedJson';
import { registerRoute } from '../../http/registerRoute';
import { createSnapshotReader, type PlaceSnapshot } from './snapshot';

/** Serves `GET /places` from any source of snapshots. */
export function registerPlaceListRoute(
  server: FastifyInstance,
  clock: Pick<DataContext, 'getCurrentTime'>,
  readSnapshot: () => Promise<PlaceSnapshot>,
): void {
  registerRoute(server, placeRoutes.listPlaces, async ({ query, request, reply }) => {
    const snapshot = await readSnapshot();
    if (query.lat === undefined && !query.types) {
      if (snapshot.lastModified) reply.header('last-modified', snapshot.lastModified);
      return selectCachedBody(snapshot.wholeState, request, reply);
    }
    reply.type('application/json; charset=utf-8');
    return snapshot.serializePlaces(findRequestedPlaces(snapshot.index, query, getToday(clock)));
  });
}

export function registerPlaceRoutes(server: FastifyInstance, context: ServerContext): void {
  registerPlaceListRoute(server, context, createSnapshotReader(context.db));
}
