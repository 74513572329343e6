export const science = {} as const;
