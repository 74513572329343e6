import type { KeyObject } from 'node:crypto';
import { sql } from 'kysely';
import { toUnissuedLine, type OrderLine } from '../../../domain/store/order';
import { findHeldLicense } from '../../../domain/store/purchaseRules';
import { getToday, type ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { parseSigningKey } from '../licenses/credential';
import { issueLicense } from '../licenses/issueLicense';
import { selectHeldLicenses } from '../licenses/queries';
import type { OrderRow } from '../store/tables';
import { issueDecal } from '../vehicles/issueDecal';

export interface IssuingContext extends ServerContext {
  signingKey: KeyObject;
}

export function createIssuingContext(context: ServerContext): IssuingContext {
  return { ...context, signingKey: parseSigningKey(context.settings.LICENSE_SIGNING_KEY) };
}

/**
 * In the same round trip, reads each line's product, the number that its license or decal will
 * carry, and the customer's licenses.
 */
function markOrderPaid(db: Database, { id, paymentRef, customerRecordId }: OrderRow) {
  return db
    .with('paidOrder', query =>
      query.updateTable('orders').set({ status: 'paid', paymentRef }).where('id', '=', id),
    )
    .selectFrom('orderLines as line')
    .innerJoin('products', 'products.id', 'line.productId')
    .selectAll('products')
    .select(['line.lineIndex', 'line.productName', 'line.price as paidPrice', 'line.vehicleId'])
    .select(sql<number>`nextval('document_numbers')`.as('sequenceNumber'))
    .select(selectHeldLicenses(customerRecordId))
    .where('line.orderId', '=', id)
    .orderBy('line.lineIndex')
    .execute();
}

type PaidLine = Awaited<ReturnType<typeof markOrderPaid>>[number];

/** Null when the customer already holds what the line would issue. */
async function issueLine(context: IssuingContext, order: OrderRow, paidLine: PaidLine) {
  const { vehicleId, sequenceNumber, heldLicenses, ...product } = paidLine;
  if (product.kind === 'registration') {
    return issueDecal(context, { order, product, vehicleId, sequenceNumber });
  }
  if (findHeldLicense(product, { heldLicenses, today: getToday(context) })) return null;
  const { db, signingKey } = context;
  return issueLicense(db, { order, product, sequenceNumber, signingKey });
}

async function markRefundDue(db: Database, orderId: string, lineIndex: number): Promise<void> {
  await db
    .updateTable('orderLines')
    .set({ refundStatus: 'due' })
    .where('orderId', '=', orderId)
    .where('lineIndex', '=', lineIndex)
    .execute();
}

/** Marks `order` as paid under its `paymentRef`, and issues its lines. Call in a transaction. */
export async function fulfillOrder(context: IssuingContext, order: OrderRow): Promise<OrderLine[]> {
  const lines: OrderLine[] = [];
  for (const paidLine of await markOrderPaid(context.db, order)) {
    const { id: productId, productName, paidPrice: price, vehicleId, lineIndex } = paidLine;
    const line = toUnissuedLine({ productId, productName, price, vehicleId });
    const issued = await issueLine(context, order, paidLine);
    if (!issued) await markRefundDue(context.db, order.id, lineIndex);
    lines.push(issued ? { ...line, ...issued } : { ...line, refundStatus: 'due' });
  }
  return lines;
}
