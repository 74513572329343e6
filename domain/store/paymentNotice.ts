import { z } from 'zod';

/** The payment page sends the user here, with `orderId` and `result` in the query. */
export const PAYMENT_RETURN_URL = 'pinewater://payment';

export const paymentNoticeSchema = z.object({
  orderId: z.uuid(),
  paymentRef: z.string().min(1).max(200),
  /** Cents. */
  amount: z.int32().min(0),
  result: z.enum(['paid', 'failed', 'refunded']),
});

export type PaymentNotice = z.infer<typeof paymentNoticeSchema>;
