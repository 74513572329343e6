import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareStockings } from './compareStockings';

const anyReport = fc.array(
  fc.record({
    placeId: fc.constantFrom('a', 'b'),
    date: fc.constantFrom('2027-04-05', '2027-04-06'),
    species: fc.constant('Splake'),
    count: fc.constantFrom(100, 200),
    sizeInches: fc.constantFrom(8, null),
  }),
  { maxLength: 30 },
);

const addIds = report => report.map((stocking, id) => ({ ...stocking, id }));
const toSortedKeys = report => report.map(({ id, ...stocking }) => JSON.stringify(stocking)).sort();

test('applying the difference to the stored rows gives exactly the file', () => {
  fc.assert(
    fc.property(anyReport, anyReport.map(addIds), (report, storedRows) => {
      const { added, changed, removed } = compareStockings(report, storedRows);
      const replacedRows = [...removed, ...changed.map(({ stored }) => stored)];
      const result = [
        ...storedRows.filter(row => !replacedRows.includes(row)),
        ...changed.map(({ stocking }) => stocking),
        ...added,
      ];
      expect(toSortedKeys(result)).toEqual(toSortedKeys(report));
    }),
  );
});

test('the same rows in another order are no difference', () => {
  fc.assert(
    fc.property(anyReport, report => {
      expect(compareStockings(report.toReversed(), addIds(report))).toEqual({
        added: [],
        changed: [],
        removed: [],
      });
    }),
  );
});
