import { isInsideBoundary } from '../../../../domain/geo/boundary';
import { formatPosition } from '../../../../domain/format/formatNumber';
import type { Position } from '../../../../domain/geo/position';
import { stateBoundary } from '../../../../region/boundary';
import { region } from '../../../../region/region';
import { addToGroup } from '../collections';
import type { Columns } from '../table/columns';
import type { Row } from '../table/Row';
import { parseCoordinate } from '../values/parseCoordinate';

export const locationColumns = {
  town: {
    headers: ['Town', 'City', 'City/Town', 'Town/City', 'Town Name', 'Municipality', 'MCD'],
    fallbackHeaders: ['Township'],
  },
  county: { headers: ['County', 'County Name'] },
  latitude: {
    headers: ['Latitude', 'Lat', 'Lat DD', 'Decimal Latitude'],
    fallbackHeaders: ['Y Coord', 'Y Coordinate', 'Point Y', 'Y'],
  },
  longitude: {
    headers: ['Longitude', 'Lng', 'Lon', 'Long', 'Lon DD', 'Long DD', 'Decimal Longitude'],
    fallbackHeaders: ['X Coord', 'X Coordinate', 'Point X', 'X'],
  },
} satisfies Columns<string>;

export function isInState(position: Position): boolean {
  return isInsideBoundary(position, stateBoundary);
}

/** Null when `position` is in the state. */
export function findPositionError(position: Position): string | null {
  if (isInState(position)) return null;
  const { lat, lng } = position;
  const text = formatPosition(position);
  if (isInState({ lat: lng, lng: lat })) return `${text} has latitude and longitude swapped`;
  if (isInState({ lat, lng: -lng })) {
    return `${text} is outside ${region.name}; the longitude lacks its minus sign`;
  }
  return `${text} is outside ${region.name}`;
}

/** The reader checks each distinct position against the boundary once. */
export function createPositionReader() {
  const checkedPositionsByLat = new Map<number, Position[]>();

  return function readPosition(row: Row<'latitude' | 'longitude'>): Position | null {
    const lat = row.readOptional('latitude', parseCoordinate);
    const lng = row.readOptional('longitude', parseCoordinate);
    if (lat === null && lng === null) return null;
    if (lat === null || lng === null) {
      throw row.createError('a position needs both values', 'latitude', 'longitude');
    }
    const checkedPosition = checkedPositionsByLat.get(lat)?.find(checked => checked.lng === lng);
    if (checkedPosition) return checkedPosition;

    const position = { lat, lng };
    const error = findPositionError(position);
    if (error) throw row.createError(error, 'latitude', 'longitude');
    addToGroup(checkedPositionsByLat, lat, position);
    return position;
  };
}
