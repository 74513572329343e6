import { checkRegistration } from '../../../domain/store/priceOrder';
import { getTermMonths, type Product } from '../../../domain/store/product';
import { getNextTerm } from '../../../domain/vehicles/renewal';
import { region } from '../../../region/region';
import { getToday, type DataContext } from '../../context';
import type { OrderRow } from '../store/tables';
import { listVehicleRows } from './queries';

interface DecalIssue {
  order: OrderRow;
  product: Product;
  vehicleId: string | null;
  sequenceNumber: number;
}

/** Null when the vehicle has been renewed, deleted or given another type since the order. */
export async function issueDecal(
  context: DataContext,
  { order, product, vehicleId, sequenceNumber }: DecalIssue,
) {
  const today = getToday(context);
  const vehicles = await listVehicleRows(context, order.customerRecordId);
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  if (!vehicle || checkRegistration(product, vehicle, today)) return null;

  const number = `${region.postalCode} ${sequenceNumber}`;
  const term = getNextTerm(vehicle, getTermMonths(product), today);
  await context.db
    .insertInto('decals')
    .values({ number, vehicleId: vehicle.id, orderId: order.id, ...term })
    .execute();
  return { number, validTo: term.validTo };
}
