import { vehicleRoutes } from '../../../domain/vehicles/routes';
import type { Vehicle, VehicleDetails } from '../../../domain/vehicles/vehicle';
import { ApiError } from '../api/ApiError';
import { combineSubscriptions } from '../combineSubscriptions';
import type { CoreServices } from '../createCoreServices';
import { createResource } from '../createResource';
import { upsertRecord } from '../upsertRecord';
import { createRenewalReminders } from './createRenewalReminders';

export type VehicleServices = ReturnType<typeof createVehicleServices>;

export function createVehicleServices(core: CoreServices) {
  const { api } = core;
  const list = createResource(core, {
    name: 'vehicles',
    route: vehicleRoutes.listVehicles,
  });
  const reminders = createRenewalReminders(core, list);

  async function cacheVehicle(vehicle: Vehicle): Promise<Vehicle> {
    await list.updateData(current => upsertRecord(current, vehicle));
    return vehicle;
  }

  return {
    list,
    enableReminders: reminders.enable,

    createDraft: (id: string, details: VehicleDetails) =>
      api.call(vehicleRoutes.createVehicle, { body: { id, ...details } }).then(cacheVehicle),

    updateDraft: (id: string, details: VehicleDetails) =>
      api.call(vehicleRoutes.updateVehicle, { params: { id }, body: details }).then(cacheVehicle),

    async deleteDraft(id: string): Promise<void> {
      try {
        await api.call(vehicleRoutes.deleteVehicle, { params: { id } });
      } catch (error) {
        const isAlreadyDeleted = error instanceof ApiError && error.response?.code === 'not_found';
        if (!isAlreadyDeleted) throw error;
      }
      await list.updateData((current = []) => current.filter(vehicle => vehicle.id !== id));
    },

    start: () => combineSubscriptions([reminders.start(), core.subscribeToSync(list.prefetch)]),
  };
}
