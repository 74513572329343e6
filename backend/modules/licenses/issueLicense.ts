import type { KeyObject } from 'node:crypto';
import { getYear } from '../../../domain/dates/calendarDate';
import type { Product } from '../../../domain/store/product';
import { toHeldLicense } from '../../../domain/store/purchaseRules';
import { region } from '../../../region/region';
import type { Database } from '../../db/database';
import type { OrderRow } from '../store/tables';
import { signCredential } from './credential';

interface LicenseIssue {
  order: OrderRow;
  product: Product;
  sequenceNumber: number;
  signingKey: KeyObject;
}

export async function issueLicense(
  db: Database,
  { order, product, sequenceNumber, signingKey }: LicenseIssue,
) {
  const license = {
    ...toHeldLicense(product),
    number: `${region.postalCode}-${getYear(product.validTo)}-${sequenceNumber}`,
    productName: product.name,
    species: product.species,
    harvestLimit: product.harvestLimit,
    orderId: order.id,
    customerRecordId: order.customerRecordId,
    holderName: order.holderName,
    holderDob: order.holderDob,
  };
  await db
    .insertInto('licenses')
    .values({ ...license, credential: signCredential(license, signingKey) })
    .execute();
  return { number: license.number, validTo: license.validTo };
}
