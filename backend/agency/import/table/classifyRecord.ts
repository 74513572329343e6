import type { Table } from './readTable';
import type { SheetRecord } from './Sheet';

const TOTAL_LABEL_PATTERN = /^((grand |sub-?)?totals?|sum)\b|\btotals?:?$/i;
const DATE_OR_LONGITUDE_PATTERN = /\d[-/.]\w+[-/.]\d|\d, \d{4}|^-\d{2,3}[.,]\d+$/;

/** A label such as "Total" or "Kennebec Total", with sums and little else. */
function isTotalsRow(filledCells: string[], headerCount: number): boolean {
  if (!filledCells.some(cell => TOTAL_LABEL_PATTERN.test(cell))) return false;
  const labelCount = filledCells.filter(cell => /^\p{L}/u.test(cell)).length;
  if (labelCount === 1 && /^(grand )?totals?:?$/i.test(filledCells[0] ?? '')) return true;
  // A shop named "Total Outdoors", or a stocking with the note "500 total".
  if (filledCells.some(cell => DATE_OR_LONGITUDE_PATTERN.test(cell))) return false;

  const hasSums = filledCells.length > labelCount;
  return labelCount === 1 || (labelCount === 2 && hasSums && filledCells.length < headerCount);
}

/** Why a record below the header holds no data, or null when it may. */
export function classifyRecord(
  { headers, recordNoun }: Table<string>,
  { cells }: SheetRecord,
  isBelowData: boolean,
): string | null {
  if (recordNoun === 'Feature') return null;
  if (headers.every((header, index) => header === (cells[index] ?? ''))) return 'repeated header';

  const filledCells = cells.filter(Boolean);
  if (isTotalsRow(filledCells, headers.length)) return 'totals';
  const isComment = filledCells.length === 1 && /^[#*]/.test(cells[0] ?? '');
  return isBelowData || isComment ? 'note' : null;
}

/** The index of the first footnote: one of the one-cell records that end a table, after a gap. */
export function findFootnoteIndex(records: SheetRecord[]): number {
  const lastDataIndex = records.findLastIndex(({ cells }) => cells.filter(Boolean).length > 1);
  const footnoteIndex = records.findIndex(
    ({ number }, index) =>
      index > lastDataIndex && number > (records[index - 1]?.number ?? Infinity) + 1,
  );
  return footnoteIndex === -1 ? records.length : footnoteIndex;
}
