import { expect, test } from 'vitest';
import { AUGUSTA, buildPlace, offsetNorth } from '../../test/factories/places';
import { createPlaceIndex } from '../places/createPlaceIndex';
import { findRestrictedWater } from './findRestrictedWater';

const restrictedPond = buildPlace(AUGUSTA);
const otherPond = buildPlace(offsetNorth(AUGUSTA, 4));
const index = createPlaceIndex([restrictedPond, otherPond], [restrictedPond.id]);

test.each([
  ['a launch beside it', 'water_access', 1, restrictedPond],
  ['a launch nearer to another water', 'water_access', 3, undefined],
  ['a launch far from every water', 'water_access', -20, undefined],
  ['a shop beside it', 'baitfish_retailer', 1, undefined],
])('a special-law pond and %s', (_name, type, northKm, expected) => {
  const place = buildPlace({ type, ...offsetNorth(AUGUSTA, northKm) });

  expect(findRestrictedWater(place, index, '2027-05-20')).toBe(expected);
});
