import type { Timestamp } from '../../../domain/dates/timestamp';
import type { OrderLine, PricedLine } from '../../../domain/store/order';
import type { DataContext } from '../../context';
import type { Database } from '../../db/database';
import type { OrderRow } from './tables';

const PAYMENT_TIMEOUT_MS = 86_400_000;
const MAX_LISTED_ORDER_COUNT = 1000;

export type OrderWithLines = OrderRow & { lines: OrderLine[] };

/** An order that is still pending and was created before this instant reads as failed. */
export function getPendingCutoff(context: DataContext): Timestamp {
  return new Date(context.getCurrentTime().getTime() - PAYMENT_TIMEOUT_MS).toISOString();
}

export async function insertOrder(db: Database, order: OrderRow, lines: PricedLine[]) {
  await db
    .with('insertedOrder', query => query.insertInto('orders').values(order))
    .insertInto('orderLines')
    .values(lines.map((line, lineIndex) => ({ ...line, orderId: order.id, lineIndex })))
    .execute();
}

export async function failPendingOrder(
  db: Database,
  { id, customerRecordId }: Pick<OrderRow, 'id' | 'customerRecordId'>,
): Promise<void> {
  await db
    .updateTable('orders')
    .set({ status: 'failed' })
    .where('id', '=', id)
    .where('customerRecordId', '=', customerRecordId)
    .where('status', '=', 'pending')
    .execute();
}

function listOrderLines(db: Database, orderIds: string[]) {
  return db
    .selectFrom('orderLines as line')
    .leftJoin('licenses', join =>
      join
        .onRef('licenses.orderId', '=', 'line.orderId')
        .onRef('licenses.productId', '=', 'line.productId'),
    )
    .leftJoin('decals', join =>
      join
        .onRef('decals.orderId', '=', 'line.orderId')
        .onRef('decals.vehicleId', '=', 'line.vehicleId'),
    )
    .selectAll('line')
    .select(({ fn }) => [
      fn.coalesce('licenses.number', 'decals.number').as('number'),
      fn.coalesce('licenses.validTo', 'decals.validTo').as('validTo'),
    ])
    .where('line.orderId', 'in', orderIds)
    .orderBy('line.lineIndex')
    .execute();
}

/** The customer's orders, newest first, or only the one with `orderId`. */
export async function listOrdersWithLines(
  db: Database,
  customerRecordId: string,
  orderId?: string,
): Promise<OrderWithLines[]> {
  const query = db
    .selectFrom('orders')
    .selectAll()
    .where('customerRecordId', '=', customerRecordId)
    .orderBy('createdAt', 'desc')
    .limit(MAX_LISTED_ORDER_COUNT);
  const orders = await (orderId ? query.where('id', '=', orderId) : query).execute();
  if (orders.length === 0) return [];

  const orderIds = orders.map(order => order.id);
  const lines = await listOrderLines(db, orderIds);
  return orders.map(order => ({
    ...order,
    lines: lines.filter(line => line.orderId === order.id),
  }));
}
