import { z } from 'zod';
import { getYear, type CalendarDate } from '../dates/calendarDate';
import type { Violation } from '../rules/violation';
import { propulsions, vehicleTypes, type VehicleDetails } from './vehicle';

const MIN_YEAR = 1950;
const MAX_NAME_LENGTH = 60;
const MAX_INPUT_LENGTH = 200;
const SERIAL_PATTERN = /^[A-Z0-9]{5,17}$/;
const lengthLimitsFt = { min: 1, max: 100 };

/** Bounds the request only. `findVehicleViolations` holds the rules. */
export const vehicleInputSchema = z.object({
  type: z.enum(vehicleTypes),
  make: z.string().max(MAX_INPUT_LENGTH, 'field_too_long'),
  model: z.string().max(MAX_INPUT_LENGTH, 'field_too_long'),
  year: z.number(),
  serial: z.string().max(MAX_INPUT_LENGTH, 'vehicle_serial_invalid'),
  lengthFt: z.number().nullish(),
  propulsion: z.enum(propulsions).nullish(),
});

export type VehicleInput = z.infer<typeof vehicleInputSchema>;

function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export function normalizeVehicle(input: VehicleInput): VehicleDetails {
  const isBoat = input.type === 'boat';
  return {
    type: input.type,
    make: collapseWhitespace(input.make),
    model: collapseWhitespace(input.model),
    year: input.year,
    // U+2010 to U+2015 are the dashes that phone keyboards substitute for a hyphen.
    serial: input.serial.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase(),
    lengthFt: isBoat ? (input.lengthFt ?? null) : null,
    propulsion: isBoat ? (input.propulsion ?? null) : null,
  };
}

function checkName(field: 'make' | 'model', name: string): Violation | null {
  if (name === '') return { code: `vehicle_${field}_required`, field };
  return name.length > MAX_NAME_LENGTH ? { code: 'field_too_long', field } : null;
}

function checkYear(year: number, today: CalendarDate): Violation | null {
  const maxYear = getYear(today) + 1;
  if (Number.isInteger(year) && year >= MIN_YEAR && year <= maxYear) return null;
  return { code: 'vehicle_year_invalid', values: { min: MIN_YEAR, max: maxYear }, field: 'year' };
}

function checkSerial(serial: string): Violation | null {
  return SERIAL_PATTERN.test(serial) ? null : { code: 'vehicle_serial_invalid', field: 'serial' };
}

function checkBoatLength(lengthFt: number | null): Violation | null {
  if (lengthFt === null) return { code: 'vehicle_length_required', field: 'lengthFt' };
  if (lengthFt >= lengthLimitsFt.min && lengthFt <= lengthLimitsFt.max) return null;
  return { code: 'vehicle_length_invalid', values: lengthLimitsFt, field: 'lengthFt' };
}

/** At most one violation for each field of the normalized `details`. */
export function findVehicleViolations(details: VehicleDetails, today: CalendarDate): Violation[] {
  return [
    checkName('make', details.make),
    checkName('model', details.model),
    checkYear(details.year, today),
    checkSerial(details.serial),
    details.type === 'boat' ? checkBoatLength(details.lengthFt) : null,
  ].filter(violation => violation !== null);
}

/** `otherVehicles` are the same customer's. A serial may recur across customers, after a sale. */
export function checkVehicle(
  details: VehicleDetails,
  otherVehicles: VehicleDetails[],
  today: CalendarDate,
): Violation | null {
  const isDuplicate = otherVehicles.some(
    ({ type, serial }) => type === details.type && serial === details.serial,
  );
  if (isDuplicate) return { code: 'vehicle_serial_duplicate', field: 'serial' };
  return findVehicleViolations(details, today)[0] ?? null;
}
