import type { VehicleType } from '../../../domain/vehicles/vehicle';
import type { ScreenRegistry } from '../../navigation/ScreenRegistry';
import { VehicleCheckoutScreen } from './VehicleCheckoutScreen';
import { VehicleDetailScreen } from './VehicleDetailScreen';
import { VehicleFormScreen } from './VehicleFormScreen';
import { VehiclesScreen } from './VehiclesScreen';

export type VehicleParams = {
  Vehicles: undefined;
  VehicleForm: { type: VehicleType } | { vehicleId: string };
  VehicleDetail: { vehicleId: string };
  VehicleCheckout: { vehicleId: string };
};

export const vehicleScreens: ScreenRegistry<VehicleParams> = {
  Vehicles: VehiclesScreen,
  VehicleForm: VehicleFormScreen,
  VehicleDetail: VehicleDetailScreen,
  VehicleCheckout: VehicleCheckoutScreen,
};
