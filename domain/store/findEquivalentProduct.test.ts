import { expect, test } from 'vitest';
import { buildProduct } from '../../test/factories/store';
import { findEquivalentProduct } from './findEquivalentProduct';

const buyer = { dob: '1985-06-15', residency: 'nonresident' } as const;
const residentLicense = buildProduct();
const nonresidentLicense = buildProduct({ residency: 'nonresident' });

test('finds the same license for the residency of the buyer', () => {
  const catalog = [residentLicense, nonresidentLicense];
  expect(findEquivalentProduct(residentLicense, { catalog, buyer })).toBe(nonresidentLicense);
});

test.each([{ activity: 'hunt' }, { kind: 'permit' }, { validTo: '2099-12-31' }, { minAge: 120 }])(
  'ignores a product with %j',
  overrides => {
    const catalog = [buildProduct({ residency: 'nonresident', ...overrides })];
    expect(findEquivalentProduct(residentLicense, { catalog, buyer })).toBeUndefined();
  },
);

test('does not choose between two candidates', () => {
  const catalog = [nonresidentLicense, buildProduct({ residency: 'any' })];
  expect(findEquivalentProduct(residentLicense, { catalog, buyer })).toBeUndefined();
});

test('finds nothing for a product that the buyer may buy', () => {
  const catalog = [nonresidentLicense];
  expect(findEquivalentProduct(nonresidentLicense, { catalog, buyer })).toBeUndefined();
});

test('finds nothing for a permit without a species', () => {
  const permit = buildProduct({ kind: 'permit' });
  const catalog = [buildProduct({ kind: 'permit', residency: 'any' })];
  expect(findEquivalentProduct(permit, { catalog, buyer })).toBeUndefined();
});
