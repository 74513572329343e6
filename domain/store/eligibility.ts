import type { UserWithProfile } from '../accounts/user';
import { getAge, type CalendarDate } from '../dates/calendarDate';
import type { Violation } from '../rules/violation';
import type { Product } from './product';

export type Buyer = Pick<UserWithProfile, 'dob' | 'residency'>;

/** Age is taken on the product's `validFrom`. */
export function checkEligibility(product: Product, buyer: Buyer): Violation | null {
  const { name: productName, residency, minAge, maxAge, validFrom } = product;
  if (residency !== 'any' && residency !== buyer.residency) {
    return { code: `store_${residency}_only`, values: { productName } };
  }
  const age = getAge(buyer.dob, validFrom);
  if (age < minAge) return { code: 'store_too_young', values: { productName, minAge, validFrom } };
  if (maxAge !== null && age > maxAge) {
    return { code: 'store_too_old', values: { productName, maxAge, validFrom } };
  }
  return null;
}

/** A guest, whose `buyer` is null, is offered everything. */
export function isOfferedTo(product: Product, buyer: Buyer | null): boolean {
  return buyer === null || checkEligibility(product, buyer) === null;
}

/** A license sells ahead of its first day. A registration's dates say when its fee applies. */
export function isInSalePeriod(product: Product, today: CalendarDate): boolean {
  if (product.kind === 'registration' && today < product.validFrom) return false;
  return today <= product.validTo;
}
