import type { FastifyInstance } from 'fastify';
import { storeRoutes } from '../../../domain/store/routes';
import type { ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';
import { createIssuingContext } from '../payments/fulfillOrder';
import { listProducts } from './products';
import { cancelOrder, createOrder, getOrder, listOrders } from './service';

export function registerStoreRoutes(server: FastifyInstance, serverContext: ServerContext) {
  const context = createIssuingContext(serverContext);

  registerRoute(server, storeRoutes.listProducts, () => listProducts(context));

  registerRoute(server, storeRoutes.createOrder, ({ account, body }) =>
    createOrder(context, account, body),
  );

  registerRoute(server, storeRoutes.listOrders, ({ account }) => listOrders(context, account));

  registerRoute(server, storeRoutes.getOrder, ({ account, params }) =>
    getOrder(context, account, params.id),
  );

  registerRoute(server, storeRoutes.cancelOrder, ({ account, params }) =>
    cancelOrder(context, account, params.id),
  );
}
