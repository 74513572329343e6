import { RADIANS_PER_DEGREE } from '../../../domain/geo/distance';
import { getPaths, type Geometry } from '../../../domain/geo/geometry';
import type { Position } from '../../../domain/geo/position';
import type { MapBounds, MapRing } from '../../../map/protocol';

const KM_PER_DEGREE = 111.195;

/** The `frame` that fits a radius ring. */
export function getRingBounds({ center, radiusKm }: MapRing): MapBounds {
  const latDelta = radiusKm / KM_PER_DEGREE;
  const lngDelta = latDelta / Math.cos(center.lat * RADIANS_PER_DEGREE);
  return {
    south: center.lat - latDelta,
    west: center.lng - lngDelta,
    north: center.lat + latDelta,
    east: center.lng + lngDelta,
  };
}

/** The `frame` that fits `places` with their shapes, or null when there are none. */
export function getPlacesBounds(
  places: (Position & { geometry?: Geometry | null })[],
): MapBounds | null {
  if (places.length === 0) return null;
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const place of places) {
    const vertices = place.geometry ? getPaths(place.geometry).flat() : [];
    for (const [lng, lat] of [[place.lng, place.lat] as const, ...vertices]) {
      bounds.south = Math.min(bounds.south, lat);
      bounds.west = Math.min(bounds.west, lng);
      bounds.north = Math.max(bounds.north, lat);
      bounds.east = Math.max(bounds.east, lng);
    }
  }
  return bounds;
}
