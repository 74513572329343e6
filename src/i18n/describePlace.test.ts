import { expect, test } from 'vitest';
import { addDays } from '../../domain/dates/calendarDate';
import { buildPlace } from '../../test/factories/places';
import {
  describeDistance,
  describeOffset,
  describeStockingDay,
  describeTimeSince,
} from './describePlace';

test.each([
  [0.052, '50 m'],
  [0.996, '1 km'],
  [5.46, '5.5 km'],
  [128.4, '128 km'],
])('describes %f km as "%s"', (distanceKm, expected) => {
  expect(describeDistance(distanceKm)).toBe(expected);
});

test('describes the offset of a place that holds the origin as "Here"', () => {
  expect(describeOffset({ distanceKm: 0, direction: null })).toBe('Here');
});

test.each([
  [0, 'Today'],
  [1, 'Yesterday'],
  [30, '30 days ago'],
  [31, '4 weeks ago'],
  [60, '2 months ago'],
  [400, '13 months ago'],
  [730, '2 years ago'],
])('describes an age of %i days as "%s"', (dayCount, expected) => {
  expect(describeTimeSince(addDays('2027-01-15', -dayCount), '2027-01-15')).toBe(expected);
});

test('totals the truckloads of one day, and names the other species of that day', () => {
  const pond = buildPlace({
    stockings: [
      { count: 900, sizeInches: 13 },
      { count: 300, sizeInches: 8 },
      { species: 'Splake' },
      { date: '2026-05-01' },
    ],
  });

  expect(describeStockingDay(pond, pond.stockings[0])).toBe(
    'Brook trout · 8–13 in · 1,200 fish · Also splake',
  );
});

test('omits a size that the agency did not give', () => {
  const pond = buildPlace({ stockings: [{ sizeInches: null }] });

  expect(describeStockingDay(pond, pond.stockings[0])).toBe('Brook trout · 500 fish');
});
