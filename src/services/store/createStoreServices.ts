import { licenseRoutes } from '../../../domain/licenses/routes';
import type { CoreServices } from '../createCoreServices';
import { createResource } from '../createResource';
import type { VehicleServices } from '../vehicles/createVehicleServices';

export type StoreServices = ReturnType<typeof createStoreServices>;

export function createStoreServices(core: CoreServices, _vehicles: VehicleServices) {
  const licenses = createResource(core, {
    name: 'licenses',
    medium: 'files',
    route: licenseRoutes.listLicenses,
  });
  return { licenses, start: () => core.subscribeToSync(licenses.prefetch) };
}
