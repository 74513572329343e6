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
    // NaN fails the comparisons below, so a path's first vertex ends no segment.
    let startX = NaN;
    let startY = NaN;
    let startSquaredDistance = NaN;
    for (const vertex of path) {
      const endX = (vertex[0] - lng) * lngScale;
      const endY = vertex[1] - lat;
      const endSquaredDistance = endX * endX + endY * endY;
      let x = endX;
      let y = endY;
      let squaredDistance = endSquaredDistance;

      // The perpendicular from `origin` meets a segment only if both of its end angles are acute.
      const dotProduct = startX * endX + startY * endY;
      if (dotProduct < startSquaredDistance && dotProduct < endSquaredDistance) {
        const projection = startSquaredDistance - dotProduct;
        const fraction = projection / (projection + (endSquaredDistance - dotProduct));
        x = startX + fraction * (endX - startX);
        y = startY + fraction * (endY - startY);
        squaredDistance = x * x + y * y;
      }
      if (squaredDistance < minSquaredDistance) {
        minSquaredDistance = squaredDistance;
        nearestX = x;
        nearestY = y;
      }
      startX = endX;
      startY = endY;
      startSquaredDistance = endSquaredDistance;
    }
  }
  return { lat: lat + nearestY, lng: lng + nearestX / lngScale };
}
