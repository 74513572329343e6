import { getDistanceKm } from '../domain/geo/distance';
import type { Position, Town } from '../domain/geo/position';
import { towns } from './towns';

export function findNearestTown(position: Position): { town: Town; distanceKm: number } {
  return towns
    .map(town => ({ town, distanceKm: getDistanceKm(position, town) }))
    .reduce((nearest, other) => (other.distanceKm < nearest.distanceKm ? other : nearest));
}
