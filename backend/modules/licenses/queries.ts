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

export function listHeldLicenses(db: Database, customerRecordId: string): Promise<HeldLicense[]> {
  return db
    .selectFrom('licenses')
    .select(['productId', 'productCode', 'kind', 'activity', 'validFrom', 'validTo'])
    .where('customerRecordId', '=', customerRecordId)
    .where('revokedAt', 'is', null)
    .execute();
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
