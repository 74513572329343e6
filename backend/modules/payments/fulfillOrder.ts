import type { KeyObject } from 'node:crypto';
import { sql } from 'kysely';
import { toUnissuedLine, type OrderLine } from '../../../domain/store/order';
import { findHeldLicense } from '../../../domain/store/purchaseRules';
import { getToday, type ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { parseSigningKey } from '../licenses/credential';
import { issueLicense } from '../licenses/issueLicense';
import { listHeldLicenses } from '../licenses/queries';
import type { OrderRow } from '../store/tables';
import { issueDecal } from '../vehicles/issueDecal';

export interface IssuingContext extends ServerContext {
  signingKey: KeyObject;
}

export function createIssuingContext(context: ServerContext): IssuingContext {
  return { ...context, signingKey: parseSigningKey(context.settings.LICENSE_SIGNING_KEY) };
}

/** Each line with its product, and the number that its license or decal will carry. */
async function listLinesToIssue(db: Database, orderId: string) {
  const rows = await db
    .selectFrom('orderLines as line')
    .innerJoin('products', 'products.id', 'line.productId')
    .selectAll('products')
    .select(['line.lineIndex', 'line.productName', 'line.price as paidPrice', 'line.vehicleId'])
    .select(sql<number>`nextval('document_numbers')`.as('sequenceNumber'))
    .where('line.orderId', '=', orderId)
    .orderBy('line.lineIndex')
    .execute();
  return rows.map(
    ({ lineIndex, productName, paidPrice, vehicleId, sequenceNumber, ...product }) => ({
      line: toUnissuedLine({ productId: product.id, productName, price: paidPrice, vehicleId }),
      lineIndex,
      product,
      sequenceNumber,
    }),
  );
}

type LineToIssue = Awaited<ReturnType<typeof listLinesToIssue>>[number];

/** Null when the customer already holds what the line would issue. */
async function issueLine(
  context: IssuingContext,
  order: OrderRow,
  { line: { vehicleId }, product, sequenceNumber }: LineToIssue,
) {
  if (product.kind === 'registration') {
    return issueDecal(context, { order, product, vehicleId, sequenceNumber });
  }
  const { db, signingKey } = context;
  const heldLicenses = await listHeldLicenses(db, order.customerRecordId);
  if (findHeldLicense(product, { heldLicenses, today: getToday(context) })) return null;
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
  const { db } = context;
  await db
    .updateTable('orders')
    .set({ status: 'paid', paymentRef: order.paymentRef })
    .where('id', '=', order.id)
    .execute();

  const lines: OrderLine[] = [];
  for (const lineToIssue of await listLinesToIssue(db, order.id)) {
    const issued = await issueLine(context, order, lineToIssue);
    if (!issued) await markRefundDue(db, order.id, lineToIssue.lineIndex);
    lines.push({ ...lineToIssue.line, ...issued, refundStatus: issued ? null : 'due' });
  }
  return lines;
}
