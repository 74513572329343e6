import { addDays, type CalendarDate } from '../dates/calendarDate';
import { toZonedDateTime } from '../dates/timestamp';
import type { Violation } from '../rules/violation';
import type { Vehicle } from './vehicle';

export const RENEWAL_WINDOW_DAYS = 60;

type Expiring = Pick<Vehicle, 'expires'>;

/** Renewal opens `RENEWAL_WINDOW_DAYS` before expiry and stays open. A draft is always payable. */
export function checkRenewal({ expires }: Expiring, today: CalendarDate): Violation | null {
  if (expires === null) return null;
  const openingDate = addDays(expires, -RENEWAL_WINDOW_DAYS);
  return today < openingDate ? { code: 'vehicle_renewal_early', values: { openingDate } } : null;
}

export function isRenewalDue(vehicle: Expiring, today: CalendarDate): boolean {
  return vehicle.expires !== null && checkRenewal(vehicle, today) === null;
}

/** The term that a payment on `today` buys. An early renewal starts when the current term ends. */
export function getNextTerm({ expires }: Expiring, termMonths: number, today: CalendarDate) {
  const validFrom = expires !== null && expires >= today ? addDays(expires, 1) : today;
  const start = toZonedDateTime(validFrom, 'utc');
  const anniversary = start.plus({ months: termMonths });
  // Luxon clamps to the end of a shorter month, which is then already the term's last day.
  const end = anniversary.day === start.day ? anniversary.minus({ days: 1 }) : anniversary;
  return { validFrom, validTo: end.toFormat('yyyy-MM-dd') };
}
