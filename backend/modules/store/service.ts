import {
  sumPrices,
  toUnissuedLine,
  type Order,
  type OrderRequest,
} from '../../../domain/store/order';
import { priceOrder } from '../../../domain/store/priceOrder';
import { type DataContext, type ServerContext } from '../../context';
import { writeOnce } from '../../db/writeOnce';
import { createNotFoundError, RefusalError } from '../../http/RefusalError';
import type { Account } from '../accounts/sessions';
import { settleOrder } from '../payments/applyPaymentNotice';
import type { IssuingContext } from '../payments/fulfillOrder';
import { lockOrder } from '../payments/lockOrder';
import { buildPaymentUrl } from '../payments/paymentLink';
import { formatReceipt } from '../payments/paymentMail';
import { loadOrderContext } from './loadOrderContext';
import {
  failPendingOrder,
  getPendingCutoff,
  insertOrder,
  listOrdersWithLines,
  type OrderWithLines,
} from './queries';
import type { OrderRow } from './tables';

function toOrder(context: ServerContext, { userId }: Account, order: OrderWithLines): Order {
  const hasTimedOut = order.status === 'pending' && order.createdAt < getPendingCutoff(context);
  const status = hasTimedOut ? 'failed' : order.status;
  return {
    ...order,
    userId,
    status,
    paymentUrl: status === 'pending' ? buildPaymentUrl(context.settings, order) : null,
    receipt: status === 'paid' ? formatReceipt(context.settings, order) : null,
  };
}

export async function listOrders(context: ServerContext, account: Account): Promise<Order[]> {
  const orders = await listOrdersWithLines(context.db, account.customerRecordId);
  return orders.map(order => toOrder(context, account, order));
}

export async function getOrder(context: ServerContext, account: Account, orderId: string) {
  const [order] = await listOrdersWithLines(context.db, account.customerRecordId, orderId);
  if (!order) throw createNotFoundError();
  return toOrder(context, account, order);
}

export async function cancelOrder(context: ServerContext, account: Account, orderId: string) {
  await failPendingOrder(context.db, { id: orderId, customerRecordId: account.customerRecordId });
  return getOrder(context, account, orderId);
}

async function insertPendingOrder(
  context: DataContext,
  account: Account,
  request: OrderRequest,
): Promise<OrderWithLines> {
  const orderContext = await loadOrderContext(context, account, request.lines);
  const pricing = priceOrder(request.lines, orderContext);
  if ('violation' in pricing) throw new RefusalError(pricing.violation);

  const order: OrderRow = {
    id: request.id,
    customerRecordId: account.customerRecordId,
    holderName: orderContext.buyer.fullName,
    holderDob: orderContext.buyer.dob,
    total: sumPrices(pricing.lines),
    status: 'pending',
    paymentRef: null,
    createdAt: context.getCurrentTime().toISOString(),
  };
  await insertOrder(context.db, order, pricing.lines);
  return { ...order, lines: pricing.lines.map(toUnissuedLine) };
}

/** An order with a total of zero needs no payment, and is issued at once. */
export async function createOrder(context: IssuingContext, account: Account, body: OrderRequest) {
  let pendingOrder: OrderWithLines | undefined;
  const write = { operation: 'createOrder', userId: account.userId, body };
  await writeOnce(context.db, write, async db => {
    const order = await insertPendingOrder({ ...context, db }, account, body);
    if (order.total > 0) pendingOrder = order;
    else await settleOrder({ ...context, db }, await lockOrder(db, order.id));
  });
  return pendingOrder
    ? toOrder(context, account, pendingOrder)
    : getOrder(context, account, body.id);
}
