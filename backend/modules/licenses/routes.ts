import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';

export function registerLicenseRoutes(_server: FastifyInstance, _context: ServerContext) {}
