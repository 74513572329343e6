import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { timestampSchema } from '../dates/timestamp';

const MAX_ORDER_LINE_COUNT = 20;

/** The server sets prices, totals and status, so it ignores any that a request carries. */
export const orderRequestSchema = z.object({
  id: z.uuid().toLowerCase(),
  lines: z
    .array(
      z.object({
        productId: z.string().min(1).max(200),
        /** Registrations only. */
        vehicleId: z.uuid().toLowerCase().nullish(),
      }),
    )
    .min(1, 'store_order_empty')
    .max(MAX_ORDER_LINE_COUNT, 'store_order_too_large'),
});

export type OrderRequest = z.infer<typeof orderRequestSchema>;

export type RequestedLine = OrderRequest['lines'][number];

const pricedLineSchema = z.object({
  productId: z.string(),
  productName: z.string(),
  /** Cents. */
  price: z.int(),
  vehicleId: z.string().nullable(),
});

export type PricedLine = z.infer<typeof pricedLineSchema>;

const refundStatusSchema = z.enum(['due', 'refunded']);

export type RefundStatus = z.infer<typeof refundStatusSchema>;

const orderLineSchema = pricedLineSchema.extend({
  /** Of the license or decal that this line issued. */
  number: z.string().nullable(),
  validTo: calendarDateSchema.nullable(),
  /** Set when the line was paid for but issued nothing, because the customer already held it. */
  refundStatus: refundStatusSchema.nullable(),
});

export type OrderLine = z.infer<typeof orderLineSchema>;

/** An order's status only ever moves forward through this list. */
const orderStatuses = ['pending', 'failed', 'paid', 'refunded'] as const;

export const orderSchema = z.object({
  id: z.string(),
  userId: z.string(),
  lines: z.array(orderLineSchema),
  /** Cents. */
  total: z.int(),
  status: z.enum(orderStatuses),
  paymentRef: z.string().nullable(),
  createdAt: timestampSchema,
  /** The agency's payment page, while the order is pending. */
  paymentUrl: z.string().nullable(),
  /** The text of the emailed receipt, while the order is paid. */
  receipt: z.string().nullable(),
});

export type Order = z.infer<typeof orderSchema>;

export function sumPrices(items: readonly { price: number }[]): number {
  return items.reduce((total, { price }) => total + price, 0);
}

export function toUnissuedLine(line: PricedLine): OrderLine {
  return { ...line, number: null, validTo: null, refundStatus: null };
}

/** The first group of the id, which is short enough to read over the phone. */
export function formatOrderNumber(orderId: string): string {
  return orderId.slice(0, 8).toUpperCase();
}

export function isRefundDue({ lines }: Pick<Order, 'lines'>): boolean {
  return lines.some(line => line.refundStatus === 'due');
}

export function hasLaterStatus(order: Order, otherOrder: Order): boolean {
  return orderStatuses.indexOf(order.status) > orderStatuses.indexOf(otherOrder.status);
}
