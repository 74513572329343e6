import { z } from 'zod';
import type { CalendarDate } from '../dates/calendarDate';
import { describeViolation } from '../rules/describeViolation';
import { findVehicleViolations, normalizeVehicle, vehicleInputSchema } from './vehicleInput';

const INCHES_PER_FOOT = 12;
const LENGTH_PATTERN =
  /^(\d+(?:[.,]\d{0,2})?)\s*(?:(?:['’′]|ft\.?|feet|foot)\s*(?:(\d|1[01])\s*(?:["”″]|in\.?|inches)?)?)?$/i;

/** Reads `16`, `16.5`, `16,5`, `16 ft` and `16' 6"`. Null for no text, and NaN for other text. */
export function parseLengthFt(text: string): number | null {
  if (text.trim() === '') return null;
  const [, feet, inches = '0'] = LENGTH_PATTERN.exec(text.trim()) ?? [];
  const lengthFt = Number(feet?.replace(',', '.')) + Number(inches) / INCHES_PER_FOOT;
  return Math.round(lengthFt * 100) / 100;
}

/** Turns typed text into vehicle details, and reports each broken rule under its field. */
export function createVehicleFormSchema(today: CalendarDate) {
  return vehicleInputSchema
    .extend({ year: z.string().transform(Number), lengthFt: z.string().transform(parseLengthFt) })
    .transform(normalizeVehicle)
    .superRefine((details, context) => {
      for (const violation of findVehicleViolations(details, today)) {
        const path = [violation.field ?? ''];
        context.addIssue({ code: 'custom', path, message: describeViolation(violation) });
      }
    });
}

export type VehicleFormValues = z.input<ReturnType<typeof createVehicleFormSchema>>;
