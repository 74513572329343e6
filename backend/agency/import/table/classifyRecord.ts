import type { Table } from './readTable';
import type { SheetRecord } from './Sheet';

const TOTAL_LABEL_PATTERN = /^((grand |sub-?)?totals?|sum)\b|\btotals?:?$/i;
const BARE_TOTAL_LABEL_PATTERN = /^((grand |sub-?)?totals?|sum):?$/i;

function isTotalsRow(filledCells: string[], headerCount: number): boolean {
  const labels = filledCells.filter(cell => /^\p{L}/u.test(cell));
  if (labels.length === 1 && labels.every(label => BARE_TOTAL_LABEL_PATTERN.test(label))) {
    return true;
  }
  // "Kennebec Total" is a totals row, and a shop named "Total Outdoors" is not.
  const isSparse = filledCells.length <= headerCount / 2;
  const hasCoordinate = filledCells.some(cell => /^-\d{2,3}[.,]\d+$/.test(cell));
  return isSparse && !hasCoordinate && labels.some(label => TOTAL_LABEL_PATTERN.test(label));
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
  const mentionsTotal = filledCells.some(cell => TOTAL_LABEL_PATTERN.test(cell));
  if (mentionsTotal && isTotalsRow(filledCells, headers.length)) return 'totals';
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
