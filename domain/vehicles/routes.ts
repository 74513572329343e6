import { z } from 'zod';
import { idParamsSchema } from '../contract/idParams';
import type { Route } from '../contract/route';
import { vehicleSchema } from './vehicle';
import { vehicleInputSchema } from './vehicleInput';

export const vehicleRoutes = {
  listVehicles: {
    method: 'GET',
    path: '/vehicles',
    summary: "List the customer's snowmobiles, ATVs and boats",
    access: 'account',
    response: z.array(vehicleSchema),
  },
  createVehicle: {
    method: 'POST',
    path: '/vehicles',
    summary: 'Add a vehicle as a draft. An order that names it registers or renews it',
    access: 'account',
    body: vehicleInputSchema.extend({ id: z.uuid() }),
    response: vehicleSchema,
  },
  updateVehicle: {
    method: 'PUT',
    path: '/vehicles/:id',
    summary: 'Edit a draft',
    access: 'account',
    params: idParamsSchema,
    body: vehicleInputSchema,
    response: vehicleSchema,
  },
  deleteVehicle: {
    method: 'DELETE',
    path: '/vehicles/:id',
    summary: 'Delete a draft',
    access: 'account',
    params: idParamsSchema,
  },
} as const satisfies Record<string, Route>;
