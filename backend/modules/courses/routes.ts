import type { FastifyInstance } from 'fastify';
import { courseRoutes } from '../../../domain/courses/routes';
import type { ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';
import { listOpenCourses, listRegistrations } from './queries';
import { cancelRegistration, createRegistration } from './service';

export function registerCourseRoutes(server: FastifyInstance, context: ServerContext) {
  registerRoute(server, courseRoutes.listCourses, () => listOpenCourses(context));

  registerRoute(server, courseRoutes.listRegistrations, ({ account }) =>
    listRegistrations(context.db, account.userId),
  );

  registerRoute(server, courseRoutes.createRegistration, ({ account, body }) =>
    createRegistration(context, account.userId, body),
  );

  registerRoute(server, courseRoutes.cancelRegistration, ({ account, params }) =>
    cancelRegistration(context, account.userId, params.id),
  );
}
