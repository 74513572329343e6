import { randomUUID } from 'node:crypto';
import { getToday, type ServerContext } from '../../backend/context';
import type { Account } from '../../backend/modules/accounts/sessions';
import { selectHeldLicenses } from '../../backend/modules/licenses/queries';
import { createIssuingContext, fulfillOrder } from '../../backend/modules/payments/fulfillOrder';
import { insertOrder } from '../../backend/modules/store/queries';
import type { OrderRow } from '../../backend/modules/store/tables';
import { listVehicleRows } from '../../backend/modules/vehicles/queries';
import { addDays, getYear, type CalendarDate } from '../../domain/dates/calendarDate';
import { toTimestamp } from '../../domain/dates/timestamp';
import { sumPrices, type PricedLine } from '../../domain/store/order';
import { toPricedLine } from '../../domain/store/priceOrder';
import { region } from '../../region/region';
import { sampleVehicles } from './sampleVehicles';

const SAMPLE_PAYMENT_PREFIX = 'sample-';

function findProducts({ db }: ServerContext, codes: string[], year: number) {
  return db
    .selectFrom('products')
    .selectAll()
    .where('code', 'in', codes)
    .where('validFrom', '=', `${year}-01-01`)
    .orderBy('code')
    .execute();
}

/** Issues `lines` as a payment on `date` would have, but sends no receipt. */
async function insertPurchase(
  context: ServerContext,
  { userId, customerRecordId }: Account,
  lines: PricedLine[],
  date: CalendarDate,
): Promise<void> {
  const { fullName, dob } = await context.db
    .selectFrom('users')
    .select(['fullName', 'dob'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (!fullName || !dob || lines.length === 0) return;
  const id = randomUUID();
  const order: OrderRow = {
    id,
    customerRecordId,
    holderName: fullName,
    holderDob: dob,
    total: sumPrices(lines),
    status: 'pending',
    paymentRef: SAMPLE_PAYMENT_PREFIX + id.slice(-8),
    createdAt: toTimestamp({ date, time: '00:00' }, region.timeZone),
  };
  const getCurrentTime = () => new Date(order.createdAt);
  await context.db.transaction().execute(async db => {
    await insertOrder(db, order, lines);
    await fulfillOrder(createIssuingContext({ ...context, db, getCurrentTime }), order);
  });
}

async function seedLicenses(context: ServerContext, owner: Account, codes: string[], year: number) {
  const { heldLicenses } = await context.db
    .selectNoFrom(selectHeldLicenses(owner.customerRecordId))
    .executeTakeFirstOrThrow();
  const lines = (await findProducts(context, codes, year))
    .filter(product => !heldLicenses.some(license => license.productId === product.id))
    .map(product => toPricedLine({ product, vehicleId: null }));
  await insertPurchase(context, owner, lines, `${year}-01-01`);
}

async function seedVehicle(
  context: ServerContext,
  owner: Account,
  { details, productCode, daysToExpiry }: (typeof sampleVehicles)[number],
): Promise<void> {
  const { db } = context;
  const { customerRecordId } = owner;
  const today = getToday(context);
  const validTo = addDays(today, daysToExpiry);
  const validFrom = addDays(validTo, -364);
  const vehicles = await listVehicleRows(context, customerRecordId);
  const existingVehicle = vehicles.find(({ serial }) => serial === details.serial);
  if (existingVehicle) {
    // A decal that was bought in the app keeps its dates.
    await db
      .updateTable('decals')
      .from('orders')
      .set({ validFrom, validTo })
      .whereRef('orders.id', '=', 'decals.orderId')
      .where('orders.paymentRef', '^@', SAMPLE_PAYMENT_PREFIX)
      .where('decals.number', '=', existingVehicle.decal)
      .execute();
    return;
  }

  const [product] = await findProducts(context, [productCode], getYear(today));
  if (!product) return;
  const vehicleId = randomUUID();
  const createdAt = context.getCurrentTime().toISOString();
  await db
    .insertInto('vehicles')
    .values({ ...details, id: vehicleId, customerRecordId, createdAt })
    .execute();
  await insertPurchase(context, owner, [toPricedLine({ product, vehicleId })], validFrom);
}

/** The resident has no fishing license for this year, so that there is something to buy. */
export async function seedPurchases(context: ServerContext, resident: Account): Promise<void> {
  const year = getYear(getToday(context));
  await seedLicenses(context, resident, ['FISH-RES', 'HUNT-RES', 'TURKEY'], year - 1);
  await seedLicenses(context, resident, ['HUNT-RES', 'TURKEY'], year);
  for (const sampleVehicle of sampleVehicles) await seedVehicle(context, resident, sampleVehicle);
}
