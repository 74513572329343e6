import { expect, test } from 'vitest';
import { buildPlace } from '../../test/factories/places';
import { buildStockingHistory } from './buildStockingHistory';

function buildHistory(stockings) {
  return buildStockingHistory(buildPlace({ stockings }).stockings, '2027-01-08');
}

test('includes the years without a stocking, up to the current one', () => {
  const { years } = buildHistory([
    { date: '2026-10-01', count: 300 },
    { date: '2024-05-01', count: 100 },
  ]);

  const fishCounts = Object.fromEntries(years.map(({ year, fishCount }) => [year, fishCount]));
  expect(fishCounts).toEqual({ 2024: 100, 2025: 0, 2026: 300, 2027: 0 });
});

test('totals identical truckloads by species, the most stocked first', () => {
  const { years } = buildHistory([
    { species: 'Splake', count: 300 },
    { species: 'Brook trout', count: 200 },
    { species: 'Brook trout', count: 200 },
  ]);

  expect(years[0].speciesTotals).toEqual([
    { species: 'Brook trout', fishCount: 400 },
    { species: 'Splake', fishCount: 300 },
  ]);
});

test('has no history when the only stocking is in the future', () => {
  expect(buildHistory([{ date: '2027-01-09' }])).toBeNull();
});
