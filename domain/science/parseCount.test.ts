import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCount } from './parseCount';

test('reads a count with or without a thousands separator', () => {
  fc.assert(
    fc.property(fc.nat(99_999), fc.constantFrom('', ',', ' '), (count, separator) => {
      expect(parseCount(` ${count.toLocaleString('en-US').replace(',', separator)} `)).toBe(count);
    }),
  );
});

test.each(['', '1.5', '1,5', '-2', '1e3', '10-20', 'many'])('does not guess at %j', text => {
  expect(parseCount(text)).toBeNaN();
});
