import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildProduct,
  huntingLicenseProduct,
  turkeyPermitProduct,
} from '../../test/factories/store';
import { boatRegistrationProduct } from '../../test/factories/vehicles';
import { priceOrder } from './priceOrder';
import { toHeldLicense } from './purchaseRules';

const getValidity = year => ({ validFrom: `${year}-01-01`, validTo: `${year}-12-31` });
const fishing = buildProduct(getValidity(2027));
const hunting = buildProduct({ ...huntingLicenseProduct, ...getValidity(2027) });
const lastYearHunting = buildProduct({ ...huntingLicenseProduct, ...getValidity(2026) });
const permit = buildProduct({ ...turkeyPermitProduct, ...getValidity(2027) });
const registration = buildProduct({ ...boatRegistrationProduct, ...getValidity(2027) });

function priceProducts(products, { held = [], vehicle = undefined } = {}) {
  return priceOrder(
    products.map(({ id }) => ({ productId: id, vehicleId: vehicle?.id })),
    {
      buyer: { dob: '1985-06-15', residency: 'resident' },
      today: '2027-05-01',
      catalog: [fishing, hunting, ...products],
      heldLicenses: held.map(toHeldLicense),
      vehicles: vehicle ? [vehicle] : [],
    },
  );
}

test('a permit alone names the missing license', () => {
  expect(priceProducts([permit]).violation).toEqual({
    code: 'store_license_missing',
    values: { productName: permit.name, licenseName: hunting.name },
  });
});

test('a permit passes exactly when its license is in the order, in any sequence', () => {
  const orders = fc.shuffledSubarray([fishing, hunting, permit], { minLength: 1 });
  fc.assert(
    fc.property(orders, products => {
      const isExpected = !products.includes(permit) || products.includes(hunting);
      expect('lines' in priceProducts(products)).toBe(isExpected);
    }),
  );
});

test('a license in the wallet satisfies a permit', () => {
  expect(priceProducts([permit], { held: [hunting] }).lines).toHaveLength(1);
});

test('an expired license does not satisfy a permit', () => {
  const { violation } = priceProducts([permit], { held: [lastYearHunting] });
  expect(violation.code).toBe('store_license_missing');
});

test('this year’s license does not satisfy next year’s permit', () => {
  const nextYearPermit = { ...permit, ...getValidity(2028) };
  const { violation } = priceProducts([nextYearPermit], { held: [hunting] });
  expect(violation.code).toBe('store_license_unavailable');
});

test('a permit that names no license needs one for its activity', () => {
  const openPermit = { ...permit, requiredLicenseCodes: [] };
  const { violation } = priceProducts([openPermit], { held: [fishing] });
  expect(violation.values.licenseName).toBe(hunting.name);
});

test('a held license is not sold again', () => {
  expect(priceProducts([hunting], { held: [hunting] }).violation.code).toBe('store_already_held');
});

test('a held license is not sold again after the agency corrects its first day', () => {
  const corrected = { ...hunting, id: 'corrected', validFrom: '2027-01-02' };
  expect(priceProducts([corrected], { held: [hunting] }).violation.code).toBe('store_already_held');
});

test('last year’s license does not block this year’s', () => {
  expect(priceProducts([hunting], { held: [lastYearHunting] }).lines).toHaveLength(1);
});

test('an order cannot repeat a product', () => {
  expect(priceProducts([fishing, fishing]).violation.code).toBe('store_line_repeated');
});

test('a registration needs a vehicle', () => {
  expect(priceProducts([registration]).violation.code).toBe('vehicle_missing');
});

test.each([registration, fishing])('an ATV cannot be registered with a $name', product => {
  const vehicle = { id: 'atv', type: 'atv', expires: null };
  expect(priceProducts([product], { vehicle }).violation.code).toBe('vehicle_product_mismatch');
});
