import type { FastifyInstance } from 'fastify';
import { vehicleRoutes } from '../../../domain/vehicles/routes';
import type { ServerContext } from '../../context';
import { registerRoute } from '../../http/registerRoute';
import { createVehicle, deleteVehicle, listVehicles, updateVehicle } from './service';

export function registerVehicleRoutes(server: FastifyInstance, context: ServerContext) {
  registerRoute(server, vehicleRoutes.listVehicles, ({ account }) =>
    listVehicles(context, account),
  );

  registerRoute(server, vehicleRoutes.createVehicle, ({ account, body }) =>
    createVehicle(context, account, body),
  );

  registerRoute(server, vehicleRoutes.updateVehicle, ({ account, params, body }) =>
    updateVehicle(context, account, { ...body, id: params.id }),
  );

  registerRoute(server, vehicleRoutes.deleteVehicle, ({ account, params }) =>
    deleteVehicle(context, account, params.id),
  );
}
