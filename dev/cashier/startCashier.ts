import Fastify from 'fastify';
import { LOOPBACK } from '../servers/listenOnLoopback';

export interface NoticeTarget {
  noticeUrl: string;
  secret: string;
}

export interface Cashier {
  url: string;
  paymentPageUrl: string;
  stop(): Promise<void>;
}

/** Takes a getter because the API starts later: it needs the cashier's address as a setting. */
export async function startCashier(_getNoticeTarget: () => NoticeTarget): Promise<Cashier> {
  const server = Fastify({ forceCloseConnections: true });
  const url = await server.listen({ host: LOOPBACK, port: 0 });
  return { url, paymentPageUrl: `${url}/cashier/pay`, stop: () => server.close() };
}
