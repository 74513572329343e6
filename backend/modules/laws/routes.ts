import type { FastifyInstance } from 'fastify';
import { lawRoutes } from '../../../domain/laws/routes';
import type { ServerContext } from '../../context';
import { buildCachedJson, selectCachedBody } from '../../http/cachedJson';
import { registerRoute } from '../../http/registerRoute';
import { createPublicationCache } from '../publications/createPublicationCache';
import { listLawSections } from './queries';
import { sortLawSections } from './sortLawSections';

export function registerLawRoutes(server: FastifyInstance, { db }: ServerContext): void {
  const readLawsJson = createPublicationCache(db, async () => {
    const sections = sortLawSections(await listLawSections(db));
    return buildCachedJson(Buffer.from(JSON.stringify(sections)));
  });

  registerRoute(server, lawRoutes.listLaws, async ({ request, reply }) =>
    selectCachedBody(await readLawsJson(), request, reply),
  );
}
