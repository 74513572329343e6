import { RADIANS_PER_DEGREE } from '../../domain/geo/distance';
import type { Path } from '../../domain/geo/geometry';

export type Vertex = Path[number];

const METERS_PER_DEGREE = 111_195;
const EQUATOR_METERS_PER_PIXEL_AT_ZOOM_0 = 156_543;
const SQUARE_METERS_PER_ACRE = 4046.86;

export function getSegments(path: Path): [Vertex, Vertex][] {
  return path.slice(1).map((end, index) => [path[index] as Vertex, end]);
}

/** Meters east and north, on a plane tangent at `origin`. */
export function getOffsetMeters(origin: Vertex, [lng, lat]: Vertex): [number, number] {
  const lngScale = Math.cos(origin[1] * RADIANS_PER_DEGREE);
  return [(lng - origin[0]) * lngScale * METERS_PER_DEGREE, (lat - origin[1]) * METERS_PER_DEGREE];
}

function getSegmentMeters([start, end]: [Vertex, Vertex]): number {
  return Math.hypot(...getOffsetMeters(start, end));
}

function interpolateVertex([start, end]: [Vertex, Vertex], fraction: number): Vertex {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

export function getLengthMeters(path: Path): number {
  return getSegments(path).reduce((sum, segment) => sum + getSegmentMeters(segment), 0);
}

/** `distanceMeters` is clamped to the ends of `path`. */
export function findVertexAlong(path: Path, distanceMeters: number): Vertex {
  let remainingMeters = Math.max(0, distanceMeters);
  for (const segment of getSegments(path)) {
    const length = getSegmentMeters(segment);
    if (remainingMeters < length) return interpolateVertex(segment, remainingMeters / length);
    remainingMeters -= length;
  }
  return path.at(-1) as Vertex;
}

/** The area inside the outer ring, by the shoelace formula. */
export function getAreaSquareMeters([ring = []]: Path[]): number {
  const offsets = ring.map(vertex => getOffsetMeters(ring[0] as Vertex, vertex));
  const doubleArea = getSegments(offsets).reduce(
    (sum, [a, b]) => sum + a[0] * b[1] - b[0] * a[1],
    0,
  );
  return Math.abs(doubleArea) / 2;
}

/** The zoom at which `meters` at latitude `lat` span `pixels`. */
export function getZoomForSpan(meters: number, pixels: number, lat: number): number {
  const metersPerPixel = EQUATOR_METERS_PER_PIXEL_AT_ZOOM_0 * Math.cos(lat * RADIANS_PER_DEGREE);
  return Math.log2((metersPerPixel * pixels) / meters);
}

export function getDiscRadiusMeters(acres: number): number {
  return Math.sqrt((acres * SQUARE_METERS_PER_ACRE) / Math.PI);
}

/** One pass of Chaikin's corner cutting, which cuts at most `maxCutMeters` from each corner. */
export function cutCorners(path: Path, maxCutMeters: number): Path {
  const vertices = getSegments(path).flatMap(segment => {
    const fraction = Math.min(0.25, maxCutMeters / getSegmentMeters(segment));
    return [interpolateVertex(segment, fraction), interpolateVertex(segment, 1 - fraction)];
  });
  const isRing = String(path[0]) === String(path.at(-1));
  return isRing
    ? [...vertices, ...vertices.slice(0, 1)]
    : [...path.slice(0, 1), ...vertices, ...path.slice(-1)];
}
