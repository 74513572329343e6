import { expect, test } from 'vitest';
import { buildProduct } from '../../test/factories/store';
import { findOverlappingLicense, toHeldLicense } from './purchaseRules';

test.each([
  ['combination', 'fish', true],
  ['hunt', 'combination', true],
  ['hunt', 'fish', false],
  ['trap', 'combination', false],
])('a held %s license overlaps a %s license: %s', (heldActivity, activity, isExpected) => {
  const product = buildProduct({ activity });
  const heldLicenses = [toHeldLicense(buildProduct({ activity: heldActivity }))];
  const overlap = findOverlappingLicense(product, { heldLicenses, today: product.validTo });
  expect(overlap !== undefined).toBe(isExpected);
});
