import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../dates/calendarDate';
import { birthDateSchema, checkBirthDate, formatBirthDateInput } from './birthDate';

const dates = fc.nat(45_000).map(dayCount => addDays('1900-01-01', dayCount));

function typeKeys(keys: string): string {
  return [...keys].reduce((text, key) => formatBirthDateInput(text + key), '');
}

test('eight typed digits parse to their date', () => {
  fc.assert(
    fc.property(dates, date => {
      const [year, month, day] = date.split('-');
      expect(birthDateSchema.parse(typeKeys(month + day + year))).toBe(date);
    }),
  );
});

test('a date typed with slashes and no leading zeros parses to that date', () => {
  fc.assert(
    fc.property(dates, date => {
      const [year, month, day] = date.split('-').map(Number);
      expect(birthDateSchema.parse(typeKeys(`${month}/${day}/${year}`))).toBe(date);
    }),
  );
});

test('a stored date survives being shown in the field', () => {
  fc.assert(
    fc.property(dates, date => {
      expect(birthDateSchema.parse(formatBirthDateInput(date))).toBe(date);
    }),
  );
});

test.each(['06/15/', '06/15', '06/', '06', '06/1/1985', '0/15/1985'])(
  'the mask leaves the partly deleted text %s unchanged',
  text => {
    expect(formatBirthDateInput(text)).toBe(text);
  },
);

test.each([
  ['2027-05-04', undefined],
  ['2027-05-05', 'account_birth_date_in_future'],
  ['1906-05-05', undefined],
  ['1906-05-04', 'account_birth_date_too_early'],
])('on 2027-05-04, the birth date %s gives the violation %s', (birthDate, expectedCode) => {
  expect(checkBirthDate(birthDate, '2027-05-04', 'dob')?.code).toBe(expectedCode);
});
