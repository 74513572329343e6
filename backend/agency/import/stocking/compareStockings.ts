import type { Stocking } from '../../../../domain/places/place';
import { groupBy } from '../collections';

export type NewStocking = Omit<Stocking, 'id'>;
export type StoredStocking = NewStocking & { id: number };

export interface StockingDifference {
  added: NewStocking[];
  changed: { stored: StoredStocking; stocking: NewStocking }[];
  removed: StoredStocking[];
}

/** Pairs off as multisets: three identical truckloads need three stored rows. */
function pairByKey(
  stockings: NewStocking[],
  storedStockings: StoredStocking[],
  getKey: (stocking: NewStocking) => string,
) {
  if (storedStockings.length === 0) return { pairs: [], added: stockings, removed: [] };
  // Reversed, so that `pop` takes the oldest row first.
  const storedByKey = groupBy(storedStockings.toReversed(), getKey);
  const pairs: StockingDifference['changed'] = [];
  const added: NewStocking[] = [];
  for (const stocking of stockings) {
    const stored = storedByKey.get(getKey(stocking))?.pop();
    if (stored) pairs.push({ stored, stocking });
    else added.push(stocking);
  }
  return { pairs, added, removed: [...storedByKey.values()].flat().reverse() };
}

function getEventKey({ placeId, date, species }: NewStocking): string {
  return `${placeId} ${date} ${species}`;
}

/**
 * A stocking whose count or size alone differs is `changed`, and keeps its row. When `hasSizes` is
 * false, the stored sizes are neither compared nor changed.
 */
export function compareStockings(
  stockings: NewStocking[],
  storedStockings: StoredStocking[],
  { hasSizes } = { hasSizes: true },
): StockingDifference {
  const inexact = pairByKey(
    stockings,
    storedStockings,
    stocking => `${getEventKey(stocking)} ${stocking.count} ${hasSizes ? stocking.sizeInches : ''}`,
  );
  const { pairs, added, removed } = pairByKey(inexact.added, inexact.removed, getEventKey);
  const changed = pairs.map(({ stored, stocking }) => ({
    stored,
    stocking: hasSizes ? stocking : { ...stocking, sizeInches: stored.sizeInches },
  }));
  return { added, changed, removed };
}
