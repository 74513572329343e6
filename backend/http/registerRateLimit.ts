import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { storeRoutes } from '../../domain/store/routes';

/** Every payment notice comes from one address, and an unsigned one is refused without a query. */
const UNLIMITED_PATH = storeRoutes.receivePaymentNotice.path;

/** Limits each client address across all routes. Each process counts in its own memory. */
export async function registerRateLimit(
  server: FastifyInstance,
  maxRequestsPerMinute: number,
): Promise<void> {
  await server.register(rateLimit, {
    global: false,
    max: maxRequestsPerMinute,
    timeWindow: '1 minute',
    allowList: request => request.url === UNLIMITED_PATH,
  });
  // The plugin's global mode would run after authentication and skip unknown routes.
  server.addHook('onRequest', server.rateLimit());
}
