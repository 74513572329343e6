import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/RefusalError';
import type { OrderRow } from '../store/tables';

export type LockedOrder = OrderRow & { email: string | null };

/** Locks the customer record too, so that two orders for the same license settle in sequence. */
export function lockOrder(transaction: Database, orderId: string): Promise<LockedOrder> {
  return transaction
    .selectFrom('orders')
    .innerJoin('customerRecords', 'customerRecords.id', 'orders.customerRecordId')
    .leftJoin('users', 'users.customerRecordId', 'orders.customerRecordId')
    .selectAll('orders')
    .select('users.email')
    .where('orders.id', '=', orderId)
    .forNoKeyUpdate(['customerRecords', 'orders'])
    .executeTakeFirstOrThrow(createNotFoundError);
}
