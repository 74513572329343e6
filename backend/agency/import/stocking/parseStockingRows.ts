import type { CalendarDate } from '../../../../domain/dates/calendarDate';
import type { Position } from '../../../../domain/geo/position';
import type { Stocking } from '../../../../domain/places/place';
import type { ImportJob } from '../ImportJob';
import { parseRows, SkippedRow } from '../parseRows';
import type { PlaceReference } from '../places/matchPlace';
import { createPositionReader, locationColumns } from '../places/location';
import type { Columns } from '../table/columns';
import type { SheetRecord } from '../table/Sheet';
import { createDateParser } from '../values/parseDate';
import { createIntegerParser, parseFishSize } from '../values/parseNumber';
import {
  createChoiceParser,
  parseCode,
  parseCounty,
  parseFishSpecies,
  parseTown,
  parseWaterName,
} from '../values/parseText';
import type { ValueParser } from '../values/ValueError';

/** Planned and requested counts are deliberately not among the spellings. */
export const stockingColumns = {
  date: {
    headers: [
      'Date',
      'Date Stocked',
      'Stocking Date',
      'Stock Date',
      'Stocked Date',
      'Stocked On',
      'Delivery Date',
      'Release Date',
    ],
    isRequired: true,
  },
  water: {
    headers: ['Water', 'Water Name', 'Water Body', 'Water Body Name', 'Body of Water'],
    fallbackHeaders: ['Lake/Pond', 'Lake', 'Lake Name', 'Pond', 'Name'],
    isRequired: true,
  },
  species: {
    headers: ['Species', 'Species Name', 'Fish Species'],
    fallbackHeaders: ['SPP', 'Species Code'],
    isRequired: true,
  },
  count: {
    headers: [
      'Count',
      'Qty',
      'Quantity',
      '# Stocked',
      'Number Stocked',
      'No. Stocked',
      'Qty Stocked',
      'Quantity Stocked',
      'Qty Delivered',
      'Quantity Delivered',
      'Fish Count',
      'Number of Fish',
      'No. of Fish',
      '# of Fish',
    ],
    fallbackHeaders: ['Number'],
    isRequired: true,
  },
  size: {
    headers: [
      'Size',
      'Size (in)',
      'Size (inch)',
      'Size (inches)',
      'Inches',
      'Length (in)',
      'Length (inches)',
    ],
    fallbackHeaders: ['Length', 'Avg Length', 'Average Length', 'Avg Size'],
  },
  ...locationColumns,
  code: { headers: ['Code', 'Water Code', 'WATCODE', 'Water ID'], fallbackHeaders: ['MIDAS'] },
  status: { headers: ['Status', 'Stocking Status', 'Delivery Status'] },
} satisfies Columns<string>;

export type StockingField = keyof typeof stockingColumns;

export interface StockingRow extends PlaceReference, Omit<Stocking, 'id' | 'placeId'> {
  record: SheetRecord;
  position: Position | null;
}

const MAX_FISH_COUNT = 100_000_000;

const parseStatus = createChoiceParser({
  stocked: ['delivered', 'complete', 'completed', 'done', 'actual'],
  planned: ['plan', 'scheduled', 'requested', 'pending', 'proposed'],
  cancelled: ['canceled', 'postponed'],
});

/** Reads "TBD" or "planned" as an empty cell. */
function allowPlanned<Value>(parseValue: ValueParser<Value>): ValueParser<Value | null> {
  return text => (/^(tb[ad]|planned|scheduled|pending)$/i.test(text) ? null : parseValue(text));
}

const parseCount = allowPlanned(createIntegerParser(0, MAX_FISH_COUNT));

/** `zeroCountDates` belong to the file's date span, since zeroing a row is a correction. */
export function parseStockingRows(job: ImportJob<StockingField>) {
  const parseDate = allowPlanned(createDateParser(job.dateOptions));
  const readPosition = createPositionReader();
  const zeroCountDates: CalendarDate[] = [];

  const rows = parseRows<StockingField, StockingRow>(job, row => {
    const status = row.readOptional('status', parseStatus) ?? 'stocked';
    if (status !== 'stocked') return new SkippedRow(status);
    const date = row.readOptional('date', parseDate);
    const count = row.readOptional('count', parseCount);
    if (count === null) return new SkippedRow('no count, as in a plan');
    if (date === null) return new SkippedRow('a count but no date');
    if (date > job.dateOptions.today) return new SkippedRow('dated in the future');
    if (count === 0) {
      zeroCountDates.push(date);
      return new SkippedRow('no fish');
    }
    return {
      record: row.record,
      date,
      count,
      name: row.readRequired('water', parseWaterName),
      species: row.readRequired('species', parseFishSpecies),
      sizeInches: row.readOptional('size', parseFishSize),
      town: row.readOptional('town', parseTown),
      county: row.readOptional('county', parseCounty),
      code: row.readOptional('code', parseCode),
      position: readPosition(row),
    };
  });
  return { rows, zeroCountDates };
}
