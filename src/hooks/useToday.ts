import { useMemo } from 'react';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { toCalendarDate } from '../../domain/dates/timestamp';
import { region } from '../../region/region';
import { useCurrentTime } from './useCurrentTime';

/** Today in the region's time zone, whatever the phone's. */
export function useToday(): CalendarDate {
  const now = useCurrentTime();
  return useMemo(() => toCalendarDate(now, region.timeZone), [now]);
}
