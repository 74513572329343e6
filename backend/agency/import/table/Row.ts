import { ValueError, type ValueParser } from '../values/ValueError';
import { quoteCell } from './quoteCell';
import type { Table } from './readTable';
import type { SheetRecord } from './Sheet';

const EMPTY_CELL_PATTERN = /^(|[-–—]+|n\/?a|null)$/i;
const INVISIBLE_PATTERN = /[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g;
const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\t\r\n]|\p{Cs}/u;
const SPREADSHEET_ERROR_PATTERN = /^#(#+|N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL)!)$/;
/** How exports keep Excel from dropping leading zeros: ="0043" or '0043. */
const FORCED_TEXT_PATTERN = /^="(.*)"$|^'([-+\d].*)$/;

/** `message` names the row, the column and the cause. */
export class RowError extends Error {}

/** Shared by a table's rows: a report repeats its dates, names and positions thousands of times. */
export type ValueCache = Map<ValueParser<unknown>, Map<string, unknown>>;

function parseCell<Value>(cell: string, parseValue: ValueParser<Value>): Value | null {
  const text = cell
    .normalize()
    .replace(INVISIBLE_PATTERN, '')
    .trim()
    .replace(FORCED_TEXT_PATTERN, '$1$2');
  if (EMPTY_CELL_PATTERN.test(text)) return null;
  if (text.includes('\uFFFD')) {
    throw new ValueError('has a character that is not UTF-8; save the file as "CSV UTF-8"');
  }
  if (CONTROL_CHARACTER_PATTERN.test(text)) throw new ValueError('has a control character');
  if (SPREADSHEET_ERROR_PATTERN.test(text)) throw new ValueError('is a spreadsheet error');
  return parseValue(text);
}

export class Row<Field extends string> {
  constructor(
    private readonly table: Table<string>,
    readonly record: SheetRecord,
    private readonly valueCache: ValueCache,
  ) {}

  hasColumn(field: Field): boolean {
    return this.table.columnIndexes.has(field);
  }

  /** Null when the cell is empty or the file lacks the column. `parseValue` must be pure. */
  readOptional<Value>(field: Field, parseValue: ValueParser<Value>): Value | null {
    const columnIndex = this.table.columnIndexes.get(field);
    const cell = columnIndex === undefined ? undefined : this.record.cells[columnIndex];
    if (!cell) return null;

    let valuesByCell = this.valueCache.get(parseValue);
    if (!valuesByCell) {
      valuesByCell = new Map();
      this.valueCache.set(parseValue, valuesByCell);
    }
    const cachedValue = valuesByCell.get(cell);
    if (cachedValue !== undefined) return cachedValue as Value | null;

    try {
      const value = parseCell(cell, parseValue);
      valuesByCell.set(cell, value);
      return value;
    } catch (error) {
      if (!(error instanceof ValueError)) throw error;
      throw this.createError(`${quoteCell(cell)} ${error.message}`, field);
    }
  }

  readRequired<Value>(field: Field, parseValue: ValueParser<Value>): Value {
    const value = this.readOptional(field, parseValue);
    if (value === null) throw this.createError('a value is required', field);
    return value;
  }

  createError(cause: string, ...fields: Field[]): RowError {
    const { recordNoun, headers, columns, columnIndexes } = this.table;
    const quotedHeaders = fields.map(
      field => `"${headers[columnIndexes.get(field) ?? -1] ?? columns[field]?.headers[0]}"`,
    );
    const columnNoun = fields.length > 1 ? 'columns' : 'column';
    const columnText = fields.length > 0 ? `, ${columnNoun} ${quotedHeaders.join(' and ')}` : '';
    return new RowError(`${recordNoun} ${this.record.number}${columnText}: ${cause}.`);
  }
}
