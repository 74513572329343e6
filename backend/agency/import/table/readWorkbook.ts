import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { AgencyError } from '../../AgencyError';
import { BYTES_PER_MEGABYTE, MAX_UNPACKED_MEGABYTES } from './limits';
import { hasContent, toCellText, type Sheet } from './Sheet';

/** Reads the archive's directory only. */
function getUnpackedSize(archive: Buffer): number {
  let byteCount = 0;
  unzipSync(archive, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  if (getUnpackedSize(bytes) > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new AgencyError(
      `The workbook unpacks to over the limit of ${MAX_UNPACKED_MEGABYTES} MB. Save the sheet as CSV.`,
    );
  }
  const sheets = await readExcelFile(bytes);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    recordNoun: 'Row',
    records: data
      .map((cells, index) => ({ number: index + 1, cells: cells.map(toCellText) }))
      .filter(hasContent),
  }));
}
