import type { CalendarDate } from '../../domain/dates/calendarDate';
import { toCalendarDate, type Timestamp } from '../../domain/dates/timestamp';
import { formatDateTime, formatTime } from '../../domain/format/formatDate';
import { region } from '../../region/region';
import { i18n } from './index';

/** "Updated today at 5:42 AM", or the full date for an older copy. */
export function describeSavedTime(savedAt: Timestamp, today: CalendarDate): string {
  return toCalendarDate(savedAt, region.timeZone) === today
    ? i18n.t('common.savedToday', { time: formatTime(savedAt, region.timeZone) })
    : i18n.t('common.savedOn', { dateTime: formatDateTime(savedAt, region.timeZone) });
}
