import { toCalendarDate } from '../dates/timestamp';
import { formatDate, formatTime } from '../format/formatDate';
import type { Course } from './course';

/** "Sat, May 8, 2027 · 9:00 AM" */
export function formatCourseStart({ start }: Course, timeZone: string): string {
  const date = formatDate(toCalendarDate(start, timeZone), 'weekday');
  return `${date} · ${formatTime(start, timeZone)}`;
}
