import { getYear, type CalendarDate } from '../dates/calendarDate';
import type { Stocking } from '../places/place';

interface SpeciesTotal {
  species: string;
  fishCount: number;
}

export interface StockingYear {
  year: number;
  fishCount: number;
  /** In the order of `StockingHistory.species`, without the species that the year lacks. */
  speciesTotals: SpeciesTotal[];
  /** Newest first. Rows that look alike are separate truckloads. */
  stockings: Stocking[];
}

export interface StockingHistory {
  latest: Stocking;
  /** The most stocked first. */
  species: string[];
  /** Every year from the first stocking to the current one, also those without a stocking. */
  years: StockingYear[];
}

function countFish(stockings: readonly Stocking[], species?: string): number {
  return stockings
    .filter(stocking => species === undefined || stocking.species === species)
    .reduce((total, stocking) => total + stocking.count, 0);
}

/** `allStockings` are newest first. Null when none has happened by `today`. */
export function buildStockingHistory(
  allStockings: readonly Stocking[],
  today: CalendarDate,
): StockingHistory | null {
  const pastStockings = allStockings.filter(stocking => stocking.date <= today);
  const latest = pastStockings[0];
  const earliest = pastStockings.at(-1);
  if (!latest || !earliest) return null;

  const species = [...new Set(pastStockings.map(stocking => stocking.species))].sort(
    (first, second) => countFish(pastStockings, second) - countFish(pastStockings, first),
  );
  const years: StockingYear[] = [];
  for (let year = getYear(earliest.date); year <= getYear(today); year += 1) {
    const stockings = pastStockings.filter(stocking => getYear(stocking.date) === year);
    const speciesTotals = species
      .map(name => ({ species: name, fishCount: countFish(stockings, name) }))
      .filter(total => total.fishCount > 0);
    years.push({ year, fishCount: countFish(stockings), speciesTotals, stockings });
  }
  return { latest, species, years };
}
