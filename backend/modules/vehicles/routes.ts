import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';

export function registerVehicleRoutes(_server: FastifyInstance, _context: ServerContext) {}
