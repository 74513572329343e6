import type { FastifyInstance } from 'fastify';
import { scienceRoutes } from '../../../domain/science/routes';
import type { ServerContext } from '../../context';
import { buildCachedJson, selectCachedBody } from '../../http/cachedJson';
import { registerRoute } from '../../http/registerRoute';
import { createPublicationCache } from '../publications/createPublicationCache';
import { createObservation, listObservations } from './observations';
import { registerPhotoRoutes } from './photoRoutes';
import { joinProject, leaveProject, listMemberships, listProjects, listTaxa } from './projects';

export async function registerScienceRoutes(server: FastifyInstance, context: ServerContext) {
  const { db } = context;
  const readTaxaJson = createPublicationCache(db, async () =>
    buildCachedJson(Buffer.from(JSON.stringify(await listTaxa(db)))),
  );

  registerRoute(server, scienceRoutes.listProjects, () => listProjects(db));
  registerRoute(server, scienceRoutes.listTaxa, async ({ request, reply }) =>
    selectCachedBody(await readTaxaJson(), request, reply),
  );

  registerRoute(server, scienceRoutes.listMemberships, ({ account }) =>
    listMemberships(db, account.userId),
  );
  registerRoute(server, scienceRoutes.joinProject, async ({ account, params }) => {
    await joinProject(context, account.userId, params.projectId);
    return params;
  });
  registerRoute(server, scienceRoutes.leaveProject, ({ account, params }) =>
    leaveProject(db, account.userId, params.projectId),
  );

  registerRoute(server, scienceRoutes.createObservation, ({ account, body }) =>
    createObservation(context, account.userId, body),
  );
  registerRoute(server, scienceRoutes.listObservations, ({ account }) =>
    listObservations(db, account.userId),
  );

  await server.register(scope => registerPhotoRoutes(scope, context));
}
