import { InvalidArgumentError } from 'commander';
import { calendarDateSchema, type CalendarDate } from '../../../domain/dates/calendarDate';
import { AgencyError } from '../AgencyError';

/** Inclusive, in the region's time zone. */
export interface DateSpanOptions {
  from?: CalendarDate;
  to?: CalendarDate;
}

export function parseDateOption(text: string): CalendarDate {
  if (!calendarDateSchema.safeParse(text).success) {
    throw new InvalidArgumentError('Write the date as YYYY-MM-DD.');
  }
  return text;
}

export function assertDateSpan({ from, to }: DateSpanOptions): void {
  if (from && to && from > to) throw new AgencyError(`--from ${from} is after --to ${to}.`);
}
