import { RADIANS_PER_DEGREE } from './distance';
import { getPaths, getPolygons, type Geometry, type Path } from './geometry';
import type { Position } from './position';

/** Even-odd ray casting, so that holes count as outside. */
function isInsidePolygon({ lat, lng }: Position, rings: Path[]): boolean {
  let isInside = false;
  for (const ring of rings) {
    let start = ring[0];
    for (const end of ring) {
      if (start && start[1] > lat !== end[1] > lat) {
        const crossingLng =
          start[0] + ((lat - start[1]) / (end[1] - start[1])) * (end[0] - start[0]);
        if (lng < crossingLng) isInside = !isInside;
      }
      start = end;
    }
  }
  return isInside;
}

/**
 * The point of `geometry` nearest to `origin`, or `origin` itself when it lies inside.
 * Segments are compared on a plane tangent at `origin`, which is accurate at the scale of a state.
 */
export function findNearestPoint(origin: Position, geometry: Geometry): Position {
  if (getPolygons(geometry).some(rings => isInsidePolygon(origin, rings))) return origin;

  const lngScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  let nearestX = Infinity;
  let nearestY = Infinity;
  for (const path of getPaths(geometry)) {
    let start: Path[number] | undefined;
    for (const end of path) {
      start ??= end;
      const startX = (start[0] - origin.lng) * lngScale;
      const startY = start[1] - origin.lat;
      const deltaX = (end[0] - start[0]) * lngScale;
      const deltaY = end[1] - start[1];
      const squaredLength = deltaX * deltaX + deltaY * deltaY;
      const projection = squaredLength && -(startX * deltaX + startY * deltaY) / squaredLength;
      const fraction = Math.max(0, Math.min(1, projection));
      const x = startX + fraction * deltaX;
      const y = startY + fraction * deltaY;
      if (x * x + y * y < nearestX * nearestX + nearestY * nearestY) {
        nearestX = x;
        nearestY = y;
      }
      start = end;
    }
  }
  return { lat: origin.lat + nearestY, lng: origin.lng + nearestX / lngScale };
}
