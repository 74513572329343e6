import type { CalendarDate } from '../../../domain/dates/calendarDate';
import type { PlaceType } from '../../../domain/places/place';
import type { DataContext } from '../../context';
import type { Columns } from './table/columns';
import type { Table, TableOptions } from './table/readTable';
import type { DateOptions } from './values/parseDate';

export const importKinds = [
  'stocking',
  'places',
  'laws',
  'products',
  'courses',
  'projects',
  'taxa',
  'customers',
] as const;

export type ImportKind = (typeof importKinds)[number];

export interface ImportOptions extends TableOptions, Pick<DateOptions, 'dateOrder'> {
  kind: ImportKind;
  /** Required for `places`. */
  placeType?: PlaceType;
  /**
   * What becomes of stored records that the file lacks: `replace` withdraws them and `add` keeps
   * them. When unset, a stocking import stops if there are any, and the other kinds keep them.
   */
  mode?: 'replace' | 'add';
  isDryRun?: boolean;
  /** Stocking: widens the date span that the file is taken to cover. */
  dateSpan?: { from?: CalendarDate; to?: CalendarDate };
  /** Stocking: when set, rows that match no water go to a new file here, and the rest publish. */
  unmatchedDirectory?: string;
  onProgress?(message: string): void;
}

export interface Change {
  action: 'added' | 'changed' | 'removed';
  /** Singular, such as "stocking". */
  noun: string;
  description: string;
}

export interface ImportSummary {
  /** Non-empty rows below the header. */
  rowCount: number;
  usedHeaders: string[];
  ignoredHeaders: string[];
  /** Row numbers by reason. */
  skippedRows: Map<string, number[]>;
  notes: string[];
  changes: Change[];
  unchangedCount: number;
}

/** `db` is the import's transaction. */
export interface ImportJob<Field extends string = string> extends DataContext {
  options: ImportOptions;
  dateOptions: DateOptions;
  table: Table<Field>;
  summary: ImportSummary;
}

export interface Importer<Field extends string = string> {
  /** Every field, as `--help` lists them. */
  columns: Columns<Field>;
  /** Replaces `columns` for a kind whose fields depend on `options`. */
  getColumns?(options: ImportOptions): Columns<string>;
  /** Writes the table through `job.db`, and records each change in `job.summary`. */
  importTable(job: ImportJob<Field>): Promise<void>;
}
