import type { Database } from '../../../db/database';
import { isWaterType, type PlaceRecord } from './PlaceRecord';

export async function loadPlaceIds(db: Database, tableName: 'stockings' | 'lawSectionPlaces') {
  const rows = await db.selectFrom(tableName).select('placeId').distinct().execute();
  return new Set(rows.map(row => row.placeId));
}

/**
 * Returns `places` without those of `candidates` that nothing else publishes. One that a places
 * file lists, or that a law names, stays under the type that this gives it.
 */
export async function prunePlaces(
  db: Database,
  places: PlaceRecord[],
  candidates: Set<PlaceRecord>,
): Promise<PlaceRecord[]> {
  const lawPlaceIds = await loadPlaceIds(db, 'lawSectionPlaces');
  return places.flatMap(place => {
    if (!candidates.has(place)) return [place];
    if (place.listedType) return [{ ...place, type: place.listedType }];
    if (!lawPlaceIds.has(place.id)) return [];
    return [{ ...place, type: isWaterType(place.type) ? 'special_law_water' : place.type }];
  });
}
