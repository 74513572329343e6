import { formatPosition } from '../../domain/format/formatNumber';
import type { Position } from '../../domain/geo/position';
import { findNearestTown } from '../../region/findNearestTown';
import { i18n } from './index';

const MAX_NEAR_DISTANCE_KM = 25;

/** "Near Augusta", or the coordinates when no town is near. */
export function describePosition(position: Position): string {
  const { town, distanceKm } = findNearestTown(position);
  if (distanceKm > MAX_NEAR_DISTANCE_KM) return formatPosition(position);
  return i18n.t('outbox.position.nearTown', { town: town.name });
}
