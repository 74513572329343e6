import polylabel from 'polylabel';
import { z } from 'zod';
import { getPaths, getPolygons, type Geometry, type Path } from '../../../../domain/geo/geometry';
import type { Position } from '../../../../domain/geo/position';
import { roundCoordinate } from '../values/parseCoordinate';
import { isInState } from './location';

const PIN_PRECISION_DEGREES = 0.0001;
const MAX_SAMPLED_VERTICES = 50;

/** Drops any elevation. */
const vertexSchema = z
  .tuple([z.number(), z.number()], z.unknown())
  .transform(([lng, lat]): Path[number] => [roundCoordinate(lng), roundCoordinate(lat)]);
const lineSchema = z.array(vertexSchema).min(2);
const polygonSchema = z.array(z.array(vertexSchema).min(4)).min(1);

export const featureGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: vertexSchema }),
  z
    .object({ type: z.literal('MultiPoint'), coordinates: z.tuple([vertexSchema]) })
    .transform(({ coordinates }) => ({ type: 'Point' as const, coordinates: coordinates[0] })),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema).min(1) }),
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
]);

export function toPosition([lng, lat]: Path[number]): Position {
  return { lat, lng };
}

/** A place has one geometry, so areas take precedence over lines. */
export function mergeGeometries(geometries: Geometry[]): Geometry | null {
  if (geometries.length <= 1) return geometries[0] ?? null;
  const polygons = geometries.flatMap(getPolygons);
  return polygons.length > 0
    ? { type: 'MultiPolygon', coordinates: polygons }
    : { type: 'MultiLineString', coordinates: geometries.flatMap(getPaths) };
}

/** The point farthest from any edge in each polygon, widest polygon first. */
function listInteriorPoints(geometry: Geometry): Path {
  return getPolygons(geometry)
    .map(rings => polylabel(rings, PIN_PRECISION_DEGREES))
    .sort((a, b) => b.distance - a.distance)
    .map(point => vertexSchema.parse([...point]));
}

/**
 * A point inside the area, or midway along the line. For a shape that crosses the border it is a
 * point on the state's side; for a shape wholly outside, it is outside.
 */
export function findPin(geometry: Geometry): Position {
  const vertices = getPaths(geometry).flat();
  const middleIndex = Math.floor(vertices.length / 2);
  const sampleInterval = Math.ceil(vertices.length / MAX_SAMPLED_VERTICES);
  const candidates = [
    ...listInteriorPoints(geometry),
    ...vertices.slice(middleIndex, middleIndex + 1),
    ...vertices.filter((_, index) => index % sampleInterval === 0),
  ].map(toPosition);
  const pin = candidates.find(isInState) ?? candidates[0];
  if (!pin) throw new Error('geometry has no vertices');
  return pin;
}
