import { sumPrices } from '../../../domain/store/order';
import type { PaymentNotice } from '../../../domain/store/paymentNotice';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { RefusalError } from '../../http/RefusalError';
import type { LockedOrder } from './lockOrder';
import { mailRefund } from './paymentMail';

/** Returns whether `paymentRef` names a duplicate payment of the order. */
async function refundDuplicatePayment(db: Database, orderId: string, paymentRef: string) {
  const { numUpdatedRows } = await db
    .updateTable('duplicatePayments')
    .set({ refundStatus: 'refunded' })
    .where('orderId', '=', orderId)
    .where('paymentRef', '=', paymentRef)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

function refundUnissuedLines(db: Database, orderId: string) {
  return db
    .updateTable('orderLines')
    .set({ refundStatus: 'refunded' })
    .where('orderId', '=', orderId)
    .where('refundStatus', 'is not', null)
    .returning('price')
    .execute();
}

async function refundOrder(context: ServerContext, order: LockedOrder, paymentRef: string) {
  const { db } = context;
  await db
    .updateTable('orders')
    .set({ status: 'refunded', paymentRef: order.paymentRef ?? paymentRef })
    .where('id', '=', order.id)
    .execute();
  await refundUnissuedLines(db, order.id);
  for (const table of ['licenses', 'decals'] as const) {
    await db
      .updateTable(table)
      .set({ revokedAt: context.getCurrentTime().toISOString() })
      .where('orderId', '=', order.id)
      .where('revokedAt', 'is', null)
      .execute();
  }
  await mailRefund(context, order);
}

/**
 * A refund of the total revokes what the order issued, and is final. A refund of a duplicate
 * payment, or of exactly the lines that issued nothing, revokes nothing. Call in a transaction.
 */
export async function applyRefund(
  context: ServerContext,
  order: LockedOrder,
  { amount, paymentRef }: PaymentNotice,
): Promise<void> {
  if (amount === order.total) {
    const isDuplicate = await refundDuplicatePayment(context.db, order.id, paymentRef);
    if (!isDuplicate && order.status !== 'refunded') await refundOrder(context, order, paymentRef);
    return;
  }
  const unissuedLines = await refundUnissuedLines(context.db, order.id);
  if (unissuedLines.length === 0 || amount !== sumPrices(unissuedLines)) {
    throw new RefusalError({ code: 'payment_amount_mismatch' });
  }
}
