import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getFanOffsets } from './getFanOffsets';

test('each pin gets an offset at least the spacing from every other', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 80 }), count => {
      const offsets = getFanOffsets(count, 44);
      const distances = offsets.flatMap((a, index) =>
        offsets.slice(index + 1).map(b => Math.hypot(a[0] - b[0], a[1] - b[1])),
      );
      expect(offsets).toHaveLength(count);
      expect(Math.min(...distances)).toBeGreaterThan(43.99);
    }),
  );
});
