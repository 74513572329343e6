import { sql } from 'kysely';
import { getSurname } from '../../../domain/accounts/personName';
import type { User } from '../../../domain/accounts/user';
import type { Database } from '../../db/database';

/** The tables whose rows belong to a customer record. */
export const customerOwnedTables = ['orders', 'licenses', 'tags', 'vehicles'] as const;

/** Must agree with the expression index on `customer_records`. */
export function getCustomerIdKey(customerId: string): string {
  return customerId.replace(/[ -]/g, '').toUpperCase();
}

/** The records with this key that no account is linked to. */
export function findUnlinkedRecords(db: Database, customerIdKey: string) {
  return db
    .selectFrom('customerRecords')
    .leftJoin('users', 'users.customerRecordId', 'customerRecords.id')
    .selectAll('customerRecords')
    .where(sql`upper(translate(customer_id, ' -', ''))`, '=', customerIdKey)
    .where('users.id', 'is', null)
    .execute();
}

/** Until the transaction ends, blocks the record's payment notices and new rows that refer to it. */
export async function lockCustomerRecord(transaction: Database, recordId: string): Promise<void> {
  await transaction
    .selectFrom('customerRecords')
    .select('id')
    .where('id', '=', recordId)
    .forUpdate()
    .execute();
}

export async function isReferencedBy(
  db: Database,
  tables: readonly ('users' | (typeof customerOwnedTables)[number])[],
  recordId: string,
): Promise<boolean> {
  for (const table of tables) {
    const row = await db
      .selectFrom(table)
      .select('id')
      .where('customerRecordId', '=', recordId)
      .limit(1)
      .executeTakeFirst();
    if (row) return true;
  }
  return false;
}

/** Moves the account and rows of the record `sourceId` to `targetId`, and deletes the source. */
export async function mergeCustomerRecords(db: Database, sourceId: string, targetId: string) {
  for (const table of ['users', ...customerOwnedTables] as const) {
    await db
      .updateTable(table)
      .set({ customerRecordId: targetId })
      .where('customerRecordId', '=', sourceId)
      .execute();
  }
  await db.deleteFrom('customerRecords').where('id', '=', sourceId).execute();
}

/** Gives the record a new Customer ID and the details that linking checks. Returns that ID. */
export async function issueCustomerId(db: Database, recordId: string, user: User) {
  const { customerId } = await db
    .updateTable('customerRecords')
    .set({
      customerId: sql`'PW-' || nextval('issued_customer_numbers')`,
      surname: user.fullName && getSurname(user.fullName),
      dob: user.dob,
      email: user.email,
    })
    .where('id', '=', recordId)
    .returning('customerId')
    .executeTakeFirstOrThrow();
  return customerId;
}
