import { formatNumber } from '../../../../domain/format/formatNumber';
import { getDistanceKm } from '../../../../domain/geo/distance';
import { AgencyError } from '../../AgencyError';
import { groupBy } from '../collections';
import type { ImportOptions } from '../ImportJob';
import { describePlace, type PlaceRecord } from '../places/PlaceRecord';
import type { StoredStocking } from './compareStockings';
import type { StockingSite } from './matchWaters';

/**
 * The check decides whether a site far from the known water of its name and town is that water.
 * A row that repeats one of the water's stockings shows that it is. Otherwise `mode` decides, and
 * without a `mode` the check throws.
 */
export function createRelocationCheck({ mode }: ImportOptions, storedStockings: StoredStocking[]) {
  const storedByPlaceId = groupBy(storedStockings, stocking => stocking.placeId);

  return function isRelocation({ rows, position }: StockingSite, place: PlaceRecord): boolean {
    const repeatsStocking = storedByPlaceId
      .get(place.id)
      ?.some(({ date, species, count }) =>
        rows.some(row => row.date === date && row.species === species && row.count === count),
      );
    if (repeatsStocking) return true;
    if (mode) return mode === 'replace';
    const distance = formatNumber(Math.round(getDistanceKm(place, position)));
    throw new AgencyError(
      `Row ${rows[0]?.record.number} puts "${describePlace(place)}" ${distance} km from its published position. ` +
        'If that is a correction, add --replace. If it is another water of that name, add --add.',
    );
  };
}
