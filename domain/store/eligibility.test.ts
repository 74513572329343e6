import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildProduct } from '../../test/factories/store';
import { listStoreProducts } from './catalog';
import { checkEligibility, isInSalePeriod } from './eligibility';

const validity = { validFrom: '2027-01-01', validTo: '2027-12-31' };
const resident = { dob: '1985-06-15', residency: 'resident' };

test.each([
  ['2011-01-01', undefined],
  ['2011-01-02', 'store_too_young'],
  ['2009-01-02', undefined],
  ['2009-01-01', 'store_too_old'],
])('a buyer born on %s gets %s for ages 16 to 17 on validFrom', (dob, expectedCode) => {
  const product = buildProduct({ ...validity, minAge: 16, maxAge: 17 });
  expect(checkEligibility(product, { ...resident, dob })?.code).toBe(expectedCode);
});

test('a buyer is eligible exactly when age and residency both match', () => {
  const residency = fc.constantFrom('resident', 'nonresident');
  const limits = fc.record({
    minAge: fc.nat(80),
    maxAge: fc.option(fc.nat(80)),
    residency: fc.oneof(residency, fc.constant('any')),
  });
  fc.assert(
    fc.property(limits, fc.nat(90), residency, (limit, age, buyerResidency) => {
      const buyer = { dob: `${2026 - age}-07-01`, residency: buyerResidency };
      const isExpected =
        age >= limit.minAge &&
        age <= (limit.maxAge ?? Infinity) &&
        ['any', buyerResidency].includes(limit.residency);
      const violation = checkEligibility(buildProduct({ ...validity, ...limit }), buyer);
      expect(violation === null).toBe(isExpected);
    }),
  );
});

test.each([
  ['license', '2026-12-01', true],
  ['license', '2027-12-31', true],
  ['license', '2028-01-01', false],
  ['registration', '2026-12-31', false],
  ['registration', '2027-01-01', true],
])('a 2027 %s on %s is in its sale period: %s', (kind, today, isExpected) => {
  expect(isInSalePeriod(buildProduct({ ...validity, kind }), today)).toBe(isExpected);
});

test.each([
  ['fish', ['fish', 'combination']],
  ['hunt', ['hunt', 'combination']],
  ['trap', ['trap']],
])('the %s filter lists %j', (filter, expectedActivities) => {
  const catalog = ['trap', 'combination', 'hunt', 'fish'].map(activity =>
    buildProduct({ activity }),
  );
  const products = listStoreProducts({ catalog, buyer: resident }, filter);
  expect(products.map(product => product.activity)).toEqual(expectedActivities);
});

test('a guest is shown every age and residency', () => {
  const catalog = [buildProduct({ maxAge: 15 }), buildProduct({ residency: 'nonresident' })];
  expect(listStoreProducts({ catalog, buyer: null }, null)).toHaveLength(2);
});
