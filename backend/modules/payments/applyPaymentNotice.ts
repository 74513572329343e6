import type { PaymentNotice } from '../../../domain/store/paymentNotice';
import type { ServerContext } from '../../context';
import { RefusalError } from '../../http/RefusalError';
import { failPendingOrder } from '../store/queries';
import { applyRefund } from './applyRefund';
import { fulfillOrder, type IssuingContext } from './fulfillOrder';
import { lockOrder, type LockedOrder } from './lockOrder';
import { mailDuplicatePayment, mailReceipt } from './paymentMail';

export async function settleOrder(context: IssuingContext, order: LockedOrder): Promise<void> {
  const lines = await fulfillOrder(context, order);
  await mailReceipt(context, { ...order, lines });
}

async function recordDuplicatePayment(
  context: ServerContext,
  order: LockedOrder,
  paymentRef: string,
): Promise<void> {
  const receivedAt = context.getCurrentTime().toISOString();
  const insertedRow = await context.db
    .insertInto('duplicatePayments')
    .values({ orderId: order.id, paymentRef, refundStatus: 'due', receivedAt })
    .onConflict(conflict => conflict.doNothing())
    .returning('orderId')
    .executeTakeFirst();
  if (insertedRow) await mailDuplicatePayment(context, order);
}

async function applyPayment(
  context: IssuingContext,
  order: LockedOrder,
  { amount, paymentRef }: PaymentNotice,
): Promise<void> {
  if (amount !== order.total) throw new RefusalError({ code: 'payment_amount_mismatch' });
  // A failed order still issues, because the money was taken.
  if (order.status === 'pending' || order.status === 'failed') {
    await settleOrder(context, { ...order, paymentRef });
  } else if (paymentRef !== order.paymentRef) {
    await recordDuplicatePayment(context, order, paymentRef);
  }
}

/** Applies a verified notice in one transaction. Notices may repeat or arrive out of order. */
export function applyPaymentNotice(context: IssuingContext, notice: PaymentNotice): Promise<void> {
  return context.db.transaction().execute(async db => {
    const order = await lockOrder(db, notice.orderId);
    switch (notice.result) {
      case 'paid':
        return applyPayment({ ...context, db }, order, notice);
      case 'refunded':
        return applyRefund({ ...context, db }, order, notice);
      case 'failed':
        return failPendingOrder(db, order);
    }
  });
}
