import { randomUUID } from 'node:crypto';
import type { DataContext } from '../../backend/context';
import type { Place, Stocking } from '../../domain/places/place';

export const AUGUSTA = { lat: 44.3106, lng: -69.7795 };
export const GREENVILLE = { lat: 45.4595, lng: -69.5906 };

const KM_PER_DEGREE_LATITUDE = 111.195;

export function offsetNorth(origin, distanceKm: number) {
  return { lat: origin.lat + distanceKm / KM_PER_DEGREE_LATITUDE, lng: origin.lng };
}

/** A straight reach of about 60 km from west to east, with vertices only at its ends. */
export function buildRiverGeometry(midpoint) {
  const coordinates = [-0.377, 0.377].map(lngOffset => [midpoint.lng + lngOffset, midpoint.lat]);
  return { type: 'LineString', coordinates };
}

type PlaceOverrides = Partial<Omit<Place, 'stockings'>> & { stockings?: Partial<Stocking>[] };

export function buildPlace({ stockings = [], ...overrides }: PlaceOverrides = {}): Place {
  const id = overrides.id ?? randomUUID().slice(0, 8);
  return {
    id,
    type: 'stocked_water',
    name: 'Test Pond',
    town: 'Augusta',
    county: 'Kennebec',
    ...AUGUSTA,
    geometry: null,
    hours: null,
    phone: null,
    amenities: [],
    updatedAt: '2026-10-01T12:00:00.000Z',
    stockings: stockings.map((stocking, index) => ({
      id: `${id}-${index}`,
      placeId: id,
      species: 'Brook trout',
      count: 500,
      sizeInches: 10,
      date: '2026-10-01',
      ...stocking,
    })),
    ...overrides,
  };
}

/** Inserts the place and logs a publication, as the agency command does. */
export async function insertPlace({ db, getCurrentTime }: DataContext, overrides?: PlaceOverrides) {
  const place = buildPlace(overrides);
  const { stockings, ...placeColumns } = place;
  await db.insertInto('places').values(placeColumns).execute();
  for (const { id, ...stockingColumns } of stockings) {
    await db.insertInto('stockings').values(stockingColumns).execute();
  }
  const publishedAt = getCurrentTime().toISOString();
  await db
    .insertInto('publications')
    .values({ kind: 'places', source: 'test', summary: '1 added', publishedAt })
    .execute();
  return place;
}
