import type { FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import { createHttpServer } from './http/createHttpServer';
import { createLoggingOptions } from './http/createLoggingOptions';
import { registerOpenApi } from './http/registerOpenApi';
import { registerRateLimit } from './http/registerRateLimit';
import { registerAccountRoutes } from './modules/accounts/routes';
import { findAccountByToken } from './modules/accounts/sessions';
import { registerCourseRoutes } from './modules/courses/routes';
import { registerLawRoutes } from './modules/laws/routes';
import { registerLicenseRoutes } from './modules/licenses/routes';
import { registerPaymentRoutes } from './modules/payments/routes';
import { registerPlaceRoutes } from './modules/places/routes';
import { registerScienceRoutes } from './modules/science/routes';
import { registerStoreRoutes } from './modules/store/routes';
import { registerSystemRoutes } from './modules/system/routes';
import { registerTagRoutes } from './modules/tags/routes';
import { registerVehicleRoutes } from './modules/vehicles/routes';

const moduleRegistrars = [
  registerSystemRoutes,
  registerPlaceRoutes,
  registerLawRoutes,
  registerAccountRoutes,
  registerStoreRoutes,
  registerPaymentRoutes,
  registerLicenseRoutes,
  registerTagRoutes,
  registerScienceRoutes,
  registerCourseRoutes,
  registerVehicleRoutes,
];

export async function createServer(context: ServerContext): Promise<FastifyInstance> {
  const { LOG_LEVEL, RATE_LIMIT_PER_MINUTE, TRUSTED_PROXIES } = context.settings;
  const server = createHttpServer(token => findAccountByToken(context, token), {
    ...createLoggingOptions(LOG_LEVEL),
    trustProxy: TRUSTED_PROXIES,
  });
  await registerRateLimit(server, RATE_LIMIT_PER_MINUTE);
  await registerOpenApi(server);
  for (const registerModule of moduleRegistrars) await registerModule(server, context);
  return server;
}
