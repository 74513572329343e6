import type { Timestamp } from '../../../domain/dates/timestamp';
import type { Place } from '../../../domain/places/place';
import type { Database } from '../../db/database';

export async function findPlacesPublishedAt(db: Database): Promise<Timestamp | undefined> {
  const publication = await db
    .selectFrom('publications')
    .select('publishedAt')
    .where('kind', 'in', ['places', 'stocking'])
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return publication?.publishedAt;
}

export async function listLawPlaceIds(db: Database): Promise<string[]> {
  const rows = await db.selectFrom('lawSectionPlaces').select('placeId').distinct().execute();
  return rows.map(row => row.placeId);
}

/** In a total order, so that every server copy computes the same ETag. */
export async function listPlaces(db: Database): Promise<Place[]> {
  const placeRows = await db
    .selectFrom('places')
    .select(['id', 'type', 'name', 'town', 'county', 'lat', 'lng', 'geometry'])
    .select(['hours', 'phone', 'amenities', 'updatedAt'])
    .orderBy('id')
    .execute();
  const stockingRows = await db
    .selectFrom('stockings')
    .select(['id', 'placeId', 'species', 'count', 'sizeInches', 'date'])
    .orderBy('date', 'desc')
    .orderBy('count', 'desc')
    .orderBy('id')
    .execute();

  const placesById = new Map<string, Place>(
    placeRows.map(row => [row.id, { ...row, stockings: [] }]),
  );
  for (const row of stockingRows) {
    placesById.get(row.placeId)?.stockings.push({ ...row, id: String(row.id) });
  }
  return [...placesById.values()];
}
