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

  const { lat, lng } = origin;
  const lngScale = Math.cos(lat * RADIANS_PER_DEGREE);
  let nearestX = Infinity;
  let nearestY = Infinity;
  let minSquaredDistance = Infinity;
  for (const path of getPaths(geometry)) {
    // NaN fails both comparisons below, so a path's first vertex ends no segment.
    let startX = NaN;
    let startY = NaN;
    for (const vertex of path) {
      let x = (vertex[0] - lng) * lngScale;
      let y = vertex[1] - lat;
      const deltaX = x - startX;
      const deltaY = y - startY;
      startX = x;
      startY = y;
      // Where the perpendicular from `origin` meets the segment, measured back from its end.
      const fraction = (x * deltaX + y * deltaY) / (deltaX * deltaX + deltaY * deltaY);
      if (fraction > 0 && fraction < 1) {
        x -= fraction * deltaX;
        y -= fraction * deltaY;
      }
      const squaredDistance = x * x + y * y;
      if (squaredDistance < minSquaredDistance) {
        minSquaredDistance = squaredDistance;
        nearestX = x;
        nearestY = y;
      }
    }
  }
  return { lat: lat + nearestY, lng: lng + nearestX / lngScale };
}
