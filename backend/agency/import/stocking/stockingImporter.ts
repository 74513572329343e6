import { AgencyError } from '../../AgencyError';
import type { Importer } from '../ImportJob';
import { loadPlaceRecords } from '../places/PlaceRecord';
import { loadPlaceIds, prunePlaces } from '../places/prunePlaces';
import { savePlaces } from '../places/savePlaces';
import { createRelocationCheck } from './createRelocationCheck';
import { describeTotals, listChanges } from './describeStockings';
import { findDateSpan } from './findDateSpan';
import { findDifference } from './findDifference';
import { matchWaters } from './matchWaters';
import { parseStockingRows, stockingColumns, type StockingField } from './parseStockingRows';
import {
  deleteStockings,
  insertStockings,
  loadStockingsInYears,
  touchWaters,
  updateStockings,
} from './stockingQueries';
import { createUnmatchedError, describeUnmatchedWater, skipUnmatchedRows } from './unmatchedRows';

export const stockingImporter: Importer<StockingField> = {
  columns: stockingColumns,

  async importTable(job) {
    const { db, summary, options } = job;
    const { rows, zeroCountDates } = parseStockingRows(job);
    summary.notes.push(`The file holds ${describeTotals(rows)}.`);

    const dateSpan = findDateSpan(options, [...zeroCountDates, ...rows.map(row => row.date)]);
    const storedInYears = await loadStockingsInYears(db, dateSpan);
    const storedPlaces = await loadPlaceRecords(db);
    const places = storedPlaces.map(place => ({ ...place }));
    const isRelocation = createRelocationCheck(options, storedInYears);
    const { matchedWaters, unmatchedWaters } = matchWaters(places, rows, isRelocation);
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
    const difference = findDifference(job, { stockings, storedInYears, dateSpan, places });
    const { added, changed, removed } = difference;
    if (hasUnmatchedRows && changed.length + removed.length > 0) {
      throw new AgencyError(
        '--replace could remove the published stockings of these unmatched rows. Correct them first.',
        unmatchedWaters.map(describeUnmatchedWater),
      );
    }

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
