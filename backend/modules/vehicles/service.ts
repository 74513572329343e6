import { getVehicleStatus, type Vehicle } from '../../../domain/vehicles/vehicle';
import {
  checkVehicle,
  normalizeVehicle,
  type VehicleInput,
} from '../../../domain/vehicles/vehicleInput';
import { getToday, type DataContext } from '../../context';
import { writeOnce } from '../../db/writeOnce';
import { createNotFoundError, RefusalError } from '../../http/RefusalError';
import { lockCustomerRecord } from '../accounts/customerRecords';
import type { Account } from '../accounts/sessions';
import { listVehicleRows } from './queries';

type VehicleRequest = VehicleInput & { id: string };

export async function listVehicles(context: DataContext, account: Account): Promise<Vehicle[]> {
  const today = getToday(context);
  const rows = await listVehicleRows(context, account.customerRecordId);
  return rows.map(({ customerRecordId, createdAt, hasPendingOrder, ...vehicle }) => {
    const unpaidStatus = hasPendingOrder ? 'pending_payment' : 'draft';
    const status = getVehicleStatus({ status: unpaidStatus, expires: vehicle.expires }, today);
    return { ...vehicle, userId: account.userId, status };
  });
}

function getVehicle(vehicles: Vehicle[], vehicleId: string): Vehicle {
  const vehicle = vehicles.find(({ id }) => id === vehicleId.toLowerCase());
  if (!vehicle) throw createNotFoundError();
  return vehicle;
}

function getDraft(vehicles: Vehicle[], vehicleId: string): Vehicle {
  const vehicle = getVehicle(vehicles, vehicleId);
  if (vehicle.status !== 'draft') throw new RefusalError({ code: 'vehicle_not_draft' }, 409);
  return vehicle;
}

async function lockVehicles(context: DataContext, account: Account): Promise<Vehicle[]> {
  await lockCustomerRecord(context.db, account.customerRecordId);
  return listVehicles(context, account);
}

function validateDetails(context: DataContext, input: VehicleInput, otherVehicles: Vehicle[]) {
  const details = normalizeVehicle(input);
  const violation = checkVehicle(details, otherVehicles, getToday(context));
  if (violation) throw new RefusalError(violation);
  return details;
}

export async function createVehicle(context: DataContext, account: Account, body: VehicleRequest) {
  const { userId, customerRecordId } = account;
  await writeOnce(context.db, { operation: 'createVehicle', userId, body }, async db => {
    const details = validateDetails(context, body, await lockVehicles({ ...context, db }, account));
    const createdAt = context.getCurrentTime().toISOString();
    await db
      .insertInto('vehicles')
      .values({ ...details, id: body.id, customerRecordId, createdAt })
      .execute();
  });
  return getVehicle(await listVehicles(context, account), body.id);
}

export function updateVehicle(context: DataContext, account: Account, request: VehicleRequest) {
  return context.db.transaction().execute(async db => {
    const vehicles = await lockVehicles({ ...context, db }, account);
    const draft = getDraft(vehicles, request.id);
    const otherVehicles = vehicles.filter(vehicle => vehicle !== draft);
    const details = validateDetails(context, request, otherVehicles);
    await db.updateTable('vehicles').set(details).where('id', '=', draft.id).execute();
    return { ...draft, ...details };
  });
}

export function deleteVehicle(context: DataContext, account: Account, vehicleId: string) {
  return context.db.transaction().execute(async db => {
    const { id } = getDraft(await lockVehicles({ ...context, db }, account), vehicleId);
    const revokedDecal = await db
      .selectFrom('decals')
      .select('number')
      .where('vehicleId', '=', id)
      .executeTakeFirst();
    if (revokedDecal) throw new RefusalError({ code: 'vehicle_on_record' }, 409);
    await db.deleteFrom('vehicles').where('id', '=', id).execute();
  });
}
