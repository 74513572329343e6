import { sql } from 'kysely';
import { getYear } from '../../../../domain/dates/calendarDate';
import { formatNumber } from '../../../../domain/format/formatNumber';
import type { Database } from '../../../db/database';
import { toAnyOf } from '../bulkQueries';
import { splitIntoChunks } from '../collections';
import type { ImportJob } from '../ImportJob';
import type { NewStocking, StockingDifference, StoredStocking } from './compareStockings';
import type { DateSpan } from './findDateSpan';

const ROWS_PER_STATEMENT = 20_000;

/** The stockings of every calendar year that the span touches. */
export function loadStockingsInYears(
  db: Database,
  { from, to }: DateSpan,
): Promise<StoredStocking[]> {
  return db
    .selectFrom('stockings')
    .selectAll()
    .where('date', '>=', `${getYear(from)}-01-01`)
    .where('date', '<=', `${getYear(to)}-12-31`)
    .orderBy('id')
    .execute();
}

export async function deleteStockings(db: Database, stockings: StoredStocking[]): Promise<void> {
  const ids = stockings.map(stocking => stocking.id);
  await db.deleteFrom('stockings').where('id', '=', toAnyOf(ids)).execute();
}

export async function updateStockings(db: Database, changes: StockingDifference['changed']) {
  await sql`
    update stockings set count = corrected.count, size_inches = corrected.size_inches
    from unnest(
      ${changes.map(({ stored }) => stored.id)}::integer[],
      ${changes.map(({ stocking }) => stocking.count)}::integer[],
      ${changes.map(({ stocking }) => stocking.sizeInches)}::double precision[]
    ) as corrected (id, count, size_inches)
    where stockings.id = corrected.id
  `.execute(db);
}

export async function insertStockings({ db, options }: ImportJob, stockings: NewStocking[]) {
  for (const [index, chunk] of splitIntoChunks(stockings, ROWS_PER_STATEMENT).entries()) {
    if (index > 0) {
      const savedCount = formatNumber(index * ROWS_PER_STATEMENT);
      options.onProgress?.(`Saved ${savedCount} of ${formatNumber(stockings.length)} stockings`);
    }
    await sql`
      insert into stockings (place_id, species, count, size_inches, date)
      select * from unnest(
        ${chunk.map(stocking => stocking.placeId)}::text[],
        ${chunk.map(stocking => stocking.species)}::text[],
        ${chunk.map(stocking => stocking.count)}::integer[],
        ${chunk.map(stocking => stocking.sizeInches)}::double precision[],
        ${chunk.map(stocking => stocking.date)}::date[]
      )
    `.execute(db);
  }
}

/** Sets `updatedAt` on the waters of `stockings`. */
export async function touchWaters({ db, getCurrentTime }: ImportJob, stockings: NewStocking[]) {
  const placeIds = [...new Set(stockings.map(stocking => stocking.placeId))];
  await db
    .updateTable('places')
    .set({ updatedAt: getCurrentTime().toISOString() })
    .where('id', '=', toAnyOf(placeIds))
    .execute();
}
