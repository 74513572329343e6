import { join, parse } from 'node:path';
import { formatNumber } from '../../../../domain/format/formatNumber';
import { AgencyError } from '../../AgencyError';
import { formatCount } from '../../formatCount';
import { chooseUnusedCsvPath, writeCsvFile } from '../../csvFile';
import { truncateList } from '../describeSummary';
import type { ImportJob } from '../ImportJob';
import type { UnmatchedWater } from './matchWaters';

const MAX_LISTED_ROW_NUMBERS = 5;

export function describeUnmatchedWater({ rows, reason }: UnmatchedWater): string {
  const rowNumbers = rows.map(row => String(row.record.number));
  const rowList = truncateList(rowNumbers, MAX_LISTED_ROW_NUMBERS).join(', ');
  return `${rows.length === 1 ? 'Row' : 'Rows'} ${rowList}: ${reason}.`;
}

export function createUnmatchedError(unmatchedWaters: UnmatchedWater[]): AgencyError {
  const rowCount = unmatchedWaters.flatMap(({ rows }) => rows).length;
  return new AgencyError(
    `No single known water matches ${formatCount(rowCount, 'row')} without a position. ` +
      'Correct the name or town, add a latitude and longitude, or publish the rest with --skip-unmatched.',
    unmatchedWaters.map(describeUnmatchedWater),
  );
}

/** Writes the rows' recognized columns as a file that can be corrected and imported. */
export async function skipUnmatchedRows(
  { table, options, summary }: ImportJob,
  unmatchedWaters: UnmatchedWater[],
  directory: string,
): Promise<void> {
  const entries = unmatchedWaters
    .flatMap(({ rows, reason }) => rows.map(({ record, count }) => ({ ...record, count, reason })))
    .sort((a, b) => a.number - b.number);
  const fishCount = entries.reduce((sum, { count }) => sum + count, 0);
  summary.skippedRows.set(
    `unmatched, ${formatNumber(fishCount)} fish`,
    entries.map(entry => entry.number),
  );
  if (options.isDryRun) return;

  const usedIndexes = [...table.columnIndexes.values()].sort((a, b) => a - b);
  const selectUsedCells = (cells: string[]) => usedIndexes.map(index => cells[index] ?? '');
  const outputPath = chooseUnusedCsvPath(
    join(directory, `${parse(options.filePath).name}-unmatched`),
  );
  await writeCsvFile(outputPath, [
    [...selectUsedCells(table.headers), 'Source Row', 'Problem'],
    ...entries.map(({ cells, number, reason }) => [...selectUsedCells(cells), number, reason]),
  ]);
  summary.notes.push(`Correct the unmatched rows in ${outputPath} and import it with --add.`);
}
