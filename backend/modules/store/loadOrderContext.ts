import { isInSalePeriod } from '../../../domain/store/eligibility';
import type { RequestedLine } from '../../../domain/store/order';
import { getToday, type DataContext } from '../../context';
import { RefusalError } from '../../http/RefusalError';
import { lockCustomerRecord } from '../accounts/customerRecords';
import type { Account } from '../accounts/sessions';
import { selectHeldLicenses } from '../licenses/queries';
import { listVehicleRows } from '../vehicles/queries';
import { listProducts } from './products';

/** What `priceOrder` needs. An order of licenses takes one query. Call in a transaction. */
export async function loadOrderContext(
  context: DataContext,
  { userId, customerRecordId }: Account,
  lines: RequestedLine[],
) {
  const productIds = lines.map(line => line.productId);
  const rows = await context.db
    .selectFrom(['products', 'users'])
    .selectAll('products')
    .select(['users.fullName', 'users.dob', 'users.residency as buyerResidency'])
    .select(selectHeldLicenses(customerRecordId))
    .where('users.id', '=', userId)
    .where('products.id', 'in', productIds)
    .where('products.isOnSale', '=', true)
    .execute();
  if (!rows[0]) throw new RefusalError({ code: 'store_product_unavailable' });
  const { fullName, dob, buyerResidency: residency, heldLicenses } = rows[0];
  if (!fullName || !dob || !residency) throw new RefusalError({ code: 'store_profile_required' });

  const today = getToday(context);
  const products = rows.filter(product => isInSalePeriod(product, today));
  const hasPermit = products.some(product => product.kind === 'permit');
  const hasVehicle = lines.some(line => line.vehicleId);
  // A draft must not be edited or deleted between its check and the insertion of the order.
  if (hasVehicle) await lockCustomerRecord(context.db, customerRecordId);
  return {
    today,
    heldLicenses,
    buyer: { fullName, dob, residency },
    // A permit needs the whole catalog, to name the license that it lacks.
    catalog: hasPermit ? await listProducts(context) : products,
    vehicles: hasVehicle ? await listVehicleRows(context, customerRecordId) : [],
  };
}
