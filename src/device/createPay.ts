import { PAYMENT_RETURN_URL } from '../../domain/store/paymentNotice';
import type { Unsubscribe } from './Device';
import type { Pay, PayableOrder, PaymentResult } from './Pay';

/** The payment notice can reach the backend a few seconds after the user reaches the app. */
const STATUS_RETRY_DELAYS_MS = [500, 1000, 1500];

interface PayDependencies {
  openUrl(url: string): Promise<unknown>;
  /** Reports each link that opens the app. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** Reads by pattern, because React Native's `URL` supports only http and https addresses. */
function getQueryValue(url: string, name: string): string | undefined {
  return new RegExp(`[?&]${name}=([^&#]*)`).exec(url)?.[1];
}

async function pollStatus(order: PayableOrder, isCancelled: () => boolean) {
  let status = await order.fetchStatus();
  for (const delayMs of STATUS_RETRY_DELAYS_MS) {
    if (status !== 'pending' || isCancelled()) break;
    await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    status = await order.fetchStatus();
  }
  return status;
}

/**
 * The phone's `pay`: opens the agency's payment page, waits until the user is back, by the return
 * link or by hand, and asks the backend for the result. Rejects when the backend is unreachable.
 */
export function createPay({
  openUrl,
  subscribeToLinks,
  subscribeToForeground,
}: PayDependencies): Pay {
  return async (order): Promise<PaymentResult> => {
    const subscriptions: Unsubscribe[] = [];
    let linkResult: string | undefined;
    const userReturn = new Promise<void>(resolve => {
      subscriptions.push(
        subscribeToForeground(isForeground => isForeground && resolve()),
        subscribeToLinks(url => {
          if (!url.startsWith(PAYMENT_RETURN_URL)) return;
          if (getQueryValue(url, 'orderId') !== order.id) return;
          linkResult = getQueryValue(url, 'result');
          resolve();
        }),
      );
    });

    try {
      const [opening] = await Promise.allSettled([openUrl(order.paymentUrl)]);
      if (opening.status === 'rejected') return 'failed';
      await userReturn;
      const status = await pollStatus(order, () => linkResult === 'cancelled');
      if (status !== 'pending') return status === 'paid' ? 'paid' : 'failed';
      return linkResult === 'paid' || linkResult === 'failed' ? linkResult : 'cancelled';
    } finally {
      for (const unsubscribe of subscriptions) unsubscribe();
    }
  };
}
