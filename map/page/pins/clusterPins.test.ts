import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getDistanceKm } from '../../../domain/geo/distance';
import { clusterPins } from './clusterPins';

const ZOOM = 9.5;
const RADIUS_PIXELS = 36;
/** At `ZOOM` and latitude 45. */
const KM_PER_PIXEL = 0.152;

const pinsArbitrary = fc
  .array(fc.tuple(fc.nat(500), fc.nat(500)), { maxLength: 200, size: 'max' })
  .map(offsets =>
    offsets.map(([north, east], id) => ({ id, lat: 44.5 + north / 1000, lng: -70 + east / 1000 })),
  );

test('every pin is in exactly one item', () => {
  fc.assert(
    fc.property(pinsArbitrary, pins => {
      const members = clusterPins(pins, ZOOM, RADIUS_PIXELS).flatMap(item => item.members ?? item);
      expect(members.toSorted((a, b) => a.id - b.id)).toEqual(pins);
    }),
  );
});

test('no two items are closer than the radius', () => {
  fc.assert(
    fc.property(pinsArbitrary, pins => {
      const items = clusterPins(pins, ZOOM, RADIUS_PIXELS);
      const distances = items.flatMap((a, index) =>
        items.slice(index + 1).map(b => getDistanceKm(a, b)),
      );
      expect(Math.min(...distances)).toBeGreaterThan(RADIUS_PIXELS * KM_PER_PIXEL);
    }),
  );
});

test('a cluster of mixed pins has no type and the freshest stocking', () => {
  const pins = [
    { lat: 45, lng: -69, type: 'stocked_water', freshness: 'month' },
    { lat: 45, lng: -69, type: 'stocked_water', freshness: 'week' },
    { lat: 45, lng: -69, type: 'water_access', freshness: null },
  ];
  expect(clusterPins(pins, ZOOM, RADIUS_PIXELS)).toMatchObject([{ type: null, freshness: 'week' }]);
});
