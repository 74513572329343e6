import { describe, expect, test } from 'vitest';
import { AUGUSTA, buildPlace } from '../../test/factories/places';
import { addDays } from '../dates/calendarDate';
import { createPlaceMatcher } from './createPlaceMatcher';

const TODAY = '2027-01-15';

const createMatcher = (filters = {}, lawPlaceIds = []) =>
  createPlaceMatcher(
    { origin: AUGUSTA, today: TODAY, layers: ['stocked_water'], ...filters },
    new Set(lawPlaceIds),
  );
const buildPondStockedDaysAgo = (dayCount: number) =>
  buildPlace({ stockings: [{ date: addDays(TODAY, -dayCount) }] });

describe('stocking filters', () => {
  const pond = buildPlace({
    stockings: [
      { species: 'Splake', date: '2027-01-14' },
      { species: 'Brook trout', date: '2026-11-01' },
    ],
  });

  test('must both hold for the same stocking', () => {
    const matcher = createMatcher({ species: ['Brook trout'], stockedWithinDays: 7 });

    expect(matcher.findLayer(pond)).toBeUndefined();
  });

  test('label a water with the stocking that passed them', () => {
    const matcher = createMatcher({ species: ['Brook trout'], stockedWithinDays: 90 });

    expect(matcher.labelPlace(pond, 'stocked_water').stocking).toBe(pond.stockings[1]);
  });

  test.each([
    [7, 'stocked_water'],
    [8, undefined],
  ])('for 7 days put a stocking of %i days ago on layer %s', (dayCount, expectedLayer) => {
    const matcher = createMatcher({ stockedWithinDays: 7 });

    expect(matcher.findLayer(buildPondStockedDaysAgo(dayCount))).toBe(expectedLayer);
  });

  test('leave the other layers alone', () => {
    const matcher = createMatcher({ layers: ['stocked_water', 'wma'], species: ['Splake'] });

    expect(matcher.findLayer(buildPlace({ type: 'wma' }))).toBe('wma');
  });
});

describe('a stocking dated tomorrow', () => {
  const pond = buildPondStockedDaysAgo(-1);

  test('is not a label', () => {
    const match = createMatcher().labelPlace(pond, 'stocked_water');

    expect(match).toMatchObject({ stocking: null, freshness: null });
  });

  test.each([{ stockedWithinDays: 7 }, { species: ['Brook trout'] }, { requiresStocking: true }])(
    'does not pass the filter %o',
    filters => {
      expect(createMatcher(filters).findLayer(pond)).toBeUndefined();
    },
  );
});

test.each([
  [0, 'week'],
  [7, 'week'],
  [8, 'month'],
  [30, 'month'],
  [31, 'older'],
])('a stocking of %i days ago has freshness "%s"', (dayCount, expectedFreshness) => {
  const match = createMatcher().labelPlace(buildPondStockedDaysAgo(dayCount), 'stocked_water');

  expect(match.freshness).toBe(expectedFreshness);
});

describe('a stocked pond that a law names', () => {
  const pond = buildPlace();

  test('is marked on the stocked layer', () => {
    expect(createMatcher({}, [pond.id]).labelPlace(pond, 'stocked_water').hasSpecialLaw).toBe(true);
  });

  test('is also on the special-law layer, unlike other ponds', () => {
    const { findLayer } = createMatcher({ layers: ['special_law_water'] }, [pond.id]);

    expect([pond, buildPlace()].map(findLayer)).toEqual(['special_law_water', undefined]);
  });
});

test('a special-law water with a stocking is also on the stocked layer', () => {
  const stream = buildPlace({ type: 'special_law_water', stockings: [{}] });

  expect(createMatcher().findLayer(stream)).toBe('stocked_water');
});

test('the amenity filter keeps the places that have the amenity, in any case', () => {
  const { findLayer } = createMatcher({ layers: ['wma'], amenity: 'Hunting' });
  const areas = [['HUNTING'], ['Parking']].map(amenities => buildPlace({ type: 'wma', amenities }));

  expect(areas.map(findLayer)).toEqual(['wma', undefined]);
});
