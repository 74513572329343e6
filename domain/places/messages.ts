export const placeMessages = {} as const;
