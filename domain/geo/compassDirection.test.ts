import { expect, test } from 'vitest';
import { getCompassDirection } from './compassDirection';

test.each([
  [0.1, 0, 'N'],
  [0.1, 0.14, 'NE'],
  [0, 0.1, 'E'],
  [-0.1, 0.14, 'SE'],
  [-0.1, 0.001, 'S'],
  [-0.1, -0.001, 'S'],
  [-0.1, -0.14, 'SW'],
  [0, -0.1, 'W'],
  [0.1, -0.14, 'NW'],
  [0.1, -0.05, 'N'],
])('an offset of %f° north and %f° east at latitude 45 is %s', (latOffset, lngOffset, expected) => {
  const target = { lat: 45 + latOffset, lng: -69 + lngOffset };

  expect(getCompassDirection({ lat: 45, lng: -69 }, target)).toBe(expected);
});
