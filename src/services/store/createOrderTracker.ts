import pLimit from 'p-limit';
import { z } from 'zod';
import { orderRequestSchema, type Order } from '../../../domain/store/order';
import { storeRoutes } from '../../../domain/store/routes';
import type { Unsubscribe } from '../../device/Device';
import { ApiError } from '../api/ApiError';
import { combineSubscriptions } from '../combineSubscriptions';
import type { CoreServices } from '../createCoreServices';
import { startPolling } from './startPolling';

/** `isPlaced` is false until the server has confirmed the order, before which it cannot be paid. */
const openOrderSchema = orderRequestSchema.extend({ isPlaced: z.boolean() });

type OpenOrder = z.infer<typeof openOrderSchema>;

export type OrderTracker = ReturnType<typeof createOrderTracker>;

/**
 * Keeps each order on disk from before it is sent until the server reports its outcome, and polls
 * for that outcome. `applyOrder` receives every reply, and keeps the order open by rejecting.
 */
export function createOrderTracker(
  core: CoreServices,
  applyOrder: (order: Order) => Promise<void>,
) {
  const openOrders = core.persistence.createStore({
    name: 'openOrders',
    scope: 'user',
    durability: 'required',
    schema: z.array(openOrderSchema),
    initialValue: [],
  });
  const runExclusively = pLimit(1);

  /** Replaces any order that was never placed. */
  function saveOpenOrder(openOrder: OpenOrder): Promise<void> {
    return openOrders.update(current => [
      ...current.filter(({ id, isPlaced }) => isPlaced && id !== openOrder.id),
      openOrder,
    ]);
  }

  async function removeOpenOrder(orderId: string): Promise<void> {
    // After a failed write, the next check removes the order.
    await openOrders.update(current => current.filter(({ id }) => id !== orderId)).catch(() => {});
  }

  async function recordOrder(order: Order): Promise<Order> {
    // Concurrent calls would cancel each other's downloads.
    await runExclusively(() => applyOrder(order));
    if (order.status !== 'pending') await removeOpenOrder(order.id);
    return order;
  }

  async function fetchOrder(id: string): Promise<Order> {
    try {
      return await recordOrder(await core.api.call(storeRoutes.getOrder, { params: { id } }));
    } catch (error) {
      const isUnknownOrder = error instanceof ApiError && error.response?.code === 'not_found';
      if (isUnknownOrder) await removeOpenOrder(id);
      throw error;
    }
  }

  function checkOpenOrders() {
    const placedOrders = openOrders.getValue().filter(order => order.isPlaced);
    return Promise.allSettled(placedOrders.map(({ id }) => fetchOrder(id)));
  }

  function start(): Unsubscribe {
    let stopPolling = startPolling(core, checkOpenOrders);
    const unsubscribe = openOrders.state.subscribe(() => {
      stopPolling();
      stopPolling = startPolling(core, checkOpenOrders);
    });
    return combineSubscriptions([unsubscribe, () => stopPolling()]);
  }

  return { openOrders, saveOpenOrder, removeOpenOrder, recordOrder, fetchOrder, start };
}
