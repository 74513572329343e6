import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';

export function registerCourseRoutes(_server: FastifyInstance, _context: ServerContext) {}
