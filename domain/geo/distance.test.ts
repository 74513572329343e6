import { distance as getTurfDistanceKm } from '@turf/distance';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { statePositionArbitrary } from '../../test/factories/positionArbitraries';
import { getDistanceKm } from './distance';

test('agrees with turf to a millimeter', () => {
  fc.assert(
    fc.property(statePositionArbitrary, statePositionArbitrary, (from, to) => {
      const expectedKm = getTurfDistanceKm([from.lng, from.lat], [to.lng, to.lat]);

      expect(getDistanceKm(from, to)).toBeCloseTo(expectedKm, 6);
    }),
  );
});

test('is half the circumference between antipodes', () => {
  expect(getDistanceKm({ lat: 45, lng: -69 }, { lat: -45, lng: 111 })).toBeCloseTo(20_015.1, 1);
});
