import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';

export function registerAccountRoutes(_server: FastifyInstance, _context: ServerContext) {}
