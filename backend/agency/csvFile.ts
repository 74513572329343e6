import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { stringify } from 'csv-stringify/sync';

export type CsvValue = string | number | null;

/** Reports hold personal data. */
export const OWNER_ONLY_FILE_MODE = 0o600;

/** Spreadsheets skip leading white space, and read the full-width signs as formulas too. */
const FORMULA_START_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
const NEGATIVE_NUMBER_PATTERN = /^-\d+([.,]\d+)?$/;

function escapeFormula(text: string): string {
  const isFormula = FORMULA_START_PATTERN.test(text) && !NEGATIVE_NUMBER_PATTERN.test(text);
  return isFormula ? `'${text}` : text;
}

/** CSV that Excel opens as UTF-8, and in which no cell can become a formula. */
export function formatCsv(rows: CsvValue[][]): string {
  return stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    cast: { string: escapeFormula },
  });
}

export function writeCsvFile(filePath: string, rows: CsvValue[][]): Promise<void> {
  return writeFile(filePath, formatCsv(rows), { mode: OWNER_ONLY_FILE_MODE });
}

/** Never an existing file, in which the clerk may have begun to work. */
export function chooseUnusedCsvPath(basePath: string): string {
  let filePath = `${basePath}.csv`;
  for (let suffix = 2; existsSync(filePath); suffix++) filePath = `${basePath}-${suffix}.csv`;
  return filePath;
}
