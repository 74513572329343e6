import type { CalendarDate } from '../../../../domain/dates/calendarDate';
import { AgencyError } from '../../AgencyError';
import type { ImportOptions } from '../ImportJob';

export interface DateSpan {
  from: CalendarDate;
  to: CalendarDate;
}

/** The span that the file covers: `options.dateSpan`, completed from the non-empty `dates`. */
export function findDateSpan({ dateSpan }: ImportOptions, dates: CalendarDate[]): DateSpan {
  const firstDate = dates.reduce((earliest, date) => (date < earliest ? date : earliest));
  const lastDate = dates.reduce((latest, date) => (date > latest ? date : latest));
  const { from = firstDate, to = lastDate } = dateSpan ?? {};
  if (firstDate < from || lastDate > to) {
    throw new AgencyError(
      `The file's dates run from ${firstDate} to ${lastDate}, beyond --from and --to. ` +
        'Look for a mistyped date, or widen the span.',
    );
  }
  return { from, to };
}
