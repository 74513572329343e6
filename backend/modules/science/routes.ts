import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';

export function registerScienceRoutes(_server: FastifyInstance, _context: ServerContext) {}
