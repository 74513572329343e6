import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';

export function registerLawRoutes(_server: FastifyInstance, _context: ServerContext) {}
