import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from './distance';
import { getPaths, type Geometry } from './geometry';
import type { Position } from './position';

/** Degrees. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Keeps a point that lies exactly on a circle inside the circle's box despite rounding. */
const ROUNDING_MARGIN_KM = 0.001;

export function getGeometryBox(geometry: Geometry): BoundingBox {
  const box = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const path of getPaths(geometry)) {
    for (const vertex of path) {
      box.west = Math.min(box.west, vertex[0]);
      box.east = Math.max(box.east, vertex[0]);
      box.south = Math.min(box.south, vertex[1]);
      box.north = Math.max(box.north, vertex[1]);
    }
  }
  return box;
}

/** Spans every longitude when the circle reaches a pole or the antimeridian. */
export function getCircleBox({ lat, lng }: Position, radiusKm: number): BoundingBox {
  const angle = (radiusKm + ROUNDING_MARGIN_KM) / EARTH_RADIUS_KM;
  const latSpan = angle / RADIANS_PER_DEGREE;
  const lngSpan =
    Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  const wraps = Math.abs(lat) + latSpan >= 90 || Math.abs(lng) + lngSpan > 180;
  return {
    west: wraps ? -180 : lng - lngSpan,
    south: lat - latSpan,
    east: wraps ? 180 : lng + lngSpan,
    north: lat + latSpan,
  };
}
