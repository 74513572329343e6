import { getGeometryBox, type BoundingBox } from '../../../domain/geo/boundingBox';
import { getPaths, type Geometry, type Path } from '../../../domain/geo/geometry';
import type { Position } from '../../../domain/geo/position';

/** The `frame` that fits `places` with their shapes, or null when there are none. */
export function getPlacesBounds(
  places: (Position & { geometry?: Geometry | null })[],
): BoundingBox | null {
  if (places.length === 0) return null;
  const coordinates = places.flatMap(({ lat, lng, geometry }): Path[] => [
    [[lng, lat]],
    ...(geometry ? getPaths(geometry) : []),
  ]);
  return getGeometryBox({ type: 'MultiLineString', coordinates });
}
