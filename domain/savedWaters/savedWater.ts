import { z } from 'zod';
import { addDays, calendarDateSchema, type CalendarDate } from '../dates/calendarDate';
import type { Place, Stocking } from '../places/place';

/** A stocking reported out of order still counts as new for this long. */
const LATE_REPORT_DAYS = 30;

/** Identifies a stocking across imports, which change its id and may correct its count or size. */
const stockingKeySchema = z.object({ date: calendarDateSchema, species: z.string() });

type StockingKey = z.infer<typeof stockingKeySchema>;

export const savedWaterSchema = z.object({
  placeId: z.string(),
  /** Shown if the agency removes the place. */
  name: z.string(),
  /** Newest first: the latest and the recent stockings that were there at saving, or announced. */
  knownStockings: z.array(stockingKeySchema),
  /** The announced stocking that the user has not opened or dismissed. */
  unseenStocking: stockingKeySchema.nullable(),
});

export type SavedWater = z.infer<typeof savedWaterSchema>;

function isSameStocking(first: StockingKey, second: StockingKey): boolean {
  return first.date === second.date && first.species === second.species;
}

/** A stocking before this date is history, such as an earlier year's report imported later. */
function getCutoffDate(knownStockings: StockingKey[], today: CalendarDate): CalendarDate {
  const latestKnownDate = knownStockings[0]?.date ?? '';
  const lateReportDate = addDays(today, -LATE_REPORT_DAYS);
  return latestKnownDate < lateReportDate ? latestKnownDate : lateReportDate;
}

/** Drops the stockings before the cutoff, which can never be new, so that the list stays short. */
function toKnownStockings(stockings: StockingKey[], today: CalendarDate): StockingKey[] {
  const keys = stockings
    .filter(({ date }) => date <= today)
    .map(({ date, species }) => ({ date, species }))
    .sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
  const cutoffDate = getCutoffDate(keys, today);
  return keys.filter(({ date }) => date >= cutoffDate);
}

export function createSavedWater(place: Place, today: CalendarDate): SavedWater {
  return {
    placeId: place.id,
    name: place.name,
    knownStockings: toKnownStockings(place.stockings, today),
    unseenStocking: null,
  };
}

/** Makes the newest unknown stocking of `place` the unseen one. Null when there is none. */
export function recordNewStockings(
  water: SavedWater,
  place: Place,
  today: CalendarDate,
): SavedWater | null {
  const cutoffDate = getCutoffDate(water.knownStockings, today);
  const newStockings = place.stockings
    .filter(({ date }) => date >= cutoffDate && date <= today)
    .filter(stocking => !water.knownStockings.some(known => isSameStocking(known, stocking)));
  const [newest] = newStockings;
  if (!newest) return null;
  return {
    ...water,
    knownStockings: toKnownStockings([...newStockings, ...water.knownStockings], today),
    unseenStocking: { date: newest.date, species: newest.species },
  };
}

/** Undefined also when the agency has since withdrawn the stocking. */
export function findUnseenStocking(water: SavedWater, place: Place): Stocking | undefined {
  const { unseenStocking } = water;
  if (!unseenStocking) return undefined;
  return place.stockings.find(stocking => isSameStocking(stocking, unseenStocking));
}
