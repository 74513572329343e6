export const vehicleTypes = ['snowmobile', 'atv', 'boat'] as const;

export type VehicleType = (typeof vehicleTypes)[number];
