export type PaymentResult = 'paid' | 'failed' | 'cancelled';

export interface PayableOrder {
  id: string;
  /** Cents. */
  total: number;
  /** The agency's payment page, carrying the signed order id and amount. */
  paymentUrl: string;
  /** Asks the backend for the order's current status. Rejects when it is unreachable. */
  fetchStatus(): Promise<'pending' | 'paid' | 'failed' | 'refunded'>;
}

/** The result only steers the screens: the backend alone marks an order as paid. */
export type Pay = (order: PayableOrder) => Promise<PaymentResult>;
