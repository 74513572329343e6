import { getDistanceKm } from './distance';
import type { Geometry } from './geometry';
import { findNearestPoint } from './nearestPoint';
import type { Position } from './position';

export interface Boundary {
  geometry: Geometry;
  /** How far outside `geometry` a position still counts as inside. */
  toleranceMeters: number;
}

export function isInsideBoundary(position: Position, boundary: Boundary): boolean {
  const nearestPoint = findNearestPoint(position, boundary.geometry);
  return getDistanceKm(position, nearestPoint) * 1000 <= boundary.toleranceMeters;
}
