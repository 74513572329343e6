export const vehicleMessages = {} as const;
