import { getPolygons } from '../geo/geometry';
import { findNearestPoint } from '../geo/nearestPoint';
import type { Position } from '../geo/position';
import type { Place } from '../places/place';

export interface Destination extends Position {
  name: string;
}

export function isRiverReach({ geometry }: Place): boolean {
  return geometry !== null && getPolygons(geometry).length === 0;
}

/**
 * Where Directions leads: the place's pin, or the point of a river reach that is nearest to
 * `origin`, because the pin of a long reach can be an hour's drive further.
 */
export function getDestination(place: Place, origin: Position | null): Destination {
  const { geometry, name } = place;
  const { lat, lng } =
    origin && geometry && isRiverReach(place) ? findNearestPoint(origin, geometry) : place;
  return { lat, lng, name };
}
