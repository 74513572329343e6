import fc from 'fast-check';

/** Evenly spread, unlike `fc.double`, which favors the ends of its range and zero. */
function createDegreesArbitrary(min: number, max: number) {
  return fc.integer({ min: min * 1e5, max: max * 1e5 }).map(value => value / 1e5);
}

export const statePositionArbitrary = fc.record({
  lat: createDegreesArbitrary(43, 47),
  lng: createDegreesArbitrary(-71, -67),
});

export const worldPositionArbitrary = fc.record({
  lat: createDegreesArbitrary(-90, 90),
  lng: createDegreesArbitrary(-180, 180),
});
