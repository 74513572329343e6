import { randomInt, randomUUID } from 'node:crypto';
import { getToday, type DataContext } from '../../backend/context';
import type { Account } from '../../backend/modules/accounts/sessions';
import { parseSigningKey, signCredential } from '../../backend/modules/licenses/credential';
import { insertOrder } from '../../backend/modules/store/queries';
import { defaultSettings } from '../../dev/defaultSettings';
import { addDays } from '../../domain/dates/calendarDate';
import type { License } from '../../domain/licenses/license';
import { toPricedLine } from '../../domain/store/priceOrder';
import { TURKEY_SPECIES, type Product } from '../../domain/store/product';

const signingKey = parseSigningKey(defaultSettings.LICENSE_SIGNING_KEY);
const systemClock = { getCurrentTime: () => new Date() };
const holder = { holderName: 'Test Resident', holderDob: '1985-06-15' };

/** Overrides for `buildProduct` and `insertProduct`. */
export const huntingLicenseProduct: Partial<Product> = {
  code: 'HUNT-RES',
  name: 'Resident Hunting License',
  activity: 'hunt',
};

export const turkeyPermitProduct: Partial<Product> = {
  code: 'TURKEY',
  name: 'Wild Turkey Permit',
  kind: 'permit',
  activity: 'hunt',
  price: 2000,
  requiredLicenseCodes: ['HUNT-RES'],
  species: TURKEY_SPECIES,
  harvestLimit: 2,
};

/** Overrides for `buildLicense` and `insertLicense`. */
export const turkeyPermit: Partial<License> = {
  productName: 'Wild Turkey Permit',
  kind: 'permit',
  activity: 'hunt',
  species: TURKEY_SPECIES,
  harvestLimit: 2,
};

function getDefaultValidity(clock: Pick<DataContext, 'getCurrentTime'>) {
  const today = getToday(clock);
  return { validFrom: addDays(today, -100), validTo: addDays(today, 200) };
}

/** A resident adult fishing license for $26.00, valid from 100 days ago to 200 days from now. */
export function buildProduct(overrides: Partial<Product> = {}): Product {
  const id = randomUUID();
  return {
    id,
    code: `TEST-${id.slice(0, 8)}`,
    name: 'Resident Fishing License',
    description: 'Fish inland waters.',
    kind: 'license',
    activity: 'fish',
    price: 2600,
    residency: 'resident',
    minAge: 16,
    maxAge: null,
    ...getDefaultValidity(systemClock),
    requiredLicenseCodes: [],
    species: null,
    harvestLimit: null,
    vehicleType: null,
    termMonths: null,
    ...overrides,
  };
}

export async function insertProduct(context: DataContext, overrides: Partial<Product> = {}) {
  const product = buildProduct({ ...getDefaultValidity(context), ...overrides });
  await context.db.insertInto('products').values(product).execute();
  return product;
}

/** An active fishing license, signed with the development key. */
export function buildLicense(overrides: Partial<License> = {}): License {
  const productId = randomUUID();
  const license: Omit<License, 'credential'> = {
    id: randomUUID(),
    userId: randomUUID(),
    productId,
    productCode: `TEST-${productId.slice(0, 8)}`,
    productName: 'Resident Fishing License',
    kind: 'license',
    activity: 'fish',
    number: `ME-TEST-${randomInt(1e9, 1e10)}`,
    ...holder,
    ...getDefaultValidity(systemClock),
    species: null,
    harvestLimit: null,
    status: 'active',
    ...overrides,
  };
  return { credential: signCredential(license, signingKey), ...license };
}

/** Returns the id of a paid order for `product`, which has issued nothing yet. */
export async function insertPaidOrder(
  context: DataContext,
  { customerRecordId }: Account,
  product: Product,
  vehicleId: string | null = null,
) {
  const id = randomUUID();
  const createdAt = context.getCurrentTime().toISOString();
  const payment = { status: 'paid', paymentRef: `test-${id}`, total: product.price } as const;
  await insertOrder(context.db, { id, customerRecordId, ...holder, ...payment, createdAt }, [
    toPricedLine({ product, vehicleId }),
  ]);
  return id;
}

async function findOrInsertProduct(context: DataContext, license: License): Promise<Product> {
  const { productId: id, productName: name, kind, activity, validFrom, validTo } = license;
  const product = buildProduct({ id, name, kind, activity, validFrom, validTo });
  return context.db
    .insertInto('products')
    .values({ ...product, isOnSale: false })
    .onConflict(conflict => conflict.column('id').doUpdateSet({ id }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Also inserts its paid order and, unless `productId` names one, a withdrawn product. */
export async function insertLicense(
  context: DataContext,
  account: Account,
  overrides: Partial<License> = {},
): Promise<License> {
  const { userId, customerRecordId } = account;
  const license = buildLicense({ ...getDefaultValidity(context), userId, ...overrides });
  const product = await findOrInsertProduct(context, license);
  const orderId = await insertPaidOrder(context, account, product);
  const { userId: _userId, status, ...columns } = license;
  const revokedAt = status === 'revoked' ? context.getCurrentTime().toISOString() : null;
  await context.db
    .insertInto('licenses')
    .values({ ...columns, customerRecordId, orderId, revokedAt })
    .execute();
  return license;
}
