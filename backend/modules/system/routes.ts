import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { systemRoutes } from '../../../domain/system/routes';
import type { ServerContext } from '../../context';
import { RefusalError } from '../../http/RefusalError';
import { registerRoute } from '../../http/registerRoute';

export function registerSystemRoutes(server: FastifyInstance, { db, settings }: ServerContext) {
  registerRoute(server, systemRoutes.getHealth, async ({ request }) => {
    try {
      await sql`select 1`.execute(db);
    } catch (error) {
      request.log.error({ err: error }, 'database health check failed');
      throw new RefusalError({ code: 'service_unavailable' }, 503);
    }
    return { status: 'ok' as const };
  });

  registerRoute(server, systemRoutes.getConfig, () => ({
    agencyName: settings.AGENCY_NAME,
    agencyPhone: settings.AGENCY_PHONE,
    agencyEmail: settings.AGENCY_EMAIL,
  }));
}
