import type { Database } from '../../../db/database';
import { isWaterType, type PlaceRecord } from './PlaceRecord';

export async function loadPlaceIds(db: Database, tableName: 'stockings' | 'lawSectionPlaces') {
  const rows = await db.selectFrom(tableName).select('placeId').distinct().execute();
  return new Set(rows.map(row => row.placeId));
}

/**
 * Returns `places` without those of `unstockedPlaces` that nothing else publishes. A water that a
 * places file lists, or that a law names, stays under that type.
 */
export async function prunePlaces(
  db: Database,
  places: PlaceRecord[],
  unstockedPlaces: Set<PlaceRecord>,
): Promise<PlaceRecord[]> {
  const lawPlaceIds = await loadPlaceIds(db, 'lawSectionPlaces');
  return places.flatMap(place => {
    if (!unstockedPlaces.has(place)) return [place];
    const hasSpecialLaw = isWaterType(place.type) && lawPlaceIds.has(place.id);
    const type = place.listedType ?? (hasSpecialLaw ? 'special_law_water' : null);
    return type ? [{ ...place, type }] : [];
  });
}
