import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { AUGUSTA, buildPlace, buildRiverGeometry, offsetNorth } from '../../test/factories/places';
import { statePositionArbitrary } from '../../test/factories/positionArbitraries';
import { getDistanceKm } from '../geo/distance';
import { createPlaceIndex } from './createPlaceIndex';

const baseQuery = { origin: AUGUSTA, today: '2027-01-15', radiusKm: 25, layers: ['stocked_water'] };

const buildPond = (name: string, distanceKm: number, overrides = {}) =>
  buildPlace({ name, ...offsetNorth(AUGUSTA, distanceKm), ...overrides });
const findPlaces = (places, query = {}) =>
  createPlaceIndex(places, []).findPlaces({ ...baseQuery, ...query });
const getNames = matches => matches.map(match => match.place.name);
const positionsArbitrary = fc.array(statePositionArbitrary, { maxLength: 200, size: 'max' });
const sortDistances = (origin, positions) =>
  positions.map(position => getDistanceKm(origin, position)).sort((a, b) => a - b);

describe('findPlaces', () => {
  test('equals a haversine scan and sort', () => {
    const radius = fc.integer({ min: 1, max: 300 });
    fc.assert(
      fc.property(
        positionsArbitrary,
        statePositionArbitrary,
        radius,
        (positions, origin, radiusKm) => {
          const matches = findPlaces(positions.map(buildPlace), { origin, radiusKm });

          expect(matches.map(match => match.distanceKm)).toEqual(
            sortDistances(origin, positions).filter(distanceKm => distanceKm <= radiusKm),
          );
        },
      ),
    );
  });

  test('includes a place exactly on the radius', () => {
    const pond = buildPond('Edge Pond', 10);

    expect(findPlaces([pond], { radiusKm: getDistanceKm(AUGUSTA, pond) })).toHaveLength(1);
  });

  test('lists a 60 km river first at 50 m from a point between two of its vertices', () => {
    const geometry = buildRiverGeometry(offsetNorth(AUGUSTA, 0.05));
    const places = [buildPond('Near Pond', 0.2), buildPond('Long River', 30, { geometry })];

    const matches = findPlaces(places, { radiusKm: 5 });

    expect(getNames(matches)).toEqual(['Long River', 'Near Pond']);
    expect(matches[0]).toMatchObject({ distanceKm: expect.closeTo(0.05, 3), direction: 'N' });
  });

  test('sorts by the latest stocking, then by distance, with unstocked waters last', () => {
    const places = [
      buildPond('Unstocked', 1),
      buildPond('Spring', 2, { stockings: [{ date: '2026-05-01' }] }),
      buildPond('Autumn far', 4, { stockings: [{ date: '2026-10-01' }] }),
      buildPond('Autumn near', 3, { stockings: [{ date: '2026-10-01' }] }),
    ];

    const matches = findPlaces(places, { sortOrder: 'recent' });

    expect(getNames(matches)).toEqual(['Autumn near', 'Autumn far', 'Spring', 'Unstocked']);
  });

  test('applies the radius around the center and measures distance from the origin', () => {
    const places = [buildPond('Home Pond', 1), buildPond('Camp Pond', 82)];

    const matches = findPlaces(places, { center: offsetNorth(AUGUSTA, 80), radiusKm: 5 });

    expect(matches).toMatchObject([{ place: places[1], distanceKm: expect.closeTo(82, 1) }]);
  });

  test('lists the whole state without distances when there is no origin', () => {
    const matches = findPlaces([buildPond('Far Pond', 300)], { origin: null });

    expect(matches).toMatchObject([{ distanceKm: null, direction: null }]);
  });
});

test('findNearest equals the start of a haversine sort, at any distance', () => {
  fc.assert(
    fc.property(positionsArbitrary, statePositionArbitrary, (positions, origin) => {
      const index = createPlaceIndex(positions.map(buildPlace), []);

      const matches = index.findNearest({ ...baseQuery, origin }, 3);

      expect(matches.map(match => match.distanceKm)).toEqual(
        sortDistances(origin, positions).slice(0, 3),
      );
    }),
  );
});

test('searchPlaces orders twelve Long Ponds by distance, whatever the radius', () => {
  const ponds = Array.from({ length: 12 }, (_, index) =>
    buildPond('Long Pond', 240 - index * 20, { town: `Town ${index}` }),
  );

  const matches = createPlaceIndex(ponds, []).searchPlaces('long pond', baseQuery, 40);

  expect(matches.map(match => match.place)).toEqual(ponds.toReversed());
});
