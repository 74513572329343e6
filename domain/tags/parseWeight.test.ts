import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseWeight } from './parseWeight';

test('reads a weight with either decimal mark and any spelling of the unit', () => {
  const weights = fc.integer({ min: 100, max: 5000 }).map(hundredths => hundredths / 100);
  const units = fc.constantFrom('', ' ', 'lb', ' LBS.', ' pounds');
  fc.assert(
    fc.property(weights, fc.constantFrom('.', ','), units, (weight, decimalMark, unit) => {
      expect(parseWeight(` ${String(weight).replace('.', decimalMark)}${unit}`)).toBe(weight);
    }),
  );
});

test('reads blank text as no weight', () => {
  expect(parseWeight('  ')).toBeNull();
});

test.each(['9 kg', '-18', '1e1', '1,200', '18 8', 'big'])('does not guess at %j', text => {
  expect(parseWeight(text)).toBeNaN();
});
