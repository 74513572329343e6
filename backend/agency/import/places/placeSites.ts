import { getDistanceKm } from '../../../../domain/geo/distance';
import { findNearestPoint } from '../../../../domain/geo/nearestPoint';
import type { Position } from '../../../../domain/geo/position';
import type { PlaceType } from '../../../../domain/places/place';
import { groupBy, type NonEmptyArray } from '../collections';
import { toMatchKey } from '../names/matchKey';
import { findPin, mergeGeometries } from './geometry';
import { matchPlace } from './matchPlace';
import type { PlaceRow } from './parsePlaceRow';
import type { PlaceIndex } from './PlaceIndex';
import { hasTown, isWaterType, type PlaceRecord } from './PlaceRecord';
import { listDistinct } from './updatePlace';

/** How far from a shape the pin of the water that it outlines may lie. */
const MAX_PIN_OFFSET_KM = 2;

type LocatedRow = PlaceRow & { position: Position; isKnownPin: boolean };
export type PlaceSite = ReturnType<typeof mergeRows>;

/** The known water of this name on which the row's shape lies, preferring one in the row's town. */
function findOutlinedWater(index: PlaceIndex, { name, town, geometry }: PlaceRow) {
  if (!geometry) return undefined;
  const getOffsetKm = (place: PlaceRecord) =>
    getDistanceKm(place, findNearestPoint(place, geometry));
  const waters = index
    .findByName(name)
    .filter(place => isWaterType(place.type) && getOffsetKm(place) <= MAX_PIN_OFFSET_KM)
    .sort((a, b) => getOffsetKm(a) - getOffsetKm(b));
  return waters.find(place => town && hasTown(place, town)) ?? waters[0];
}

/** A row without a position, or with a known water's shape, takes the known place's pin. */
export function locateRow(index: PlaceIndex, placeRow: PlaceRow): LocatedRow {
  const { row, position } = placeRow;
  const withKnownPin = ({ lat, lng }: PlaceRecord) => ({
    ...placeRow,
    position: { lat, lng },
    isKnownPin: true,
  });
  if (position) {
    const water = findOutlinedWater(index, placeRow);
    return water ? withKnownPin(water) : { ...placeRow, position, isKnownPin: false };
  }
  const match = matchPlace(index, placeRow);
  if (typeof match !== 'string') return withKnownPin(match);
  throw row.createError(`it has no position, and ${match}`, 'latitude', 'longitude');
}

/** Parcels of one name are one place. Waters share names, so theirs need a town or a code too. */
function getSiteKey(type: PlaceType, row: LocatedRow): string {
  const { name, town, code, geometry, position, isKnownPin } = row;
  const nameKey = name.toLowerCase();
  if (geometry && !isWaterType(type)) return nameKey;
  if (geometry && !isKnownPin && (town || code)) return [nameKey, town, code].join('\n');
  return [nameKey, position.lat, position.lng].join('\n');
}

function mergeRows(rows: NonEmptyArray<LocatedRow>) {
  const [{ name, position, isKnownPin }] = rows;
  const geometry = mergeGeometries(rows.flatMap(row => row.geometry ?? []));
  const findValue = (key: 'county' | 'hours' | 'phone') =>
    rows.find(row => row[key])?.[key] ?? null;
  return {
    name,
    geometry,
    position: geometry && rows.length > 1 && !isKnownPin ? findPin(geometry) : position,
    towns: listDistinct(rows.map(row => row.town)),
    codes: listDistinct(rows.map(row => row.code)),
    county: findValue('county'),
    hours: findValue('hours'),
    phone: findValue('phone'),
    amenities: [...new Set(rows.flatMap(row => row.amenities))],
  };
}

export function groupIntoSites(rows: LocatedRow[], type: PlaceType): PlaceSite[] {
  return [...groupBy(rows, row => getSiteKey(type, row)).values()].map(mergeRows);
}

/** Areas whose names differ only in punctuation stay separate, and are probably misspellings. */
export function describeSimilarAreas(sites: PlaceSite[]): string[] {
  const areaNames = new Set(sites.filter(site => site.geometry).map(site => site.name));
  return [...groupBy(areaNames, toMatchKey).values()]
    .filter(names => names.length > 1)
    .map(
      names => `"${names.join('" and "')}" are separate places. To join them, spell them alike.`,
    );
}
