import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { addDays, getYear, type CalendarDate } from '../../domain/dates/calendarDate';
import { getDistanceKm } from '../../domain/geo/distance';

const FULL_YEAR_COUNT = 2;
/** The preview's default position. */
const AUGUSTA = { lat: 44.3106, lng: -69.7795 };

const seasons = [
  { firstDay: '04-12', dayCount: 52, minSizeInches: 7 },
  { firstDay: '09-24', dayCount: 56, minSizeInches: 11 },
] as const;

const baseFishCounts = { small: 150, medium: 400, large: 1100 };

interface WaterRow {
  Water: string;
  Town: string;
  County: string;
  Latitude: string;
  Longitude: string;
  Scale: keyof typeof baseFishCounts;
  /** Separated by `|`. */
  Species: string;
}

const waters = parse<WaterRow>(readFileSync(new URL('waters.csv', import.meta.url)), {
  columns: true,
});

function findWatersNearAugusta(radiusKm: number): WaterRow[] {
  return waters.filter(
    ({ Latitude, Longitude }) =>
      getDistanceKm(AUGUSTA, { lat: Number(Latitude), lng: Number(Longitude) }) <= radiusKm,
  );
}

/** Year-round stockings take their water from each of these in turn. */
const waterPools = [findWatersNearAugusta(5), waters, findWatersNearAugusta(25), waters];

/** An integer from 0 to `limit - 1` that depends on `seed` alone. */
function pickInteger(seed: string, limit: number): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() % limit;
}

function pickItem<Item>(seed: string, items: Item[]): Item {
  return items[pickInteger(seed, items.length)] as Item;
}

function buildRow(water: WaterRow, species: string, date: CalendarDate, minSizeInches: number) {
  const { Scale, ...waterColumns } = water;
  const seed = `${water.Water} ${water.Town} ${species} ${date}`;
  const baseCount = baseFishCounts[Scale];
  return {
    Date: date,
    ...waterColumns,
    Species: species,
    Count: baseCount + 25 * pickInteger(`count ${seed}`, baseCount / 10),
    Size: minSizeInches + pickInteger(`size ${seed}`, 4),
  };
}

/** A water gets its first species every spring, and each species in about half of the seasons. */
function* generateSeasonalRows(water: WaterRow, year: number) {
  for (const [speciesIndex, species] of water.Species.split('|').entries()) {
    for (const [seasonIndex, { firstDay, dayCount, minSizeInches }] of seasons.entries()) {
      const seasonStart = `${year}-${firstDay}`;
      const seed = `${water.Water} ${water.Town} ${species} ${seasonStart}`;
      const isAnnual = speciesIndex === 0 && seasonIndex === 0;
      if (!isAnnual && pickInteger(`skip ${seed}`, 5) < 2) continue;
      const date = addDays(seasonStart, pickInteger(seed, dayCount));
      yield buildRow(water, species, date, minSizeInches);
    }
  }
}

/** One every second day, so that Home and the map show fresh stockings in any season. */
function* generateYearRoundRows(year: number) {
  for (let index = 0; index * 2 < 365; index += 1) {
    const date = addDays(`${year}-01-01`, index * 2);
    const water = pickItem(date, waterPools[index % waterPools.length] ?? waters);
    yield buildRow(water, pickItem(`species ${date}`, water.Species.split('|')), date, 10);
  }
}

/**
 * Invented stockings in the import format, for two full years and this year up to `today`.
 * A later `today` keeps the earlier rows of those years as they were.
 */
export function generateStockings(today: CalendarDate) {
  const rows = [];
  for (let year = getYear(today) - FULL_YEAR_COUNT; year <= getYear(today); year += 1) {
    for (const water of waters) rows.push(...generateSeasonalRows(water, year));
    rows.push(...generateYearRoundRows(year));
  }
  return rows.filter(row => row.Date <= today);
}
