import type { CalendarDate } from '../dates/calendarDate';
import type { Violation } from '../rules/violation';
import { checkRenewal } from '../vehicles/renewal';
import type { Vehicle } from '../vehicles/vehicle';
import { checkEligibility, type Buyer } from './eligibility';
import type { PricedLine, RequestedLine } from './order';
import type { Product } from './product';
import { checkLicensePurchase, type PurchaseContext } from './purchaseRules';

type OwnedVehicle = Pick<Vehicle, 'id' | 'type' | 'expires'>;

export interface OrderContext extends PurchaseContext {
  buyer: Buyer;
  vehicles: readonly OwnedVehicle[];
}

interface OrderItem {
  product: Product;
  vehicleId: string | null;
}

export function toPricedLine({ product, vehicleId }: OrderItem): PricedLine {
  return { productId: product.id, productName: product.name, price: product.price, vehicleId };
}

export function checkRegistration(
  product: Product,
  vehicle: OwnedVehicle,
  today: CalendarDate,
): Violation | null {
  if (product.kind !== 'registration' || product.vehicleType !== vehicle.type) {
    return { code: 'vehicle_product_mismatch', values: { productName: product.name } };
  }
  return checkRenewal(vehicle, today);
}

function getItemKey({ product, vehicleId }: OrderItem): string {
  return vehicleId ?? product.id;
}

function checkItem(item: OrderItem, items: OrderItem[], context: OrderContext): Violation | null {
  const { product, vehicleId } = item;
  if (items.some(other => other !== item && getItemKey(other) === getItemKey(item))) {
    return { code: 'store_line_repeated', values: { productName: product.name } };
  }
  if (product.kind !== 'registration' && vehicleId === null) {
    const orderProducts = items.map(other => other.product);
    return checkLicensePurchase(product, orderProducts, context);
  }
  const vehicle = context.vehicles.find(({ id }) => id === vehicleId);
  if (!vehicle) return { code: 'vehicle_missing' };
  return (
    checkEligibility(product, context.buyer) ?? checkRegistration(product, vehicle, context.today)
  );
}

/** The lines at the catalog's prices, or the first rule that the order breaks. */
export function priceOrder(
  requestedLines: readonly RequestedLine[],
  context: OrderContext,
): { lines: PricedLine[] } | { violation: Violation } {
  const items: OrderItem[] = [];
  for (const { productId, vehicleId = null } of requestedLines) {
    const product = context.catalog.find(({ id }) => id === productId);
    if (!product) return { violation: { code: 'store_product_unavailable' } };
    items.push({ product, vehicleId });
  }
  const violation = items.map(item => checkItem(item, items, context)).find(Boolean);
  return violation ? { violation } : { lines: items.map(toPricedLine) };
}
