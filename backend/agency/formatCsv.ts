import { stringify } from 'csv-stringify/sync';

export type CsvValue = string | number | null;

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
