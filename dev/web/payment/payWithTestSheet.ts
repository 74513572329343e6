import { create } from 'zustand';
import type { Pay, PayableOrder, PaymentResult } from '../../../src/device/Pay';

export interface PaymentRequest {
  order: PayableOrder;
  finish(result: PaymentResult): void;
}

export const usePaymentRequest = create<{ request: PaymentRequest | null }>(() => ({
  request: null,
}));

/** The preview's `pay`: shows `TestPaymentSheet`, and resolves when that closes. */
export const payWithTestSheet: Pay = order =>
  new Promise(resolve => {
    function finish(result: PaymentResult): void {
      usePaymentRequest.setState({ request: null });
      resolve(result);
    }
    usePaymentRequest.setState({ request: { order, finish } });
  });
