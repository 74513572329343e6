import { getYear, type CalendarDate } from '../../../../domain/dates/calendarDate';
import { formatNumber } from '../../../../domain/format/formatNumber';
import { AgencyError } from '../../AgencyError';
import { formatCount } from '../../formatCount';
import type { Change, Importer, ImportJob } from '../ImportJob';
import { describePlace, loadPlaceRecords, type PlaceRecord } from '../places/PlaceRecord';
import { loadPlaceIds, prunePlaces } from '../places/prunePlaces';
import { savePlaces } from '../places/savePlaces';
import { compareStockings, type NewStocking, type StockingDifference } from './compareStockings';
import { matchWaters } from './matchWaters';
import { parseStockingRows, stockingColumns, type StockingField } from './parseStockingRows';
import {
  deleteStockings,
  insertStockings,
  loadStockings,
  touchWaters,
  updateStockings,
} from './stockingQueries';
import { createUnmatchedError, skipUnmatchedRows } from './unmatchedRows';

function describeTotals(stockings: Pick<NewStocking, 'count' | 'species'>[]): string {
  const fishCount = stockings.reduce((sum, { count }) => sum + count, 0);
  const speciesCount = new Set(stockings.map(({ species }) => species)).size;
  return `${formatCount(stockings.length, 'stocking')}, ${formatNumber(fishCount)} fish, ${speciesCount} species`;
}

function listChanges(difference: StockingDifference, places: PlaceRecord[]): Change[] {
  const labelsById = new Map(places.map(place => [place.id, describePlace(place)]));
  const describeFish = ({ count, species, sizeInches }: NewStocking) =>
    `${count} ${species}${sizeInches ? `, ${sizeInches} in` : ''}`;
  const toChange = (action: Change['action'], stocking: NewStocking, suffix = ''): Change => ({
    action,
    noun: 'stocking',
    description: `${stocking.date} ${labelsById.get(stocking.placeId)}: ${describeFish(stocking)}${suffix}`,
  });
  return [
    ...difference.added.map(stocking => toChange('added', stocking)),
    ...difference.changed.map(({ stored, stocking }) =>
      toChange('changed', stored, ` (the file has ${describeFish(stocking)})`),
    ),
    ...difference.removed.map(stocking => toChange('removed', stocking)),
  ];
}

/** Compares the file with what is stored in its date span, as `options.mode` directs. */
async function findDifference(
  { db, options, summary }: ImportJob,
  stockings: NewStocking[],
  zeroCountDates: CalendarDate[],
  places: PlaceRecord[],
): Promise<StockingDifference> {
  const spanDates = [
    options.dateSpan?.from ?? [],
    options.dateSpan?.to ?? [],
    zeroCountDates,
  ].flat();
  const dates = [...new Set([...spanDates, ...stockings.map(({ date }) => date)])].sort();
  const [from, to] = [dates[0], dates.at(-1)];
  if (!from || !to || stockings.length === 0) return { added: [], changed: [], removed: [] };

  const storedInYears = await loadStockings(db, {
    from: `${getYear(from)}-01-01`,
    to: `${getYear(to)}-12-31`,
  });
  const storedInSpan = storedInYears.filter(({ date }) => date >= from && date <= to);
  const { added, changed, removed } = compareStockings(stockings, storedInSpan);
  if (options.mode === 'add') {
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
  const outsideCount = storedInYears.length - storedInSpan.length;
  if (outsideCount > 0) {
    summary.notes.push(
      `Kept ${formatCount(outsideCount, 'stocking')} of the same year outside the file's dates, ${from} to ${to}. ` +
        'If the file covers a longer span, give it with --from and --to.',
    );
  }
  return { added, changed, removed };
}

export const stockingImporter: Importer<StockingField> = {
  columns: stockingColumns,

  async importTable(job) {
    const { db, summary, options } = job;
    const { rows, zeroCountDates } = parseStockingRows(job);
    summary.notes.push(`The file holds ${describeTotals(rows)}.`);

    const storedPlaces = await loadPlaceRecords(db);
    const places = storedPlaces.map(place => ({ ...place }));
    const { matchedWaters, unmatchedWaters } = matchWaters(places, rows);
    const hasUnmatchedRows = unmatchedWaters.length > 0;
    if (hasUnmatchedRows && !options.unmatchedDirectory)
      throw createUnmatchedError(unmatchedWaters);

    const stockings = matchedWaters.flatMap(({ place, rows: waterRows }) =>
      waterRows.map(({ date, species, count, sizeInches }) => ({
        placeId: place.id,
        date,
        species,
        count,
        sizeInches,
      })),
    );
    const difference = await findDifference(job, stockings, zeroCountDates, places);
    const { added, changed, removed } = difference;

    await deleteStockings(db, removed);
    const stockedIds = await loadPlaceIds(db, 'stockings');
    for (const { place } of matchedWaters) stockedIds.add(place.id);
    const affectedIds = new Set(removed.map(({ placeId }) => placeId));
    const emptiedWaters = places.filter(({ id }) => affectedIds.has(id) && !stockedIds.has(id));
    await savePlaces(job, storedPlaces, await prunePlaces(db, places, new Set(emptiedWaters)));

    await updateStockings(db, changed);
    await insertStockings(job, added);
    await touchWaters(job, [...added, ...changed.map(({ stored }) => stored), ...removed]);
    summary.unchangedCount = stockings.length - added.length - changed.length;
    summary.changes = [...summary.changes, ...listChanges(difference, places)];

    if (hasUnmatchedRows && options.unmatchedDirectory) {
      summary.notes.push(`Known waters match ${describeTotals(stockings)}.`);
      await skipUnmatchedRows(job, unmatchedWaters, options.unmatchedDirectory);
    }
  },
};
