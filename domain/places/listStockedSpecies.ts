import type { CalendarDate } from '../dates/calendarDate';
import type { Place } from './place';

/** Every species stocked up to `today`, the most often stocked first. */
export function listStockedSpecies(places: readonly Place[], today: CalendarDate): string[] {
  const countsBySpecies = new Map<string, number>();
  for (const place of places) {
    for (const { species, date } of place.stockings) {
      if (date <= today) countsBySpecies.set(species, (countsBySpecies.get(species) ?? 0) + 1);
    }
  }
  return [...countsBySpecies]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([species]) => species);
}
