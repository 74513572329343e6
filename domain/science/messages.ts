export const scienceMessages = {} as const;
