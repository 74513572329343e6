import type { CalendarDate } from '../domain/dates/calendarDate';
import { toCalendarDate } from '../domain/dates/timestamp';
import { region } from '../region/region';
import type { Database } from './db/database';
import type { Settings } from './settings';

/** All that the agency command needs. */
export interface DataContext {
  db: Database;
  getCurrentTime(): Date;
}

export interface ServerContext extends DataContext {
  settings: Settings;
}

export function getToday(context: Pick<DataContext, 'getCurrentTime'>): CalendarDate {
  return toCalendarDate(context.getCurrentTime(), region.timeZone);
}
