import type { VehicleType } from '../vehicles/vehicle';
import { isOfferedTo } from './eligibility';
import { coversActivity, productActivities, productKinds, type Product } from './product';
import type { PurchaseContext } from './purchaseRules';

export const storeActivities = ['fish', 'hunt', 'trap'] as const;

export type StoreActivity = (typeof storeActivities)[number];

type Offer = Pick<PurchaseContext, 'catalog' | 'buyer'>;

function compareProducts(first: Product, second: Product): number {
  return (
    productKinds.indexOf(first.kind) - productKinds.indexOf(second.kind) ||
    productActivities.indexOf(first.activity) - productActivities.indexOf(second.activity) ||
    Number(first.maxAge !== null) - Number(second.maxAge !== null) ||
    Number(first.residency === 'nonresident') - Number(second.residency === 'nonresident')
  );
}

/** The licenses, then the permits, that the buyer may buy. A null `activity` means all of them. */
export function listStoreProducts({ catalog, buyer }: Offer, activity: StoreActivity | null) {
  return catalog
    .filter(product => product.kind !== 'registration' && isOfferedTo(product, buyer))
    .filter(product => activity === null || coversActivity(product, activity))
    .sort(compareProducts);
}

export function listRegistrationProducts({ catalog, buyer }: Offer, vehicleType: VehicleType) {
  return catalog
    .filter(product => product.kind === 'registration' && product.vehicleType === vehicleType)
    .filter(product => isOfferedTo(product, buyer));
}
