import fc from 'fast-check';
import { expect, test } from 'vitest';
import { worldPositionArbitrary } from '../../test/factories/positionArbitraries';
import { getCircleBox } from './boundingBox';
import { getDistanceKm } from './distance';

test('the box of a circle holds every point on the circle, anywhere on Earth', () => {
  fc.assert(
    fc.property(worldPositionArbitrary, worldPositionArbitrary, (center, point) => {
      const box = getCircleBox(center, getDistanceKm(center, point));

      expect(point.lat).toBeGreaterThanOrEqual(box.south);
      expect(point.lat).toBeLessThanOrEqual(box.north);
      expect(point.lng).toBeGreaterThanOrEqual(box.west);
      expect(point.lng).toBeLessThanOrEqual(box.east);
    }),
  );
});
