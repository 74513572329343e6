import type { VehicleDetails } from '../../domain/vehicles/vehicle';

interface SampleVehicle {
  details: VehicleDetails;
  productCode: string;
  daysToExpiry: number;
}

/** A boat that is due for renewal, and a snowmobile that is not. */
export const sampleVehicles: SampleVehicle[] = [
  {
    productCode: 'REG-BOAT',
    daysToExpiry: 24,
    details: {
      type: 'boat',
      make: 'Lund',
      model: 'Fury 1600',
      year: 2019,
      serial: 'SAMPLE04J819',
      lengthFt: 16,
      propulsion: 'motor',
    },
  },
  {
    productCode: 'REG-SNOW-RES',
    daysToExpiry: 210,
    details: {
      type: 'snowmobile',
      make: 'Polaris',
      model: 'Indy 650',
      year: 2022,
      serial: 'SAMPLE650N0001234',
      lengthFt: null,
      propulsion: null,
    },
  },
];
