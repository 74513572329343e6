import type { Generated } from 'kysely';
import type { Timestamp } from '../../../domain/dates/timestamp';
import type { License } from '../../../domain/licenses/license';
import type { Order, PricedLine, RefundStatus } from '../../../domain/store/order';
import type { Product } from '../../../domain/store/product';

/** The holder is copied from the profile that passed the eligibility check. */
export type OrderRow = Pick<Order, 'id' | 'total' | 'status' | 'paymentRef' | 'createdAt'> &
  Pick<License, 'holderName' | 'holderDob'> & { customerRecordId: string };

export interface StoreTables {
  /** A withdrawn product stays, with `isOnSale` false, because licenses refer to it. */
  products: Product & { isOnSale: Generated<boolean> };
  orders: OrderRow;
  orderLines: PricedLine & {
    orderId: string;
    lineIndex: number;
    refundStatus: RefundStatus | null;
  };
  /** Further payments of the full total, for an order that was already settled. */
  duplicatePayments: {
    orderId: string;
    paymentRef: string;
    refundStatus: RefundStatus;
    receivedAt: Timestamp;
  };
  /** Every Ed25519 key that a server has signed with, as the `x` of its JWK. */
  licenseKeys: { publicKey: string };
  licenses: Omit<License, 'id' | 'userId' | 'status'> & {
    id: Generated<string>;
    customerRecordId: string;
    orderId: string;
    revokedAt: Timestamp | null;
  };
}
