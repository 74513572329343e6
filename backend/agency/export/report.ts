import { sql, type Expression } from 'kysely';
import { toZonedDateTime, type Timestamp } from '../../../domain/dates/timestamp';
import { region } from '../../../region/region';
import type { DateSpanOptions } from '../commands/dateSpanOptions';
import type { CsvValue } from '../csvFile';

export interface ExportOptions {
  dateSpan: DateSpanOptions;
  outputPath: string;
}

export interface Report {
  headers: string[];
  rows: CsvValue[][];
  notes?: string[];
}

export function buildReport<Item>(
  items: Item[],
  gettersByHeader: Record<string, (item: Item) => CsvValue>,
): Report {
  const getters = Object.values(gettersByHeader);
  return {
    headers: Object.keys(gettersByHeader),
    rows: items.map(item => getters.map(getValue => getValue(item))),
  };
}

/** The region's calendar date of a `timestamptz` column. */
export function toRegionDate(column: string): Expression<unknown> {
  return sql`(${sql.ref(column)} at time zone ${region.timeZone})::date`;
}

export function isInDateSpan(date: Expression<unknown>, { from, to }: DateSpanOptions) {
  return sql<boolean>`${date} between ${from ?? '-infinity'} and ${to ?? 'infinity'}`;
}

/** Local time, in the form that spreadsheets read as a date and time. */
export function formatLocalTime(instant: Timestamp): string {
  return toZonedDateTime(instant, region.timeZone).toFormat('yyyy-MM-dd HH:mm');
}
