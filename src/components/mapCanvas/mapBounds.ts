import { getGeometryBox, type BoundingBox } from '../../../domain/geo/boundingBox';
import { getPaths, type Geometry, type Path } from '../../../domain/geo/geometry';
import type { Position } from '../../../domain/geo/position';

/** Keeps the outermost pins whole, and clear of the map's credit line. */
const MARGIN_RATIO = 0.12;

/** The `frame` that fits `places` with their shapes, or null when there are none. */
export function getPlacesBounds(
  places: (Position & { geometry?: Geometry | null })[],
): BoundingBox | null {
  if (places.length === 0) return null;
  const coordinates = places.flatMap(({ lat, lng, geometry }): Path[] => [
    [[lng, lat]],
    ...(geometry ? getPaths(geometry) : []),
  ]);
  const { south, west, north, east } = getGeometryBox({ type: 'MultiLineString', coordinates });
  const latMargin = (north - south) * MARGIN_RATIO;
  const lngMargin = (east - west) * MARGIN_RATIO;
  return {
    south: south - latMargin,
    west: west - lngMargin,
    north: north + latMargin,
    east: east + lngMargin,
  };
}
