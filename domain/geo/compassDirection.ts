import { RADIANS_PER_DEGREE } from './distance';
import type { Position } from './position';

const compassDirections = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export type CompassDirection = (typeof compassDirections)[number];

/** The direction of `to` as it appears on a north-up map centered on `from`. */
export function getCompassDirection(from: Position, to: Position): CompassDirection {
  const eastward = (to.lng - from.lng) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  const octant = Math.round(Math.atan2(eastward, to.lat - from.lat) / (Math.PI / 4));
  return compassDirections.at(octant) ?? 'N';
}
