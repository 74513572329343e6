import { AgencyError } from '../../AgencyError';
import { toMatchKey } from '../names/matchKey';
import {
  applyColumnOverrides,
  findPresentColumns,
  mapColumnIndexes,
  type ColumnMatcher,
  type Columns,
} from './columns';
import { assertRowCount } from './limits';
import { quoteCell } from './quoteCell';
import { readSheets } from './readSheets';
import { HEADER_SEARCH_DEPTH, type Sheet, type SheetRecord } from './Sheet';

const MAX_LISTED_HEADERS = 40;

export interface TableOptions {
  filePath: string;
  sheetName?: string;
  /** From `--column field=Header`. An empty header leaves that field out. */
  columnHeaders?: Record<string, string>;
}

export interface Table<Field extends string> {
  recordNoun: Sheet['recordNoun'];
  headers: string[];
  columns: Columns<Field>;
  /** Only the fields that the file has. */
  columnIndexes: Map<Field, number>;
  /** The records below the header. */
  records: SheetRecord[];
}

/** The leading record that names the most fields, or the first with several cells if none names two. */
function findHeaderIndex(
  { recordNoun, records }: Sheet,
  matchers: ColumnMatcher<string>[],
): number {
  if (recordNoun === 'Feature') return 0;
  const scores = records.slice(0, HEADER_SEARCH_DEPTH).map(({ cells }) => {
    const minScore = cells.filter(Boolean).length > 1 ? 1 : 0;
    return Math.max(minScore, findPresentColumns(matchers, cells).length);
  });
  return scores.indexOf(Math.max(...scores));
}

function splitAtHeader<Field extends string>(sheet: Sheet, matchers: ColumnMatcher<Field>[]) {
  const headerIndex = findHeaderIndex(sheet, matchers);
  const headers = sheet.records[headerIndex]?.cells.map(cell => cell.trim()) ?? [];
  const presentColumns = findPresentColumns(matchers, headers);
  return {
    ...sheet,
    headers,
    records: sheet.records.slice(headerIndex + 1),
    missingColumns: matchers.filter(
      column => column.isRequired && !presentColumns.includes(column),
    ),
  };
}

function listSheetNames(sheets: Sheet[]): string {
  return sheets.map(({ name }) => `"${name}"`).join(', ');
}

function filterSheets(sheets: Sheet[], sheetName: string | undefined): Sheet[] {
  if (sheetName === undefined) return sheets;
  const namedSheet = sheets.find(({ name }) => toMatchKey(name) === toMatchKey(sheetName));
  if (namedSheet) return [namedSheet];
  const hint = sheets[0]?.name ? `It has ${listSheetNames(sheets)}.` : 'It is not a workbook.';
  throw new AgencyError(`The file has no sheet "${sheetName}". ${hint}`);
}

export async function readTable<Field extends string>(
  columns: Columns<Field>,
  { filePath, sheetName, columnHeaders = {} }: TableOptions,
): Promise<Table<Field>> {
  const matchers = applyColumnOverrides(columns, columnHeaders);
  const sheets = await readSheets(filePath, cells => findPresentColumns(matchers, cells).length);
  const candidates = filterSheets(sheets, sheetName)
    .filter(sheet => sheet.records.length > 0)
    .map(sheet => splitAtHeader(sheet, matchers))
    .sort((a, b) => a.missingColumns.length - b.missingColumns.length);
  if (!candidates[0]) throw new AgencyError(`${filePath} is empty.`);

  const completeSheets = candidates.filter(sheet => sheet.missingColumns.length === 0);
  if (completeSheets.length > 1) {
    throw new AgencyError(
      `Several sheets could be imported: ${listSheetNames(completeSheets)}. Choose one with --sheet.`,
    );
  }

  const { recordNoun, headers, records, missingColumns } = candidates[0];
  if (missingColumns.length > 0) {
    const headerList = headers.filter(Boolean).slice(0, MAX_LISTED_HEADERS).map(quoteCell);
    throw new AgencyError(
      `The file lacks a required column. Its headers are: ${headerList.join(', ') || 'none'}.`,
      missingColumns.map(
        ({ expectedHeader, optionName }) =>
          `No "${expectedHeader}" column. Add it, or name its header with --column ${optionName}="HEADER".`,
      ),
    );
  }
  assertRowCount(records.length);
  const columnIndexes = mapColumnIndexes(matchers, headers, records);
  return { recordNoun, headers, columns, columnIndexes, records };
}
