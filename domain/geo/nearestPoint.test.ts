import fc from 'fast-check';
import { expect, test } from 'vitest';
import { statePositionArbitrary } from '../../test/factories/positionArbitraries';
import { getDistanceKm } from './distance';
import { findNearestPoint } from './nearestPoint';

function buildSquare(halfWidth: number) {
  const [west, east, south, north] = [
    -69 - halfWidth,
    -69 + halfWidth,
    45 - halfWidth,
    45 + halfWidth,
  ];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

const lakeWithIsland = { type: 'Polygon', coordinates: [buildSquare(0.5), buildSquare(0.1)] };

test('is the origin itself inside a polygon', () => {
  const origin = { lat: 45.3, lng: -69 };

  expect(findNearestPoint(origin, lakeWithIsland)).toEqual(origin);
});

test('is on the edge of a hole for an origin in the hole', () => {
  expect(findNearestPoint({ lat: 45.08, lng: -69 }, lakeWithIsland)).toEqual({
    lat: expect.closeTo(45.1, 6),
    lng: expect.closeTo(-69, 6),
  });
});

test('does not join the separate lines of a MultiLineString', () => {
  const coordinates = [
    [
      [-69.4, 45],
      [-69.1, 45],
    ],
    [
      [-68.8, 45],
      [-68.6, 45],
    ],
  ];

  const point = findNearestPoint({ lat: 45, lng: -69 }, { type: 'MultiLineString', coordinates });

  expect(point.lng).toBeCloseTo(-69.1, 6);
});

test('is as near as the nearest of 1,000 points along a segment', () => {
  const position = statePositionArbitrary;
  fc.assert(
    fc.property(position, position, position, (origin, start, end) => {
      const coordinates = [start, end].map(({ lat, lng }) => [lng, lat]);
      const sampledDistancesKm = Array.from({ length: 1001 }, (_, step) =>
        getDistanceKm(origin, {
          lat: start.lat + ((end.lat - start.lat) * step) / 1000,
          lng: start.lng + ((end.lng - start.lng) * step) / 1000,
        }),
      );

      const point = findNearestPoint(origin, { type: 'LineString', coordinates });

      expect(getDistanceKm(origin, point)).toBeLessThan(
        Math.min(...sampledDistancesKm) * 1.005 + 0.001,
      );
    }),
  );
});
