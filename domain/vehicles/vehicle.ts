import { z } from 'zod';
import { calendarDateSchema, type CalendarDate } from '../dates/calendarDate';

export const vehicleTypes = ['snowmobile', 'atv', 'boat'] as const;

export type VehicleType = (typeof vehicleTypes)[number];

export const propulsions = ['motor', 'sail', 'paddle'] as const;

const vehicleDetailsSchema = z.object({
  type: z.enum(vehicleTypes),
  make: z.string(),
  model: z.string(),
  year: z.number(),
  /** The hull number or VIN. */
  serial: z.string(),
  /** Boats only. */
  lengthFt: z.number().nullable(),
  propulsion: z.enum(propulsions).nullable(),
});

export type VehicleDetails = z.infer<typeof vehicleDetailsSchema>;

export const vehicleSchema = vehicleDetailsSchema.extend({
  id: z.string(),
  userId: z.string(),
  decal: z.string().nullable(),
  /** The last valid day. */
  expires: calendarDateSchema.nullable(),
  /** As of the server's reply. Call `getVehicleStatus` for the status to show. */
  status: z.enum(['draft', 'pending_payment', 'registered', 'expired']),
});

export type Vehicle = z.infer<typeof vehicleSchema>;

/** Once a vehicle has a decal, only its expiry decides, so an unpaid renewal changes nothing. */
export function getVehicleStatus(
  { status, expires }: Pick<Vehicle, 'status' | 'expires'>,
  today: CalendarDate,
): Vehicle['status'] {
  if (expires === null) return status;
  return today > expires ? 'expired' : 'registered';
}

/** "2019 Lund Fury" */
export function formatVehicleName({ year, make, model }: VehicleDetails): string {
  return `${year} ${make} ${model}`;
}
