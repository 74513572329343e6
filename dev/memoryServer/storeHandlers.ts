import type { FastifyInstance } from 'fastify';
import { getToday } from '../../backend/context';
import { createNotFoundError, RefusalError } from '../../backend/http/RefusalError';
import { registerRoute } from '../../backend/http/registerRoute';
import { buildPaymentUrl } from '../../backend/modules/payments/paymentLink';
import { hasProfile } from '../../domain/accounts/user';
import { licenseRoutes } from '../../domain/licenses/routes';
import { isInSalePeriod } from '../../domain/store/eligibility';
import { sumPrices, toUnissuedLine, type Order, type OrderRequest } from '../../domain/store/order';
import { priceOrder } from '../../domain/store/priceOrder';
import type { Product } from '../../domain/store/product';
import { storeRoutes } from '../../domain/store/routes';
import { vehicleRoutes } from '../../domain/vehicles/routes';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { checkVehicle, normalizeVehicle } from '../../domain/vehicles/vehicleInput';
import { defaultSettings } from '../defaultSettings';
import type { MemoryState } from './memoryState';

function listOwnedBy<T extends { userId: string }>(records: Map<string, T>, userId: string): T[] {
  return [...records.values()].filter(record => record.userId === userId);
}

function getRecord<T>(records: Map<string, T>, id: string): T {
  const record = records.get(id);
  if (!record) throw createNotFoundError();
  return record;
}

export function registerStoreHandlers(server: FastifyInstance, state: MemoryState) {
  const products = new Map<string, Product>();
  const orders = new Map<string, Order>();
  const vehicles = new Map<string, Vehicle>();

  function listProducts(): Product[] {
    return [...products.values()].filter(product => isInSalePeriod(product, getToday(state)));
  }

  function buildOrder(userId: string, { id, lines }: OrderRequest): Order {
    const buyer = state.users.get(userId);
    if (!buyer || !hasProfile(buyer)) throw new RefusalError({ code: 'store_profile_required' });
    const pricing = priceOrder(lines, {
      buyer,
      today: getToday(state),
      catalog: listProducts(),
      heldLicenses: listOwnedBy(state.licenses, userId).filter(
        ({ status }) => status !== 'revoked',
      ),
      vehicles: listOwnedBy(vehicles, userId),
    });
    if ('violation' in pricing) throw new RefusalError(pricing.violation);
    const total = sumPrices(pricing.lines);
    return {
      id,
      userId,
      total,
      lines: pricing.lines.map(toUnissuedLine),
      status: 'pending',
      paymentRef: null,
      paymentUrl: buildPaymentUrl(defaultSettings, { id, total }),
      receipt: null,
      createdAt: state.getCurrentTime().toISOString(),
    };
  }

  registerRoute(server, storeRoutes.listProducts, listProducts);

  registerRoute(server, licenseRoutes.listLicenses, ({ account }) =>
    listOwnedBy(state.licenses, account.userId),
  );

  registerRoute(server, storeRoutes.createOrder, ({ account: { userId }, body }) => {
    state.writeOnce(userId, body, () => orders.set(body.id, buildOrder(userId, body)));
    return getRecord(orders, body.id);
  });

  registerRoute(server, vehicleRoutes.createVehicle, ({ account: { userId }, body }) => {
    const { id } = body;
    state.writeOnce(userId, body, () => {
      const details = normalizeVehicle(body);
      const violation = checkVehicle(details, listOwnedBy(vehicles, userId), getToday(state));
      if (violation) throw new RefusalError(violation);
      vehicles.set(id, { ...details, id, userId, decal: null, expires: null, status: 'draft' });
    });
    return getRecord(vehicles, id);
  });

  return { products, orders, vehicles };
}
