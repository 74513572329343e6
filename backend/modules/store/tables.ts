import type { Generated } from 'kysely';
import type { Timestamp } from '../../../domain/dates/timestamp';
import type { License } from '../../../domain/licenses/license';
import type { Product } from '../../../domain/store/product';

export interface StoreTables {
  /** A withdrawn product stays, with `isOnSale` false, because licenses refer to it. */
  products: Product & { isOnSale: Generated<boolean> };
  orders: {
    id: string;
    customerRecordId: string;
    total: number;
    status: 'pending' | 'paid' | 'failed' | 'refunded';
    paymentRef: string | null;
    createdAt: Timestamp;
  };
  licenses: Omit<License, 'id' | 'userId' | 'status'> & {
    id: Generated<string>;
    customerRecordId: string;
    orderId: string;
    revokedAt: Timestamp | null;
  };
}
