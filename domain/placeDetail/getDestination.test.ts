import { expect, test } from 'vitest';
import { buildPlace } from '../../test/factories/places';
import { getDestination } from './getDestination';

const pin = { lat: 44.5, lng: -70 };
const origin = { lat: 44.1, lng: -69.9 };
const line = [
  [-70, 44],
  [-70, 45],
];
const river = buildPlace({ ...pin, geometry: { type: 'LineString', coordinates: line } });

test('leads to the nearest point of a river reach', () => {
  expect(getDestination(river, origin)).toMatchObject({
    lat: expect.closeTo(44.1),
    lng: expect.closeTo(-70),
  });
});

test('leads to the pin of a river reach without an origin', () => {
  expect(getDestination(river, null)).toMatchObject(pin);
});

test('leads to the pin of an area', () => {
  const ring = [...line, [-71, 44], line[0]];
  const area = buildPlace({ ...pin, geometry: { type: 'Polygon', coordinates: [ring] } });

  expect(getDestination(area, origin)).toMatchObject(pin);
});
