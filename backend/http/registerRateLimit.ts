import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

/** Limits each client address across all routes. Each process counts in its own memory. */
export async function registerRateLimit(
  server: FastifyInstance,
  maxRequestsPerMinute: number,
): Promise<void> {
  await server.register(rateLimit, {
    global: false,
    max: maxRequestsPerMinute,
    timeWindow: '1 minute',
  });
  // The plugin's global mode would run after authentication and skip unknown routes.
  server.addHook('onRequest', server.rateLimit());
}
