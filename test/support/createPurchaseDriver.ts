import { randomUUID } from 'node:crypto';
import { signNotice } from '../../dev/cashier/signNotice';
import type { Order, RequestedLine } from '../../domain/store/order';
import type { PaymentNotice } from '../../domain/store/paymentNotice';
import type { TestBackend } from './startTestBackend';

/** Plays one buyer and the agency's payment page against the API. */
export function createPurchaseDriver(backend: TestBackend, { token }: { token: string }) {
  const getBody = async (path: string) =>
    (await backend.sendRequest(`GET ${path}`, { token })).body;

  function sendOrder(lines: RequestedLine[], id = randomUUID()) {
    return backend.sendRequest('POST /orders', { token, body: { id, lines } });
  }

  async function placeOrder(...lines: RequestedLine[]): Promise<Order> {
    const { status, body } = await sendOrder(lines);
    if (status !== 200) throw new Error(`POST /orders answered ${status}: ${body.message}`);
    return body;
  }

  /** By default, a signed `paid` notice for the order's total. */
  function sendNotice({ id, total }: Order, overrides: Partial<PaymentNotice> = {}) {
    const notice = { orderId: id, paymentRef: `ref-${id}`, amount: total, result: 'paid' } as const;
    const secret = backend.context.settings.PAYMENT_NOTICE_SECRET;
    const request = signNotice(secret, { ...notice, ...overrides });
    return backend.sendRequest('POST /payments/notice', request);
  }

  return {
    sendOrder,
    placeOrder,
    sendNotice,
    async purchaseLines(...lines: RequestedLine[]) {
      const order = await placeOrder(...lines);
      await sendNotice(order);
      return order;
    },
    cancelOrder: ({ id }: Order) => backend.sendRequest(`POST /orders/${id}/cancel`, { token }),
    getOrder: ({ id }: Order) => getBody(`/orders/${id}`),
    listOrders: () => getBody('/orders'),
    listLicenses: () => getBody('/licenses'),
    listVehicles: () => getBody('/vehicles'),
  };
}
