import { isDeepStrictEqual } from 'node:util';
import { formatNumber } from '../../../domain/format/formatNumber';
import { AgencyError } from '../AgencyError';
import { formatCount } from '../formatCount';
import { addToGroup } from './collections';
import type { ImportJob } from './ImportJob';
import { classifyRecord, findFootnoteIndex } from './table/classifyRecord';
import type { Table } from './table/readTable';
import { Row, RowError, type ValueCache } from './table/Row';

const PROGRESS_INTERVAL_ROWS = 20_000;
const MAX_ERROR_COUNT = 1000;

/** Returned for a row that is well formed but holds nothing to publish. */
export class SkippedRow {
  constructor(readonly reason: string) {}
}

type RowParser<Field extends string, Value> = (row: Row<Field>) => Value | SkippedRow;

/** Some exports end every row but the header with a delimiter. */
function getMaxCellCount({ headers, records }: Table<string>): number {
  const hasTrailingDelimiter = records.every(
    ({ cells }) => cells.length > headers.length && cells.at(-1) === '',
  );
  return headers.length + (hasTrailingDelimiter ? 1 : 0);
}

/** Parses every data row, and then throws one error that lists each row that failed. */
export function parseRows<Field extends string, Value>(
  { table, summary, options }: ImportJob<Field>,
  parseRow: RowParser<Field, Value>,
): Value[] {
  const values: Value[] = [];
  const errors: string[] = [];
  const valueCache: ValueCache = new Map();
  const footnoteIndex = findFootnoteIndex(table.records);
  const maxCellCount = getMaxCellCount(table);

  for (const [index, record] of table.records.entries()) {
    if (index > 0 && index % PROGRESS_INTERVAL_ROWS === 0) {
      const totalText = formatCount(table.records.length, 'row');
      options.onProgress?.(`Checked ${formatNumber(index)} of ${totalText}`);
    }
    const nonDataReason = classifyRecord(table, record, index >= footnoteIndex);
    if (nonDataReason) {
      addToGroup(summary.skippedRows, nonDataReason, record.number);
      continue;
    }
    try {
      const row = new Row<Field>(table, record, valueCache);
      if (record.cells.length > maxCellCount) {
        throw row.createError('it has more cells than the header; quote any value with a comma');
      }
      const value = parseRow(row);
      if (value instanceof SkippedRow) addToGroup(summary.skippedRows, value.reason, record.number);
      else values.push(value);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      errors.push(error.message);
      if (errors.length === MAX_ERROR_COUNT) break;
    }
  }

  if (errors.length > 0) {
    const qualifier = errors.length === MAX_ERROR_COUNT ? 'at least ' : '';
    throw new AgencyError(
      `The file has ${qualifier}${formatCount(errors.length, 'error')}.`,
      errors,
    );
  }
  if (values.length === 0) throw new AgencyError('The file has no rows to publish.');
  return values;
}

/** As `parseRows`, for records that `keyField` identifies. An exact repeat is skipped. */
export function parseUniqueRows<Field extends string, Value extends { id: string | number }>(
  job: ImportJob<Field>,
  keyField: Field,
  parseRow: RowParser<Field, Value>,
): Value[] {
  const firstRowsById = new Map<Value['id'], { rowNumber: number; value: Value }>();
  return parseRows<Field, Value>(job, row => {
    const value = parseRow(row);
    if (value instanceof SkippedRow) return value;
    const firstRow = firstRowsById.get(value.id);
    if (!firstRow) {
      firstRowsById.set(value.id, { rowNumber: row.record.number, value });
      return value;
    }
    if (isDeepStrictEqual(firstRow.value, value)) return new SkippedRow('repeats an earlier row');
    throw row.createError(
      `row ${firstRow.rowNumber} has the same one, with other values`,
      keyField,
    );
  });
}
