import type { Place, Stocking } from './place';

interface StockingDaySummary {
  fishCount: number;
  /** Ascending and distinct. Empty when the agency gave no size. */
  sizesInches: number[];
  /** What else went into the water that day. */
  otherSpecies: string[];
}

/** Totals the truckloads that share the date and the species of `stocking`. */
export function summarizeStockingDay(place: Place, stocking: Stocking): StockingDaySummary {
  let fishCount = 0;
  const sizesInches = new Set<number>();
  const otherSpecies = new Set<string>();
  for (const { date, species, count, sizeInches } of place.stockings) {
    if (date !== stocking.date) continue;
    if (species === stocking.species) {
      fishCount += count;
      if (sizeInches) sizesInches.add(sizeInches);
    } else {
      otherSpecies.add(species);
    }
  }
  return {
    fishCount,
    sizesInches: [...sizesInches].sort((first, second) => first - second),
    otherSpecies: [...otherSpecies],
  };
}
