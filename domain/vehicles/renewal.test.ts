import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, countDaysBetween } from '../dates/calendarDate';
import { describeViolation } from '../rules/describeViolation';
import { checkRenewal, getNextTerm, isRenewalDue } from './renewal';

const vehicle = { expires: '2027-06-30' };

test('renewal is refused 61 days before expiry, with the date on which it opens', () => {
  const violation = checkRenewal(vehicle, addDays(vehicle.expires, -61));
  expect(describeViolation(violation)).toBe('Renewal opens on May 1, 2027.');
});

test.each([-60, 0, 1, 1000])('renewal is allowed %i days from expiry', dayOffset => {
  expect(checkRenewal(vehicle, addDays(vehicle.expires, dayOffset))).toBeNull();
});

test.each([
  [-61, false],
  [-60, true],
  [365, true],
  [366, false],
])('the owner is prompted %i days from expiry: %s', (dayOffset, isExpected) => {
  expect(isRenewalDue(vehicle, addDays(vehicle.expires, dayOffset))).toBe(isExpected);
});

test('an early renewal adds a whole year to the current expiry', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.nat(60), (dayOffset, earlyDayCount) => {
      const expires = addDays('2026-01-01', dayOffset);
      const term = getNextTerm({ expires }, 12, addDays(expires, -earlyDayCount));
      expect(term.validFrom).toBe(addDays(expires, 1));
      expect([365, 366]).toContain(countDaysBetween(expires, term.validTo));
    }),
  );
});

test.each([
  [null, '2027-05-04', 12, '2028-05-03'],
  ['2025-01-31', '2027-05-04', 12, '2028-05-03'],
  [null, '2028-02-29', 12, '2029-02-28'],
  ['2027-02-28', '2027-02-01', 12, '2028-02-29'],
  [null, '2027-01-31', 1, '2027-02-28'],
])('expiry %s paid on %s for %i months runs to %s', (expires, today, termMonths, expectedDate) => {
  expect(getNextTerm({ expires }, termMonths, today).validTo).toBe(expectedDate);
});
