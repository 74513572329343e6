import type { ScreenRegistry } from '../../navigation/ScreenRegistry';
import type { VehicleType } from '../../../domain/vehicles/vehicle';

export type VehicleParams = {
  Vehicles: undefined;
  VehicleForm: { type: VehicleType } | { vehicleId: string };
};

export const vehicleScreens: Partial<ScreenRegistry<VehicleParams>> = {};
