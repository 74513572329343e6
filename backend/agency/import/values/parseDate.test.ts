import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { addDays } from '../../../../domain/dates/calendarDate';
import { createBirthDateParser, createDateParser, parseTime } from './parseDate';

const today = '2027-05-10';
const parseDate = createDateParser({ today });
const parseBirthDate = createBirthDateParser({ today });
const anyDate = fc.integer({ min: -15_000, max: 3000 }).map(offset => addDays(today, offset));

function formatAs(date: string, format: string) {
  return DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' }).toFormat(format);
}

test('a date is read in each usual US spelling', () => {
  const format = fc.constantFrom(
    ...['yyyy-MM-dd', 'yyyy/M/d', 'yyyyMMdd', 'M/d/yy', 'MM-dd-yyyy', 'M/d/yyyy h:mm a'],
    ...['d-MMM-yy', 'MMM d, yyyy', 'EEEE, MMMM d, yyyy', "yyyy-MM-dd'T00:00:00.000Z'"],
  );
  fc.assert(
    fc.property(anyDate, format, (date, dateFormat) => {
      expect(parseDate(formatAs(date, dateFormat).toUpperCase())).toBe(date);
    }),
    { numRuns: 500 },
  );
});

test('with the order dmy, the day comes first under any separator', () => {
  const parseDayFirst = createDateParser({ today, dateOrder: 'dmy' });
  fc.assert(
    fc.property(anyDate, fc.constantFrom('d/M/yy', 'dd.MM.yyyy', 'd-M-yyyy'), (date, format) => {
      expect(parseDayFirst(formatAs(date, format))).toBe(date);
    }),
  );
});

test('an Excel serial number is a date', () => {
  expect(parseDate('46482')).toBe('2027-04-05');
});

test("an instant falls on its date in the region's time zone", () => {
  expect(parseDate('2027-04-06T01:30:00Z')).toBe('2027-04-05');
});

test.each([
  ['25/4/2027', 'has the day first'],
  ['04.05.2027', 'could have the day or the month first'],
  ['2/30/2027', 'is not a date'],
  ['4/5', 'is not a date'],
  ['Apr-27', 'is not a date'],
  ['2027', 'is not a date'],
])('the date %s is refused: %s', (text, expectedCause) => {
  expect(() => parseDate(text)).toThrow(expectedCause);
});

test('a two-digit birth year is read when only one century is possible', () => {
  expect(['3/9/41', '3/9/05'].map(parseBirthDate)).toEqual(['1941-03-09', '2005-03-09']);
});

test('a two-digit birth year is refused when either century is possible', () => {
  expect(() => parseBirthDate('3/9/22')).toThrow('could be in 1922 or 2022');
});

test.each([
  ['9:00', '09:00'],
  ['06:30', '06:30'],
  ['6:30 p.m.', '18:30'],
  ['6PM', '18:00'],
  ['0.375', '09:00'],
  ['1899-12-30T17:30:00', '17:30'],
  ['4/5/27 9:15 AM', '09:15'],
])('the time %s is %s', (text, expectedTime) => {
  expect(parseTime(text)).toBe(expectedTime);
});

test('6:30 without AM or PM is ambiguous', () => {
  expect(() => parseTime('6:30')).toThrow('add AM or PM');
});
