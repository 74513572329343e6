import { z } from 'zod';

const MS_PER_DAY = 86_400_000;

/** PostgreSQL rejects year 0, which ISO 8601 allows; no record of ours is that far out. */
export const SUPPORTED_YEAR_PATTERN = /^(1[89]|2\d)\d\d-/;

export const calendarDateSchema = z.iso
  .date('date_invalid')
  .regex(SUPPORTED_YEAR_PATTERN, 'date_invalid');

/** `YYYY-MM-DD`, with no time zone. String comparison gives chronological order. */
export type CalendarDate = string;

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Completed years on `date`. In common years a 29 February birthday falls on 1 March. */
export function getAge(birthDate: CalendarDate, date: CalendarDate): number {
  const isBeforeBirthday = date.slice(5) < birthDate.slice(5);
  return getYear(date) - getYear(birthDate) - (isBeforeBirthday ? 1 : 0);
}
