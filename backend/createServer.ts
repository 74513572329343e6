import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { ServerContext } from './context';
import { createHttpServer } from './http/createHttpServer';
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
  const server = createHttpServer(token => findAccountByToken(context, token), {
    logger: { level: context.settings.LOG_LEVEL },
  });
  await server.register(swagger, { openapi: {}, transform: jsonSchemaTransform });
  for (const registerModule of moduleRegistrars) await registerModule(server, context);
  return server;
}
