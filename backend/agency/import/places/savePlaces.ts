import { toAnyOf, upsertRecords } from '../bulkQueries';
import { listChangedKeys } from '../compareRecords';
import type { ImportJob } from '../ImportJob';
import { describePlace, isWaterType, type PlaceRecord } from './PlaceRecord';

function splitRecord({ codes, towns, listedType, ...published }: PlaceRecord) {
  return { published, source: { placeId: published.id, codes, towns, listedType } };
}

function getNoun({ type }: PlaceRecord): string {
  return isWaterType(type) ? 'water' : 'place';
}

/**
 * Writes the difference between `storedPlaces` and `places`, records it in the summary,
 * and returns the ids of the added and changed places.
 */
export async function savePlaces(
  { db, summary, getCurrentTime }: ImportJob,
  storedPlaces: PlaceRecord[],
  places: PlaceRecord[],
): Promise<Set<string>> {
  const updatedAt = getCurrentTime().toISOString();
  const removedById = new Map(storedPlaces.map(place => [place.id, place]));
  const placeRows = [];
  const sourceRows = [];

  for (const place of places) {
    const storedPlace = removedById.get(place.id);
    removedById.delete(place.id);
    const stored = storedPlace && splitRecord(storedPlace);
    const { published, source } = splitRecord(place);
    if (!stored || listChangedKeys(stored.source, source).length > 0) sourceRows.push(source);

    const changedKeys = stored && listChangedKeys(stored.published, published);
    if (changedKeys?.length === 0) continue;
    placeRows.push({ ...published, updatedAt });
    summary.changes.push({
      action: changedKeys ? 'changed' : 'added',
      noun: getNoun(place),
      description: describePlace(place) + (changedKeys ? `: ${changedKeys.join(', ')}` : ''),
    });
  }
  for (const place of removedById.values()) {
    const description = describePlace(place);
    summary.changes.push({ action: 'removed', noun: getNoun(place), description });
  }

  await upsertRecords(db, 'places', 'id', placeRows);
  await upsertRecords(db, 'placeSources', 'placeId', sourceRows);
  await db
    .deleteFrom('places')
    .where('id', '=', toAnyOf([...removedById.keys()]))
    .execute();
  return new Set(placeRows.map(place => place.id));
}
