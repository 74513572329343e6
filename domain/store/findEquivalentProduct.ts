import { isOfferedTo } from './eligibility';
import type { Product } from './product';
import type { PurchaseContext } from './purchaseRules';

const comparedKeys = ['kind', 'activity', 'species', 'validFrom', 'validTo'] as const;

/**
 * For a `product` that the buyer's age or residency rules out, the one that covers the same and is
 * on sale to them. Undefined when there is none, or when there are several to choose from.
 */
export function findEquivalentProduct(
  product: Product,
  { catalog, buyer }: Pick<PurchaseContext, 'catalog' | 'buyer'>,
): Product | undefined {
  // Nothing but its name tells what a permit without a species covers.
  const isComparable = product.kind === 'license' || product.species !== null;
  if (!isComparable || isOfferedTo(product, buyer)) return undefined;
  const candidates = catalog
    .filter(candidate => comparedKeys.every(key => candidate[key] === product[key]))
    .filter(candidate => isOfferedTo(candidate, buyer));
  return candidates.length === 1 ? candidates[0] : undefined;
}
