import { licenseRoutes } from '../../../domain/licenses/routes';
import { hasLaterStatus, type Order, type OrderLine } from '../../../domain/store/order';
import { storeRoutes } from '../../../domain/store/routes';
import { ApiError } from '../api/ApiError';
import { combineSubscriptions } from '../combineSubscriptions';
import type { CoreServices } from '../createCoreServices';
import { createResource } from '../createResource';
import { upsertRecord } from '../upsertRecord';
import type { VehicleServices } from '../vehicles/createVehicleServices';
import { createCart } from './createCart';
import { createCheckout } from './createCheckout';
import { createOrderTracker } from './createOrderTracker';

const PRODUCTS_STALE_TIME_MS = 60_000;

export type StoreServices = ReturnType<typeof createStoreServices>;

export function createStoreServices(core: CoreServices, vehicles: VehicleServices) {
  const products = createResource(core, {
    name: 'products',
    medium: 'files',
    route: storeRoutes.listProducts,
    staleTimeMs: PRODUCTS_STALE_TIME_MS,
  });
  const licenses = createResource(core, {
    name: 'licenses',
    route: licenseRoutes.listLicenses,
  });
  const orders = createResource(core, {
    name: 'orders',
    medium: 'files',
    route: storeRoutes.listOrders,
  });
  const cart = createCart(core);

  function isInWallet({ number }: OrderLine): boolean {
    return licenses.getData()?.some(license => license.number === number) ?? false;
  }

  /** Rejects until the order's licenses are on the phone, where they are needed without signal. */
  async function applySettlement({ status, lines }: Order): Promise<void> {
    if (lines.some(line => line.vehicleId)) await vehicles.list.refresh();
    if (status !== 'paid') return;
    await licenses.refresh();
    const licenseLines = lines.filter(line => line.number && !line.vehicleId);
    if (!licenseLines.every(isInWallet)) throw new ApiError('unreachable');
    await cart.removeProducts(lines.map(line => line.productId));
  }

  async function applyOrder(order: Order): Promise<void> {
    if (order.status !== 'pending') await applySettlement(order);
    const isSameUser = core.session.state.getState().user?.id === order.userId;
    const cachedOrder = orders.getData()?.find(({ id }) => id === order.id);
    // Replies can arrive out of order.
    if (isSameUser && (!cachedOrder || hasLaterStatus(order, cachedOrder))) {
      await orders.updateData(current => upsertRecord(current, order));
    }
  }

  const orderTracker = createOrderTracker(core, applyOrder);

  return {
    products,
    licenses,
    orders,
    cart,
    orderTracker,
    checkout: createCheckout(core, orderTracker),
    start: () =>
      combineSubscriptions([
        cart.start(),
        orderTracker.start(),
        core.subscribeToSync(licenses.prefetch),
      ]),
  };
}
