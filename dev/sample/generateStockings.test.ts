import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../domain/dates/calendarDate';
import { getDistanceKm } from '../../domain/geo/distance';
import { AUGUSTA } from '../../test/factories/places';
import { generateStockings } from './generateStockings';

const anyDate = fc.integer({ min: 0, max: 3000 }).map(dayCount => addDays('2026-01-01', dayCount));
const propertyOptions = { numRuns: 20, examples: [['2028-12-31'], ['2029-01-01']] };

function isWithinKm(row, radiusKm: number) {
  const position = { lat: Number(row.Latitude), lng: Number(row.Longitude) };
  return getDistanceKm(AUGUSTA, position) <= radiusKm;
}

test.each([
  { radiusKm: 5, minWaterCount: 2 },
  { radiusKm: 10, minWaterCount: 8 },
  { radiusKm: 25, minWaterCount: 30 },
  { radiusKm: 500, minWaterCount: 130 },
])('stocks $minWaterCount waters within $radiusKm km of Augusta', ({ radiusKm, minWaterCount }) => {
  const rows = generateStockings('2027-01-01').filter(row => isWithinKm(row, radiusKm));

  const waterCount = new Set(rows.map(row => `${row.Water}, ${row.Town}`)).size;
  expect(waterCount).toBeGreaterThanOrEqual(minWaterCount);
});

test('on any day, a water near Augusta was stocked in the last week', () => {
  fc.assert(
    fc.property(anyDate, today =>
      generateStockings(today).some(row => row.Date > addDays(today, -7) && isWithinKm(row, 25)),
    ),
    propertyOptions,
  );
});

test('no stocking is in the future', () => {
  fc.assert(
    fc.property(anyDate, today => generateStockings(today).every(row => row.Date <= today)),
    propertyOptions,
  );
});

test('a later day keeps the earlier stockings as they were', () => {
  const laterRows = generateStockings('2027-10-20');

  expect(laterRows.filter(row => row.Date <= '2027-05-10')).toEqual(
    generateStockings('2027-05-10'),
  );
});
