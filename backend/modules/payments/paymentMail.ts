import { formatDate, formatDateTime } from '../../../domain/format/formatDate';
import { formatMoney } from '../../../domain/format/formatNumber';
import { formatOrderNumber, isRefundDue, type OrderLine } from '../../../domain/store/order';
import { region } from '../../../region/region';
import type { ServerContext } from '../../context';
import { enqueueMail } from '../../mail/enqueueMail';
import type { Settings } from '../../settings';
import type { OrderWithLines } from '../store/queries';
import type { LockedOrder } from './lockOrder';

function formatLine({ productName, price, number, validTo, refundStatus }: OrderLine): string {
  const heading = `${productName}: ${formatMoney(price)}`;
  if (number && validTo) return `${heading}\nNo. ${number}, valid through ${formatDate(validTo)}`;
  const refund = refundStatus === 'refunded' ? 'It has been refunded.' : 'A refund is due to you.';
  return `${heading}\nNot issued, because you already hold it or it no longer applies. ${refund}`;
}

function formatContact({ AGENCY_NAME, AGENCY_PHONE, AGENCY_EMAIL }: Settings): string {
  return `${AGENCY_NAME}\n${AGENCY_PHONE}, ${AGENCY_EMAIL}`;
}

export function formatReceipt(settings: Settings, order: OrderWithLines): string {
  const orderTime = formatDateTime(order.createdAt, region.timeZone);
  const reference = order.paymentRef ? `\nPayment reference: ${order.paymentRef}` : '';
  return [
    `Receipt for order ${formatOrderNumber(order.id)}\n${order.holderName}\n${orderTime}`,
    ...order.lines.map(formatLine),
    `Total paid: ${formatMoney(order.total)}${reference}`,
    formatContact(settings),
  ].join('\n\n');
}

async function mailBuyer(context: ServerContext, order: LockedOrder, topic: string, text: string) {
  // The address is gone once the account has been deleted.
  if (!order.email) return;
  const subject = `${topic} for order ${formatOrderNumber(order.id)}`;
  await enqueueMail(context.db, { to: order.email, subject, text });
}

export function mailReceipt(context: ServerContext, order: LockedOrder & OrderWithLines) {
  const topic = isRefundDue(order) ? 'A refund is due' : 'Your receipt';
  return mailBuyer(context, order, topic, formatReceipt(context.settings, order));
}

export function mailDuplicatePayment(context: ServerContext, order: LockedOrder) {
  const text = `This order was paid twice. A refund of ${formatMoney(order.total)} is due to you.`;
  const contact = formatContact(context.settings);
  return mailBuyer(context, order, 'A refund is due', `${text}\n\n${contact}`);
}

export function mailRefund(context: ServerContext, order: LockedOrder) {
  const text =
    `${formatMoney(order.total)} has been refunded. ` +
    'The licenses, permits and decals of this order are no longer valid.';
  return mailBuyer(context, order, 'Your refund', `${text}\n\n${formatContact(context.settings)}`);
}
