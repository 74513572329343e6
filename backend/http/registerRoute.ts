import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { errorResponseSchema } from '../../domain/contract/errorResponse';
import type { Route, RouteRequest, RouteResponse } from '../../domain/contract/route';
import type { Account } from '../modules/accounts/sessions';
import { RefusalError } from './RefusalError';

type HandlerInput<R extends Route> = RouteRequest<R> & {
  account: R['access'] extends 'account' ? Account : undefined;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** A Buffer is sent as it is, with the headers that the handler has set on `reply`. */
type HandlerResult<R extends Route> = RouteResponse<R> | Buffer;

async function authenticateRequest(request: FastifyRequest): Promise<void> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  request.account = token ? await request.server.findAccount(token) : undefined;
  if (!request.account) throw new RefusalError({ code: 'unauthorized' }, 401);
}

/** Serves one route of the contract: authenticates, parses the request and checks the reply. */
export function registerRoute<R extends Route>(
  server: FastifyInstance,
  route: R,
  handle: (input: HandlerInput<R>) => HandlerResult<R> | Promise<HandlerResult<R>>,
): void {
  const needsAccount = route.access === 'account';
  const successStatus = route.response ? 200 : 204;
  server.route({
    method: route.method,
    url: route.path,
    onRequest: needsAccount ? [authenticateRequest] : [],
    schema: {
      summary: route.summary,
      security: needsAccount ? [{ bearerAuth: [] }] : [],
      ...(route.params && { params: route.params }),
      ...(route.query && { querystring: route.query }),
      ...(route.body && { body: route.body }),
      response: { [successStatus]: route.response ?? z.undefined(), '4xx': errorResponseSchema },
    },
    async handler(request, reply) {
      const { params, query, body, account } = request;
      reply.code(successStatus);
      // Fastify has replaced each part with the output of the route's schema.
      const input = { params, query, body, account, request, reply } as unknown as HandlerInput<R>;
      return reply.send(await handle(input));
    },
  });
}
