import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';

export function registerStoreRoutes(_server: FastifyInstance, _context: ServerContext) {}
