import { addDays, type CalendarDate } from '../dates/calendarDate';
import { toZonedDateTime } from '../dates/timestamp';
import type { Violation } from '../rules/violation';
import type { Vehicle } from './vehicle';

export const RENEWAL_WINDOW_DAYS = 60;
const LAPSED_PROMPT_DAYS = 365;

type Expiring = Pick<Vehicle, 'expires'>;

/** Renewal opens `RENEWAL_WINDOW_DAYS` before expiry and stays open. A draft is always payable. */
export function checkRenewal({ expires }: Expiring, today: CalendarDate): Violation | null {
  if (expires === null) return null;
  const openingDate = addDays(expires, -RENEWAL_WINDOW_DAYS);
  return today < openingDate ? { code: 'vehicle_renewal_early', values: { openingDate } } : null;
}

/** Whether to prompt the owner. A long-lapsed vehicle has likely been sold, but can still renew. */
export function isRenewalDue(vehicle: Expiring, today: CalendarDate): boolean {
  if (vehicle.expires === null || checkRenewal(vehicle, today)) return false;
  return today <= addDays(vehicle.expires, LAPSED_PROMPT_DAYS);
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

/** Drafts first, then the registration that ends soonest. */
export function sortByExpiry<T extends Expiring>(vehicles: readonly T[]): T[] {
  const getExpiryMs = ({ expires }: T) => (expires === null ? 0 : Date.parse(expires));
  return [...vehicles].sort((first, second) => getExpiryMs(first) - getExpiryMs(second));
}
