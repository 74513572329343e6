/** A CSV file, a workbook's sheet or a layer of map features, with every cell as text. */
export interface Sheet {
  name: string;
  /** What messages call a record. */
  recordNoun: 'Row' | 'Feature';
  /** Without empty records. */
  records: SheetRecord[];
}

export interface SheetRecord {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  cells: string[];
  /** A feature's GeoJSON geometry, not yet validated. */
  geometry?: unknown;
}

/** How many records, counting titles and notes, may precede and include the header. */
export const HEADER_SEARCH_DEPTH = 30;

export function hasContent({ cells }: SheetRecord): boolean {
  return cells.some(cell => cell.trim() !== '');
}

/** A typed cell as the text that the value parsers read. Date cells carry their fields in UTC. */
export function toCellText(value: unknown): string {
  if (Array.isArray(value)) return value.join('|');
  if (!(value instanceof Date)) return String(value ?? '');
  if (Number.isNaN(value.getTime())) return '';
  // Excel stores a time as a fraction of a day, so 9:00 may be read as 8:59:59.999.
  const nearestSecond = new Date(Math.round(value.getTime() / 1000) * 1000);
  return nearestSecond.toISOString().slice(0, 19).replace('T00:00:00', '');
}
