import { getYear } from '../../../../domain/dates/calendarDate';
import { AgencyError } from '../../AgencyError';
import { formatCount } from '../../formatCount';
import { groupBy } from '../collections';
import type { ImportJob } from '../ImportJob';
import type { PlaceRecord } from '../places/PlaceRecord';
import {
  compareStockings,
  type NewStocking,
  type StockingDifference,
  type StoredStocking,
} from './compareStockings';
import { listChanges } from './describeStockings';
import type { DateSpan } from './findDateSpan';

const MAX_REMOVALS_PER_ROW = 10;

interface DifferenceInput {
  stockings: NewStocking[];
  storedInYears: StoredStocking[];
  dateSpan: DateSpan;
  places: PlaceRecord[];
}

/** One mistyped year stretches the date span, and `--replace` would then erase whole seasons. */
function assertYearsAreCovered(stockings: NewStocking[], removed: NewStocking[]): void {
  const stockingsByYear = groupBy(stockings, ({ date }) => getYear(date));
  for (const [year, removals] of groupBy(removed, ({ date }) => getYear(date))) {
    const rowCount = stockingsByYear.get(year)?.length ?? 0;
    const hasOtherYears = rowCount < stockings.length;
    if (hasOtherYears && removals.length > MAX_REMOVALS_PER_ROW * (rowCount + 1)) {
      throw new AgencyError(
        `This would remove ${formatCount(removals.length, 'stocking')} of ${year}, a year for which the file has ${formatCount(rowCount, 'row')}. ` +
          'Look for a mistyped year, or confirm the span with --from and --to.',
      );
    }
  }
}

/** Compares the file with what is stored in its date span, as `options.mode` directs. */
export function findDifference(
  { options, summary, table }: ImportJob,
  { stockings, storedInYears, dateSpan: { from, to }, places }: DifferenceInput,
): StockingDifference {
  if (stockings.length === 0) return { added: [], changed: [], removed: [] };

  const storedInSpan = storedInYears.filter(({ date }) => date >= from && date <= to);
  const { added, changed, removed } = compareStockings(stockings, storedInSpan, {
    hasSizes: table.columnIndexes.has('size'),
  });
  if (options.mode === 'add') {
    if (changed.length > 0) {
      summary.notes.push(
        `Took ${formatCount(changed.length, 'row')} with a published stocking's water, date and species as another truckload. ` +
          'A correction needs --replace.',
      );
    }
    return {
      added: [...added, ...changed.map(({ stocking }) => stocking)],
      changed: [],
      removed: [],
    };
  }

  const missingCount = changed.length + removed.length;
  if (missingCount > 0 && options.mode !== 'replace') {
    throw new AgencyError(
      `The file lacks ${formatCount(missingCount, 'published stocking')} from ${from} to ${to}. ` +
        "If it is a correction, add --replace. If it is another hatchery's file, add --add.",
      listChanges({ added: [], changed, removed }, places).map(change => change.description),
    );
  }
  if (!options.dateSpan?.from) assertYearsAreCovered(stockings, removed);

  const outsideCount = storedInYears.length - storedInSpan.length;
  if (outsideCount > 0) {
    summary.notes.push(
      `Kept ${formatCount(outsideCount, 'stocking')} of the same year outside the file's dates, ${from} to ${to}. ` +
        'If the file covers a longer span, give it with --from and --to.',
    );
  }
  return { added, changed, removed };
}
