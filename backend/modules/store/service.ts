import {
  sumPrices,
  toUnissuedLine,
  type Order,
  type OrderRequest,
} from '../../../domain/store/order';
import { priceOrder } from '../../../domain/store/priceOrder';
import { getToday, type DataContext, type ServerContext } from '../../context';
import { writeOnce } from '../../db/writeOnce';
import { createNotFoundError, RefusalError } from '../../http/RefusalError';
import type { Account } from '../accounts/sessions';
import { listHeldLicenses } from '../licenses/queries';
import { settleOrder } from '../payments/applyPaymentNotice';
import type { IssuingContext } from '../payments/fulfillOrder';
import { lockOrder } from '../payments/lockOrder';
import { buildPaymentUrl } from '../payments/paymentLink';
import { formatReceipt } from '../payments/paymentMail';
import { listVehicleRows } from '../vehicles/queries';
import { listProducts } from './products';
import {
  failPendingOrder,
  findBuyer,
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

/** Only a permit needs the whole catalog, to name the license that it lacks. */
async function loadCatalog(context: DataContext, { lines }: OrderRequest) {
  const productIds = lines.map(line => line.productId);
  const products = await listProducts(context, productIds);
  return products.some(({ kind }) => kind === 'permit') ? listProducts(context) : products;
}

async function insertPendingOrder(
  context: DataContext,
  { userId, customerRecordId }: Account,
  request: OrderRequest,
): Promise<OrderWithLines> {
  const { db } = context;
  const buyer = await findBuyer(db, userId);
  if (!buyer) throw new RefusalError({ code: 'store_profile_required' });

  const hasVehicle = request.lines.some(line => line.vehicleId);
  const pricing = priceOrder(request.lines, {
    buyer,
    today: getToday(context),
    catalog: await loadCatalog(context, request),
    heldLicenses: await listHeldLicenses(db, customerRecordId),
    vehicles: hasVehicle ? await listVehicleRows(context, customerRecordId) : [],
  });
  if ('violation' in pricing) throw new RefusalError(pricing.violation);

  const order: OrderRow = {
    id: request.id,
    customerRecordId,
    holderName: buyer.fullName,
    holderDob: buyer.dob,
    total: sumPrices(pricing.lines),
    status: 'pending',
    paymentRef: null,
    createdAt: context.getCurrentTime().toISOString(),
  };
  await insertOrder(db, order, pricing.lines);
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
