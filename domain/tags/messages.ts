export const tagMessages = {} as const;
