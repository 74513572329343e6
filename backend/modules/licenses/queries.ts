import { sql } from 'kysely';
import type { HeldLicense } from '../../../domain/store/purchaseRules';
import type { Database } from '../../db/database';
import type { PublicJwk } from './credential';

export function listLicenseRows(db: Database, customerRecordId: string) {
  return db
    .selectFrom('licenses')
    .selectAll()
    .where('customerRecordId', '=', customerRecordId)
    .orderBy('validTo', 'desc')
    .orderBy('number')
    .execute();
}

/** The customer's unrevoked licenses as one JSON column, which saves a purchase a round trip. */
export function selectHeldLicenses(customerRecordId: string) {
  return sql<HeldLicense[]>`(
    select coalesce(json_agg(json_build_object(
      'productId', product_id, 'productCode', product_code, 'kind', kind, 'activity', activity,
      'validFrom', valid_from, 'validTo', valid_to
    )), '[]')
    from licenses
    where customer_record_id = ${customerRecordId} and revoked_at is null
  )`.as('heldLicenses');
}

export function findLicenseRow(db: Database, number: string) {
  return db.selectFrom('licenses').selectAll().where('number', '=', number).executeTakeFirst();
}

export async function insertPublicKey(db: Database, publicKey: string): Promise<void> {
  await db
    .insertInto('licenseKeys')
    .values({ publicKey })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function listPublicKeys(db: Database): Promise<PublicJwk[]> {
  const rows = await db.selectFrom('licenseKeys').select('publicKey').execute();
  return rows.map(({ publicKey }) => ({ kty: 'OKP', crv: 'Ed25519', x: publicKey }));
}
