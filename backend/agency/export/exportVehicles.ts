import { sql } from 'kysely';
import { getVehicleStatus } from '../../../domain/vehicles/vehicle';
import { getToday, type DataContext } from '../../context';
import { selectVehicles } from '../../modules/vehicles/queries';
import { buildReport, isInDateSpan, type ExportOptions, type Report } from './report';

/** Vehicles that have a decal. The owner's name is the order's, which outlives the account. */
export async function exportVehicles(
  context: DataContext,
  { dateSpan }: ExportOptions,
): Promise<Report> {
  const today = getToday(context);
  const vehicles = await selectVehicles(context.db)
    .innerJoin('decals', 'decals.number', 'latestDecal.number')
    .innerJoin('orders', 'orders.id', 'decals.orderId')
    .innerJoin('customerRecords', 'customerRecords.id', 'vehicles.customerRecordId')
    .select(['orders.holderName', 'customerId'])
    .where(isInDateSpan(sql.ref('decals.validTo'), dateSpan))
    .orderBy('decals.number')
    .execute();

  return buildReport(vehicles, {
    Decal: vehicle => vehicle.decal,
    Expires: vehicle => vehicle.expires,
    Status: ({ expires }) => getVehicleStatus({ status: 'registered', expires }, today),
    Type: vehicle => vehicle.type,
    Year: vehicle => vehicle.year,
    Make: vehicle => vehicle.make,
    Model: vehicle => vehicle.model,
    'Hull ID or VIN': vehicle => vehicle.serial,
    'Length (ft)': vehicle => vehicle.lengthFt,
    Propulsion: vehicle => vehicle.propulsion,
    Owner: vehicle => vehicle.holderName,
    'Customer ID': vehicle => vehicle.customerId,
  });
}
