import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCoordinate } from './parseCoordinate';
import { createIntegerParser, parseFishSize, parsePriceInCents } from './parseNumber';
import { ValueError } from './ValueError';

const parseCount = createIntegerParser(0, 100_000_000);

test('a count is read under any thousands separator', () => {
  const separator = fc.constantFrom('', ',', ' ', '\u00A0', "'");
  fc.assert(
    fc.property(
      fc.nat(100_000_000),
      separator,
      fc.constantFrom('', '.0', '.00'),
      (count, mark, decimals) => {
        expect(parseCount(count.toLocaleString('en-US').replaceAll(',', mark) + decimals)).toBe(
          count,
        );
      },
    ),
  );
});

test.each([
  ['1.200', 'could be 1200 or 1.2'],
  ['12.5', 'is not a whole number'],
  ['1,20', 'is not a whole number'],
  ['-5', 'is not between 0 and'],
  ['1e99', 'is not between 0 and'],
  ['about 300', 'is not a number'],
  ['0x10', 'is not a number'],
])('the count %s is refused: %s', (text, expectedCause) => {
  expect(() => parseCount(text)).toThrow(expectedCause);
});

test.each([
  ['8-10', 9],
  ['8" – 11"', 9.5],
  ['8 to 10 inches', 9],
  ['10 in.', 10],
  ['9,5', 9.5],
  ['9 1/2', 9.5],
  ['0', null],
])('the size %s is %s inches', (text, expectedInches) => {
  expect(parseFishSize(text)).toBe(expectedInches);
});

test.each(['10-Aug', '2027-08-10', '8/10/2027'])('the size %s is reported as a date', text => {
  expect(() => parseFishSize(text)).toThrow('Excel turns a range such as 8-10 into one');
});

test('a price is read to the cent in US and European notation', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), fc.constantFrom('en-US', 'de-DE', 'fr-CA'), (cents, locale) => {
      const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(parsePriceInCents(`$${text}`)).toBe(cents);
    }),
  );
});

test.each(['-69.7795', '-69,7795', '−69.7795', '69.7795° W', `69°46'46.2"W`, '-6.97795E+01'])(
  'the longitude %s is -69.7795',
  text => {
    expect(parseCoordinate(text)).toBe(-69.7795);
  },
);

test('any text gives a finite number, no value or a ValueError', () => {
  const numberLikeText = fc.string({ unit: fc.constantFrom(...'0123456789.,-+e/ "°$W') });
  const parser = fc.constantFrom(parseCount, parseFishSize, parsePriceInCents, parseCoordinate);
  fc.assert(
    fc.property(numberLikeText, parser, (text, parseValue) => {
      try {
        return Number.isFinite(parseValue(text) ?? 0);
      } catch (error) {
        return error instanceof ValueError;
      }
    }),
    { numRuns: 2000 },
  );
});
