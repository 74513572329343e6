import { getPaths, type Geometry } from '../../../../domain/geo/geometry';
import type { Position } from '../../../../domain/geo/position';
import { knownAmenities, type PlaceType } from '../../../../domain/places/place';
import { toMatchKey } from '../names/matchKey';
import type { Columns } from '../table/columns';
import type { Row } from '../table/Row';
import {
  parseCode,
  parseCounty,
  parseLine,
  parseCommaList,
  parseProperName,
  parseTown,
  parseWaterName,
} from '../values/parseText';
import { featureGeometrySchema, findPin, toPosition } from './geometry';
import { launchColumns, readLaunch } from './readLaunch';
import { createPositionReader, findPositionError, locationColumns } from './location';
import { isWaterType } from './PlaceRecord';

const placeColumns = {
  name: {
    headers: ['Name', 'Place Name', 'Site Name', 'Business Name', 'Unit Name', 'WMA Name'],
    fallbackHeaders: [
      'Unit Nm',
      'GNIS Name',
      'Business',
      'Store',
      'Station',
      'Station Name',
      'Dealer',
      'Place',
      'Site',
    ],
  },
  ...locationColumns,
  hours: {
    headers: ['Hours', 'Opening Hours', 'Open Hours', 'Business Hours', 'Hours of Operation'],
  },
  phone: { headers: ['Phone', 'Phone Number', 'Telephone', 'Tel'] },
  amenities: { headers: ['Amenities'], fallbackHeaders: ['Facilities', 'Services', 'Activities'] },
  code: {
    headers: ['Code', 'Place Code', 'Site Code', 'Water Code', 'WATCODE'],
    fallbackHeaders: ['MIDAS'],
  },
  water: {
    headers: ['Water', 'Water Body', 'Water Name', 'Water Body Name'],
    fallbackHeaders: ['Lake', 'Lake Name'],
  },
} satisfies Columns<string>;

export type PlaceField = keyof typeof placeColumns | keyof typeof launchColumns;
export type PlaceRow = ReturnType<ReturnType<typeof createPlaceRowParser>>;

const knownAmenitiesByKey = new Map(
  Object.values(knownAmenities).map(name => [toMatchKey(name), name]),
);

function parseAmenities(text: string): string[] {
  return parseCommaList(text).map(name => knownAmenitiesByKey.get(toMatchKey(name)) ?? name);
}

function readFeatureLocation(row: Row<PlaceField>): {
  position: Position;
  geometry: Geometry | null;
} {
  const { data: shape } = featureGeometrySchema.safeParse(row.record.geometry);
  if (!shape) throw row.createError('its geometry is not one valid point, line or area');

  const isPoint = shape.type === 'Point';
  const vertices = isPoint ? [shape.coordinates] : getPaths(shape).flat();
  if (vertices.some(vertex => vertex.some(degrees => Math.abs(degrees) > 180))) {
    throw row.createError('its coordinates are not degrees; export the layer in WGS 84');
  }
  const position = isPoint ? toPosition(shape.coordinates) : findPin(shape);
  const error = findPositionError(position);
  if (error) throw row.createError(error);
  return { position, geometry: isPoint ? null : shape };
}

/** A launch needs a name or a water, and a water's name is usually in its Water column. */
export function getPlaceColumns(type: PlaceType): Columns<string> {
  if (type === 'water_access') return { ...placeColumns, ...launchColumns };
  const { name, water, ...otherColumns } = placeColumns;
  const nameColumn = isWaterType(type)
    ? {
        ...water,
        fallbackHeaders: [...name.headers, ...water.fallbackHeaders, ...name.fallbackHeaders],
      }
    : name;
  return { name: { ...nameColumn, isRequired: true }, ...otherColumns };
}

export function createPlaceRowParser(type: PlaceType) {
  const readPosition = createPositionReader();
  const parseName = isWaterType(type) ? parseWaterName : parseProperName;

  return (row: Row<PlaceField>) => {
    const launch = type === 'water_access' ? readLaunch(row) : null;
    const listedAmenities = row.readOptional('amenities', parseAmenities) ?? [];
    return {
      row,
      name: launch?.name ?? row.readRequired('name', parseName),
      town: row.readOptional('town', parseTown),
      county: row.readOptional('county', parseCounty),
      code: row.readOptional('code', parseCode),
      hours: row.readOptional('hours', parseLine),
      phone: row.readOptional('phone', parseLine),
      amenities: [...(launch?.amenities ?? []), ...listedAmenities],
      ...(row.record.geometry
        ? readFeatureLocation(row)
        : { position: readPosition(row), geometry: null }),
    };
  };
}
