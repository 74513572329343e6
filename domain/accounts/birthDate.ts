import { z } from 'zod';
import { calendarDateSchema, getAge, type CalendarDate } from '../dates/calendarDate';
import type { Violation } from '../rules/violation';

const MAX_AGE = 120;
const MONTH_DAY_YEAR = /^(\d{1,2})[/. -](\d{1,2})[/. -](\d{4})$/;
const ISO_DATE = /^(\d{4})-(\d\d)-(\d\d)$/;

function convertToIsoOrder(text: string): string {
  return text.replace(MONTH_DAY_YEAR, (_match, month: string, day: string, year: string) =>
    [year, month.padStart(2, '0'), day.padStart(2, '0')].join('-'),
  );
}

/** Accepts `YYYY-MM-DD` or month/day/year, and outputs a `CalendarDate`. */
export const birthDateSchema = z
  .string()
  .trim()
  .overwrite(convertToIsoOrder)
  .refine(date => calendarDateSchema.safeParse(date).success, 'account_birth_date_invalid');

/**
 * The input mask of a birth date field. It inserts a slash after a complete month or day, so that
 * a number pad suffices, and reorders a stored or autofilled ISO date.
 */
export function formatBirthDateInput(text: string): string {
  return text
    .replace(ISO_DATE, '$2/$3/$1')
    .replace(/^([01]\d|[2-9])(?=\d)/, '$1/')
    .replace(/^(\d{1,2}\/(?:[0-3]\d|[4-9]))(?=\d)/, '$1/');
}

/** `field` names the form field that holds `birthDate`. */
export function checkBirthDate(
  birthDate: CalendarDate,
  today: CalendarDate,
  field: string,
): Violation | null {
  if (birthDate > today) return { code: 'account_birth_date_in_future', field };
  if (getAge(birthDate, today) > MAX_AGE) {
    return { code: 'account_birth_date_too_early', values: { maxAge: MAX_AGE }, field };
  }
  return null;
}
