import { CsvError, parse, type Options } from 'csv-parse/sync';
import { AgencyError } from '../../AgencyError';
import { assertRowCount } from './limits';
import { hasContent, HEADER_SEARCH_DEPTH, type Sheet } from './Sheet';

export type CountKnownHeaders = (cells: string[]) => number;

const DELIMITERS = [',', ';', '\t', '|'];
const PREVIEW_BYTES = 64 * 1024;
/** Excel can save this many rows, nearly all of them empty. */
const MAX_SPREADSHEET_ROWS = 1_048_576;

const parserOptions: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // An inch mark, as in 10", is a quote inside an unquoted cell.
  relax_quotes: true,
  trim: true,
};

/** The delimiter under which some leading row has the most known headers. */
function chooseDelimiter(bytes: Buffer, countKnownHeaders: CountKnownHeaders) {
  const scores = DELIMITERS.map(delimiter => {
    const previewRows = parse(bytes.subarray(0, PREVIEW_BYTES), {
      ...parserOptions,
      delimiter,
      to: HEADER_SEARCH_DEPTH,
      skip_records_with_empty_values: true,
      skip_records_with_error: true,
    });
    return Math.max(0, ...previewRows.map(countKnownHeaders));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

export function readCsv(bytes: Buffer, countKnownHeaders: CountKnownHeaders): Sheet {
  const delimiter = chooseDelimiter(bytes, countKnownHeaders);
  try {
    const rows = parse(bytes, { ...parserOptions, delimiter, to: MAX_SPREADSHEET_ROWS + 1 });
    if (rows.length > MAX_SPREADSHEET_ROWS) assertRowCount(rows.length);
    const records = rows.map((cells, index) => ({ number: index + 1, cells })).filter(hasContent);
    return { name: '', recordNoun: 'Row', records };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new AgencyError(
      `Row ${Number(error.records) + 1} is not valid CSV: a quotation mark is unclosed or misplaced.`,
    );
  }
}
