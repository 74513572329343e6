import type { DataContext } from '../../context';
import type { Database } from '../../db/database';
import { getPendingCutoff } from '../store/queries';

/** Every column of `vehicles`, with the `decal` and `expires` of the latest unrevoked term. */
export function selectVehicles(db: Database) {
  return db
    .selectFrom('vehicles')
    .leftJoinLateral(
      builder =>
        builder
          .selectFrom('decals')
          .select(['decals.number', 'decals.validTo'])
          .whereRef('decals.vehicleId', '=', 'vehicles.id')
          .where('decals.revokedAt', 'is', null)
          .orderBy('decals.validTo', 'desc')
          .limit(1)
          .as('latestDecal'),
      join => join.onTrue(),
    )
    .selectAll('vehicles')
    .select(['latestDecal.number as decal', 'latestDecal.validTo as expires']);
}

export function listVehicleRows(context: DataContext, customerRecordId: string) {
  return selectVehicles(context.db)
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('orderLines')
          .innerJoin('orders', 'orders.id', 'orderLines.orderId')
          .select('orders.id')
          .whereRef('orderLines.vehicleId', '=', 'vehicles.id')
          .where('orders.status', '=', 'pending')
          .where('orders.createdAt', '>=', getPendingCutoff(context)),
      ).as('hasPendingOrder'),
    )
    .where('vehicles.customerRecordId', '=', customerRecordId)
    .orderBy('vehicles.createdAt', 'desc')
    .execute();
}
