import type { LabelProperties } from '../tileFormat';
import { getOffsetMeters, type Vertex } from './planarGeometry';

const CITY_MIN_POPULATION = 15_000;
const TOWN_MIN_POPULATION = 4000;
const LARGE_VILLAGE_MIN_POPULATION = 1000;
const SERVICE_AREA_RADIUS_METERS = 30_000;

interface Settlement {
  position: Vertex;
  population: number;
}

/** A small place ranks as a town when it is the largest for a long way around. */
export function rankTown(
  { position, population }: Settlement,
  settlements: Settlement[],
): Pick<LabelProperties, 'kind' | 'minZoom'> {
  // Gives the larger of two places in a class precedence.
  const bonus = population / 1e6;
  if (population >= CITY_MIN_POPULATION) return { kind: 'city', minZoom: 5 - bonus };
  if (population < LARGE_VILLAGE_MIN_POPULATION) return { kind: 'village', minZoom: 8.25 - bonus };

  const hasLargerNeighbor = settlements.some(
    other =>
      other.population > population &&
      Math.hypot(...getOffsetMeters(position, other.position)) < SERVICE_AREA_RADIUS_METERS,
  );
  if (!hasLargerNeighbor) return { kind: 'town', minZoom: 5.5 - bonus };
  return { kind: population >= TOWN_MIN_POPULATION ? 'town' : 'village', minZoom: 7.25 - bonus };
}
