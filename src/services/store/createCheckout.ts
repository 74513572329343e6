import { v4 as createUuid } from 'uuid';
import type { Order, OrderRequest, RequestedLine } from '../../../domain/store/order';
import { storeRoutes } from '../../../domain/store/routes';
import { ApiError } from '../api/ApiError';
import type { CoreServices } from '../createCoreServices';
import type { OrderTracker } from './createOrderTracker';

export interface PurchaseOutcome {
  /** Still `pending` when the result is unknown. The order tracker then keeps checking. */
  order: Order;
  wasCancelled: boolean;
}

function getLinesKey(lines: RequestedLine[]): string {
  return lines
    .map(({ productId, vehicleId }) => `${productId}/${vehicleId ?? ''}`)
    .sort()
    .join();
}

export function createCheckout({ api, device, session }: CoreServices, tracker: OrderTracker) {
  const runningPurchases = new Map<string, Promise<PurchaseOutcome>>();

  async function cancelOrder(id: string): Promise<Order> {
    return tracker.recordOrder(await api.call(storeRoutes.cancelOrder, { params: { id } }));
  }

  async function sendOrder({ id, lines }: OrderRequest): Promise<Order> {
    await tracker.saveOpenOrder({ id, lines, isPlaced: false });
    try {
      const order = await api.call(storeRoutes.createOrder, { body: { id, lines } });
      return await tracker.recordOrder(order);
    } catch (error) {
      const isRefusal = error instanceof ApiError && error.failure === 'refused';
      if (isRefusal) await tracker.removeOpenOrder(id);
      throw error;
    }
  }

  /** Continues the open order for the same lines, so that a retry cannot be charged twice. */
  async function placeOrder(lines: RequestedLine[]): Promise<Order> {
    const openOrder = tracker.openOrders
      .getValue()
      .find(candidate => getLinesKey(candidate.lines) === getLinesKey(lines));
    if (openOrder) {
      const { id, isPlaced } = openOrder;
      const order = await (isPlaced ? tracker.fetchOrder(id) : sendOrder(openOrder));
      if (order.status === 'pending' || order.status === 'paid') return order;
    }
    return sendOrder({ id: createUuid(), lines });
  }

  async function payOrder(placedOrder: Order): Promise<PurchaseOutcome> {
    const { id, total, paymentUrl } = placedOrder;
    let order = placedOrder;
    if (paymentUrl === null) return { order, wasCancelled: false };
    const lines = order.lines.map(({ productId, vehicleId }) => ({ productId, vehicleId }));
    await tracker.saveOpenOrder({ id, lines, isPlaced: true });

    async function fetchStatus() {
      order = await tracker.fetchOrder(id);
      return order.status;
    }

    try {
      const result = await device.pay({ id, total, paymentUrl, fetchStatus });
      if (order.status === 'pending') {
        order = await (result === 'paid' ? tracker.fetchOrder(id) : cancelOrder(id));
      }
      return { order, wasCancelled: result === 'cancelled' };
    } catch (error) {
      // The money may have been taken, so an unanswered call must not read as a failed payment.
      if (error instanceof ApiError) return { order, wasCancelled: false };
      throw error;
    }
  }

  return {
    cancelOrder,

    resumePayment: (orderId: string) => tracker.fetchOrder(orderId).then(payOrder),

    /** Rejects only before any payment could begin. A repeated tap joins the running purchase. */
    purchaseLines(lines: RequestedLine[]): Promise<PurchaseOutcome> {
      const key = `${session.state.getState().user?.id}:${getLinesKey(lines)}`;
      const purchase =
        runningPurchases.get(key) ??
        placeOrder(lines)
          .then(payOrder)
          .finally(() => runningPurchases.delete(key));
      runningPurchases.set(key, purchase);
      return purchase;
    },
  };
}
