import { readFile, stat } from 'node:fs/promises';
import { formatNumber } from '../../../../domain/format/formatNumber';
import { AgencyError } from '../../AgencyError';

export const MAX_FILE_MEGABYTES = 25;
export const MAX_UNPACKED_MEGABYTES = 100;
export const MAX_ROW_COUNT = 250_000;
/** As many as a spreadsheet has. */
const MAX_COLUMN_COUNT = 16_384;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Checks the size before reading any of the file. */
export async function readLimitedFile(filePath: string): Promise<Buffer> {
  const stats = await stat(filePath);
  if (!stats.isFile()) throw new AgencyError(`${filePath} is not a file.`);
  const megabytes = stats.size / BYTES_PER_MEGABYTE;
  if (megabytes > MAX_FILE_MEGABYTES) {
    throw new AgencyError(
      `${filePath} is ${formatNumber(megabytes)} MB, over the limit of ${MAX_FILE_MEGABYTES} MB.`,
    );
  }
  return readFile(filePath);
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new AgencyError(`The file is over the limit of ${formatNumber(MAX_ROW_COUNT)} rows.`);
  }
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new AgencyError(
      `The file is over the limit of ${formatNumber(MAX_COLUMN_COUNT)} columns.`,
    );
  }
}
