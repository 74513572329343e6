import { randomBytes } from 'node:crypto';
import Fastify from 'fastify';
import { z } from 'zod';
import { signPaymentLink } from '../../backend/modules/payments/paymentLink';
import { LOOPBACK } from '../servers/listenOnLoopback';
import { buildReturnUrl, renderPaymentPage } from './renderPaymentPage';
import { signNotice } from './signNotice';
import { testCards } from './testCards';

export interface NoticeTarget {
  noticeUrl: string;
  secret: string;
}

export interface Cashier {
  url: string;
  paymentPageUrl: string;
  stop(): Promise<void>;
}

const querySchema = z.object({
  orderId: z.uuid(),
  amount: z.coerce.number().int(),
  signature: z.hex(),
  card: z.string().optional(),
});

/** Takes a getter because the API starts later: it needs the cashier's address as a setting. */
export async function startCashier(getNoticeTarget: () => NoticeTarget): Promise<Cashier> {
  const server = Fastify({ forceCloseConnections: true });

  async function chargeCard(query: unknown) {
    const { orderId, amount, card } = querySchema.parse(query);
    const { noticeUrl, secret } = getNoticeTarget();
    const result = testCards.find(({ id }) => id === card)?.result ?? 'failed';
    const paymentRef = `test-${randomBytes(6).toString('hex')}`;
    const request = signNotice(secret, { orderId, paymentRef, amount, result });
    const response = await fetch(noticeUrl, { method: 'POST', ...request });
    if (!response.ok) throw new Error(`The API answered the notice with status ${response.status}`);
    return { orderId, result };
  }

  server.addHook('onRequest', async (request, reply) => {
    const link = querySchema.safeParse(request.query).data;
    const { secret } = getNoticeTarget();
    if (link && link.signature === signPaymentLink(secret, link.orderId, link.amount)) return;
    return reply.code(403).send('This payment link is not valid.');
  });

  server.get('/cashier/pay', (request, reply) =>
    reply.type('text/html').send(renderPaymentPage(querySchema.parse(request.query))),
  );

  server.post('/cashier/pay', async (request, reply) => {
    const { orderId, result } = await chargeCard(request.query);
    return reply.redirect(buildReturnUrl(orderId, result), 303);
  });

  // The preview's test sheet charges without leaving the app.
  server.post('/cashier/charge', request => chargeCard(request.query));

  const url = await server.listen({ host: LOOPBACK, port: 0 });
  return { url, paymentPageUrl: `${url}/cashier/pay`, stop: () => server.close() };
}
