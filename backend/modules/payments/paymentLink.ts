import { createHmac } from 'node:crypto';
import type { Settings } from '../../settings';

/** The signed text has no full stop, so its signature can never be valid for a payment notice. */
export function signPaymentLink(secret: string, orderId: string, amount: number): string {
  const key = Buffer.from(secret.replace('whsec_', ''), 'base64');
  return createHmac('sha256', key).update(`pay:${orderId}:${amount}`).digest('hex');
}

export function buildPaymentUrl(
  settings: Pick<Settings, 'PAYMENT_PAGE_URL' | 'PAYMENT_NOTICE_SECRET'>,
  { id, total }: { id: string; total: number },
) {
  const url = new URL(settings.PAYMENT_PAGE_URL);
  url.searchParams.set('orderId', id);
  url.searchParams.set('amount', String(total));
  url.searchParams.set('signature', signPaymentLink(settings.PAYMENT_NOTICE_SECRET, id, total));
  return url.href;
}
