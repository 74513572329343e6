import { DateTime } from 'luxon';
import { z } from 'zod';
import { SUPPORTED_YEAR_PATTERN, type CalendarDate } from './calendarDate';

export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'timestamp_invalid' })
  .regex(SUPPORTED_YEAR_PATTERN, 'timestamp_invalid')
  // ISO 8601 allows offsets to 23:59; PostgreSQL stops at 15:59.
  .regex(/(Z|[+-](0\d|1[0-4]):\d\d)$/, 'timestamp_invalid');

/** An ISO 8601 instant. */
export type Timestamp = string;

export interface LocalDateTime {
  date: CalendarDate;
  /** `HH:mm`, 24-hour. */
  time: string;
}

export function toZonedDateTime(instant: Date | Timestamp, timeZone: string): DateTime {
  return DateTime.fromMillis(new Date(instant).getTime(), { zone: timeZone, locale: 'en-US' });
}

export function toCalendarDate(instant: Date | Timestamp, timeZone: string): CalendarDate {
  return toZonedDateTime(instant, timeZone).toFormat('yyyy-MM-dd');
}

export function toLocalDateTime(instant: Date | Timestamp, timeZone: string): LocalDateTime {
  const dateTime = toZonedDateTime(instant, timeZone);
  return { date: dateTime.toFormat('yyyy-MM-dd'), time: dateTime.toFormat('HH:mm') };
}

export function toTimestamp({ date, time }: LocalDateTime, timeZone: string): Timestamp {
  return DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toJSDate().toISOString();
}
