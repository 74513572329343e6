import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Webhook } from 'standardwebhooks';
import { storeRoutes } from '../../../domain/store/routes';
import type { ServerContext } from '../../context';
import { RefusalError } from '../../http/RefusalError';
import { registerRoute } from '../../http/registerRoute';
import { applyPaymentNotice } from './applyPaymentNotice';
import { createIssuingContext } from './fulfillOrder';

export async function registerPaymentRoutes(server: FastifyInstance, serverContext: ServerContext) {
  const context = createIssuingContext(serverContext);
  const webhook = new Webhook(context.settings.PAYMENT_NOTICE_SECRET);

  async function parseSignedBody(request: FastifyRequest, body: Buffer): Promise<unknown> {
    try {
      return webhook.verify(body, request.headers as Record<string, string>);
    } catch (error) {
      throw error instanceof SyntaxError
        ? new RefusalError({ code: 'request_invalid', values: { reason: error.message } }, 400)
        : new RefusalError({ code: 'payment_signature_invalid' }, 401);
    }
  }

  // The signature covers the raw bytes, so the verifier is this scope's only body parser.
  await server.register(async scope => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, parseSignedBody);
    registerRoute(scope, storeRoutes.receivePaymentNotice, ({ body }) =>
      applyPaymentNotice(context, body),
    );
  });
}
