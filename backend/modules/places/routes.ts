import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';

export function registerPlaceRoutes(_server: FastifyInstance, _context: ServerContext) {}
