import type { FastifyInstance } from 'fastify';
import { tagRoutes } from '../../../domain/tags/routes';
import type { ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';
import { listTags } from './queries';
import { createTag } from './service';

export function registerTagRoutes(server: FastifyInstance, context: ServerContext) {
  registerRoute(server, tagRoutes.createTag, ({ account, body }) =>
    createTag(context, account, body),
  );
  registerRoute(server, tagRoutes.listTags, ({ account }) => listTags(context.db, account));
}
