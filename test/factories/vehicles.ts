import { randomInt, randomUUID } from 'node:crypto';
import type { DataContext } from '../../backend/context';
import type { Account } from '../../backend/modules/accounts/sessions';
import { addDays } from '../../domain/dates/calendarDate';
import type { Product } from '../../domain/store/product';
import type { Vehicle, VehicleDetails } from '../../domain/vehicles/vehicle';
import { buildProduct, insertPaidOrder } from './store';

/** Overrides for `buildProduct` and `insertProduct`. */
export const boatRegistrationProduct: Partial<Product> = {
  name: 'Boat Registration',
  kind: 'registration',
  activity: 'boat',
  price: 4500,
  residency: 'any',
  vehicleType: 'boat',
  termMonths: 12,
};

/** A 16-foot motorboat. */
export function buildVehicleDetails(overrides: Partial<VehicleDetails> = {}): VehicleDetails {
  return {
    type: 'boat',
    make: 'Lund',
    model: 'Fury',
    year: 2019,
    serial: `TST${randomInt(1e8, 1e9)}`,
    lengthFt: 16,
    propulsion: 'motor',
    ...overrides,
  };
}

/** A draft, or with `expires` a registered vehicle with its decal and paid order. */
export async function insertVehicle(
  context: DataContext,
  account: Account,
  { expires = null, ...overrides }: Partial<VehicleDetails & Pick<Vehicle, 'expires'>> = {},
) {
  const { db } = context;
  const vehicle = { id: randomUUID(), ...buildVehicleDetails(overrides) };
  const createdAt = context.getCurrentTime().toISOString();
  await db
    .insertInto('vehicles')
    .values({ ...vehicle, customerRecordId: account.customerRecordId, createdAt })
    .execute();
  if (!expires) return { ...vehicle, decal: null, expires };

  const product = buildProduct({ ...boatRegistrationProduct, vehicleType: vehicle.type });
  await db
    .insertInto('products')
    .values({ ...product, isOnSale: false })
    .execute();
  const orderId = await insertPaidOrder(context, account, product, vehicle.id);
  const decal = `ME ${randomInt(1e6, 1e7)}`;
  const term = { validFrom: addDays(expires, -364), validTo: expires };
  await db
    .insertInto('decals')
    .values({ number: decal, vehicleId: vehicle.id, orderId, ...term })
    .execute();
  return { ...vehicle, decal, expires };
}
