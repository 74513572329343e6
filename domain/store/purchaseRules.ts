import type { CalendarDate } from '../dates/calendarDate';
import type { License } from '../licenses/license';
import type { Violation } from '../rules/violation';
import { checkEligibility, isOfferedTo, type Buyer } from './eligibility';
import { coversActivity, type Product } from './product';

export type HeldLicense = Pick<
  License,
  'productId' | 'productCode' | 'kind' | 'activity' | 'validFrom' | 'validTo'
>;

interface Holdings<Held> {
  /** Without revoked licenses. */
  heldLicenses: readonly Held[];
  today: CalendarDate;
}

export interface PurchaseContext extends Holdings<HeldLicense> {
  /** Null for a guest. */
  buyer: Buyer | null;
  /** The products on sale today. */
  catalog: readonly Product[];
}

export function toHeldLicense(product: Product): HeldLicense {
  const { id, code, kind, activity, validFrom, validTo } = product;
  return { productId: id, productCode: code, kind, activity, validFrom, validTo };
}

/** Whether `license` is valid on the first day on which a buyer could use `product`. */
function isValidAtFirstUse(license: HeldLicense, product: Product, today: CalendarDate): boolean {
  const firstDay = today > product.validFrom ? today : product.validFrom;
  return license.validFrom <= firstDay && firstDay <= license.validTo;
}

/** The code matches too, because a product gets a new id when the agency corrects its dates. */
export function findHeldLicense<Held extends HeldLicense>(
  product: Product,
  { heldLicenses, today }: Holdings<Held>,
): Held | undefined {
  return heldLicenses.find(
    license =>
      license.productId === product.id ||
      (license.productCode === product.code &&
        isValidAtFirstUse(license, product, today) &&
        license.validTo >= product.validTo),
  );
}

/** A held combination that includes `product`, or a held license that `product` would include. */
export function findOverlappingLicense<Held extends HeldLicense>(
  product: Product,
  { heldLicenses, today }: Holdings<Held>,
): Held | undefined {
  if (product.kind !== 'license') return undefined;
  return heldLicenses
    .filter(license => license.kind === 'license' && license.activity !== product.activity)
    .filter(license => isValidAtFirstUse(license, product, today))
    .find(
      license =>
        coversActivity(license, product.activity) || coversActivity(product, license.activity),
    );
}

/** A permit that names no license accepts any license for its activity. */
function satisfiesPermit(license: HeldLicense, permit: Product, today: CalendarDate): boolean {
  const isMatch =
    permit.requiredLicenseCodes.length > 0
      ? permit.requiredLicenseCodes.includes(license.productCode)
      : license.kind === 'license' && coversActivity(license, permit.activity);
  return isMatch && isValidAtFirstUse(license, permit, today);
}

/** The licenses on sale to the buyer that would satisfy `permit`, cheapest first. */
export function listQualifyingLicenses(permit: Product, context: PurchaseContext): Product[] {
  return context.catalog
    .filter(product => satisfiesPermit(toHeldLicense(product), permit, context.today))
    .filter(product => isOfferedTo(product, context.buyer))
    .sort((first, second) => first.price - second.price);
}

export function isLicenseMissing(
  product: Product,
  orderProducts: readonly Product[],
  { heldLicenses, today }: PurchaseContext,
): boolean {
  if (product.kind !== 'permit') return false;
  const licenses = [...heldLicenses, ...orderProducts.map(toHeldLicense)];
  return !licenses.some(license => satisfiesPermit(license, product, today));
}

/** Checks one license or permit of an order that holds `orderProducts`. */
export function checkLicensePurchase(
  product: Product,
  orderProducts: readonly Product[],
  context: PurchaseContext,
): Violation | null {
  const productName = product.name;
  const ineligibility = context.buyer && checkEligibility(product, context.buyer);
  if (ineligibility) return ineligibility;
  if (findHeldLicense(product, context)) {
    return { code: 'store_already_held', values: { productName } };
  }
  if (!isLicenseMissing(product, orderProducts, context)) return null;

  const [license] = listQualifyingLicenses(product, context);
  return license
    ? { code: 'store_license_missing', values: { productName, licenseName: license.name } }
    : { code: 'store_license_unavailable', values: { productName } };
}

export function findCartViolations(products: readonly Product[], context: PurchaseContext) {
  return products.flatMap(product => {
    const violation = checkLicensePurchase(product, products, context);
    return violation ? [{ product, violation }] : [];
  });
}
