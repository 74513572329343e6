import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';

export function registerPaymentRoutes(_server: FastifyInstance, _context: ServerContext) {}
