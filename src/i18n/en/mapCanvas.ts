export const mapCanvas = {} as const;
