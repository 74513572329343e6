export const laws = {} as const;
