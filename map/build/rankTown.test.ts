import { expect, test } from 'vitest';
import { rankTown } from './rankTown';

const city = { position: [-69.8, 44.3], population: 18_000 };

test('a small place beside a city is a village', () => {
  const suburb = { position: [-69.8, 44.35], population: 1300 };
  expect(rankTown(suburb, [city, suburb]).kind).toBe('village');
});

test('a small place far from any larger one is a town', () => {
  const outpost = { position: [-69.6, 45.5], population: 1300 };
  expect(rankTown(outpost, [city, outpost]).kind).toBe('town');
});
