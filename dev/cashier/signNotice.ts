import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import type { PaymentNotice } from '../../domain/store/paymentNotice';

/** The headers and body of a `POST /payments/notice`, as the agency's payment page sends them. */
export function signNotice(secret: string, notice: PaymentNotice, sentAt = new Date()) {
  const messageId = randomUUID();
  const body = JSON.stringify(notice);
  const headers = {
    'content-type': 'application/json',
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(messageId, sentAt, body),
  };
  return { headers, body };
}
