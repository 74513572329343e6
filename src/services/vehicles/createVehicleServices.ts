import type { CoreServices } from '../createCoreServices';

export type VehicleServices = ReturnType<typeof createVehicleServices>;

export function createVehicleServices(_core: CoreServices) {
  return { start: () => () => {} };
}
