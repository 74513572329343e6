import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';

export function registerTagRoutes(_server: FastifyInstance, _context: ServerContext) {}
