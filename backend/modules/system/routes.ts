import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { systemRoutes } from '../../../domain/system/routes';
import type { ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';

export function registerSystemRoutes(server: FastifyInstance, { db, settings }: ServerContext) {
  registerRoute(server, systemRoutes.getHealth, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' as const };
  });

  registerRoute(server, systemRoutes.getConfig, () => ({
    agencyName: settings.AGENCY_NAME,
    agencyPhone: settings.AGENCY_PHONE,
    agencyEmail: settings.AGENCY_EMAIL,
  }));
}
