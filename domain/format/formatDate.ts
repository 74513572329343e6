import type { CalendarDate } from '../dates/calendarDate';
import { toZonedDateTime, type Timestamp } from '../dates/timestamp';

const datePatterns = {
  medium: 'MMM d, yyyy',
  monthDay: 'MMM d',
  weekday: 'EEE, MMM d, yyyy',
  monthYear: 'MMMM yyyy',
  month: 'MMM',
  day: 'd',
} as const;

/** "May 4, 2027" by default. */
export function formatDate(date: CalendarDate, style: keyof typeof datePatterns = 'medium') {
  return toZonedDateTime(date, 'utc').toFormat(datePatterns[style]);
}

/** "5:42 AM" */
export function formatTime(instant: Date | Timestamp, timeZone: string): string {
  return toZonedDateTime(instant, timeZone).toFormat('h:mm a');
}

/** "May 4, 2027, 5:42 AM" */
export function formatDateTime(instant: Date | Timestamp, timeZone: string): string {
  return toZonedDateTime(instant, timeZone).toFormat('MMM d, yyyy, h:mm a');
}
