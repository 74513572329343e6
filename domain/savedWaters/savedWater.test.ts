import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildPlace } from '../../test/factories/places';
import { addDays } from '../dates/calendarDate';
import { createSavedWater, findUnseenStocking, recordNewStockings } from './savedWater';

const TODAY = '2027-05-20';
const knownStocking = { date: '2027-05-15', species: 'Brook trout' };

function buildPond(stockings) {
  return buildPlace({
    id: 'pond',
    stockings: stockings.toSorted((first, second) => second.date.localeCompare(first.date)),
  });
}

const savedWater = createSavedWater(buildPond([knownStocking]), TODAY);

test.each([
  ['a later stocking', { date: '2027-05-19', species: 'Brook trout' }],
  ['another species on the same day', { date: '2027-05-15', species: 'Splake' }],
  ['a recent stocking that is reported late', { date: '2027-05-01', species: 'Brook trout' }],
])('%s is new', (_name, stocking) => {
  const water = recordNewStockings(savedWater, buildPond([knownStocking, stocking]), TODAY);

  expect(water.unseenStocking).toEqual(stocking);
});

test.each([
  ['the history at saving', [knownStocking]],
  ['a known stocking with another id', [{ ...knownStocking, id: 'reimported' }]],
  ['a corrected count', [{ ...knownStocking, count: 9 }]],
  ["last year's report", [knownStocking, { date: '2026-10-01' }]],
  ['a future stocking', [knownStocking, { date: '2027-05-21' }]],
])('%s is not new', (_name, stockings) => {
  expect(recordNewStockings(savedWater, buildPond(stockings), TODAY)).toBeNull();
});

test('a stocking that was in the future at saving is new on its day', () => {
  const pond = buildPond([{ date: '2027-05-21' }]);

  const water = recordNewStockings(createSavedWater(pond, TODAY), pond, '2027-05-21');

  expect(water.unseenStocking.date).toBe('2027-05-21');
});

test('a later stocking is still new after months without a sync', () => {
  const pond = buildPond([knownStocking, { date: '2027-06-01' }]);

  expect(recordNewStockings(savedWater, pond, '2027-12-01').unseenStocking.date).toBe('2027-06-01');
});

test('a withdrawn stocking is no longer unseen', () => {
  const water = recordNewStockings(savedWater, buildPond([{ date: TODAY }]), TODAY);

  expect(findUnseenStocking(water, buildPond([knownStocking]))).toBeUndefined();
});

test('no sequence of reports announces a stocking twice', () => {
  const anyStocking = fc.record({
    date: fc.integer({ min: -6, max: 12 }).map(step => addDays(TODAY, step * 10)),
    species: fc.constantFrom('Brook trout', 'Splake'),
  });
  const anySync = fc.record({ elapsedDays: fc.nat(40), stockings: fc.array(anyStocking) });
  fc.assert(
    fc.property(fc.array(anySync), syncs => {
      const announcedKeys = [];
      let water = savedWater;
      let today = TODAY;
      for (const { elapsedDays, stockings } of syncs) {
        today = addDays(today, elapsedDays);
        const stockedWater = recordNewStockings(water, buildPond(stockings), today);
        if (stockedWater) announcedKeys.push(JSON.stringify(stockedWater.unseenStocking));
        water = stockedWater ?? water;
      }
      expect(announcedKeys).toEqual([...new Set(announcedKeys)]);
    }),
  );
});
