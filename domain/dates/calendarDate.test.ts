import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, calendarDateSchema, countDaysBetween, getAge } from './calendarDate';

const anyDate = fc
  .integer({ min: 0, max: 60_000 })
  .map(dayCount => addDays('1920-01-01', dayCount));

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(anyDate, fc.integer({ min: -5000, max: 5000 }), (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

test('age rises by at most one from one day to the next', () => {
  fc.assert(
    fc.property(anyDate, anyDate, (birthDate, date) => {
      expect([0, 1]).toContain(getAge(birthDate, addDays(date, 1)) - getAge(birthDate, date));
    }),
  );
});

test.each([
  ['2027-02-28', 14],
  ['2027-03-01', 15],
  ['2028-02-29', 16],
])('a person born on 29 February 2012 is, on %s, aged %i', (date, expectedAge) => {
  expect(getAge('2012-02-29', date)).toBe(expectedAge);
});

test.each(['2027-02-29', '0000-01-01', '2027-1-1', '2027-01-01T00:00:00Z'])(
  'the schema rejects %s',
  text => {
    expect(calendarDateSchema.safeParse(text).success).toBe(false);
  },
);
