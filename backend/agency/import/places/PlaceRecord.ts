import type { Place, PlaceType } from '../../../../domain/places/place';
import type { Database } from '../../../db/database';
import type { PlaceSource } from '../../../modules/places/tables';
import { toMatchKey } from '../names/matchKey';

export type PlaceRecord = Omit<Place, 'stockings' | 'updatedAt'> & PlaceSource;

export function isWaterType(type: PlaceType): boolean {
  return type === 'stocked_water' || type === 'special_law_water';
}

/** A river has one code, and a place for each town in which it is stocked. */
export function isFlowingWater({ type, name }: PlaceRecord): boolean {
  return isWaterType(type) && /\b(River|Stream|Brook|Creek|Outlet|Canal)( \(.*\))?$/.test(name);
}

/** The places that a file of `type` may name. Both water types count: one water is one place. */
export function selectComparable(places: PlaceRecord[], type: PlaceType): PlaceRecord[] {
  return places.filter(place =>
    isWaterType(type) ? isWaterType(place.type) : place.type === type,
  );
}

export function hasTown(place: PlaceRecord, town: string): boolean {
  return place.towns.map(toMatchKey).includes(toMatchKey(town));
}

export function describePlace({ name, town }: Pick<Place, 'name' | 'town'>): string {
  return town ? `${name}, ${town}` : name;
}

export async function loadPlaceRecords(db: Database): Promise<PlaceRecord[]> {
  const rows = await db
    .selectFrom('places')
    .leftJoin('placeSources', 'placeSources.placeId', 'places.id')
    .selectAll('places')
    .select(['codes', 'towns', 'listedType'])
    .orderBy('id')
    .execute();
  return rows.map(({ updatedAt, codes, towns, ...place }) => ({
    ...place,
    codes: codes ?? [],
    towns: towns ?? (place.town ? [place.town] : []),
  }));
}
