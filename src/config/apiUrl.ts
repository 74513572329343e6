/** babel.config.cjs validates the address and inlines it when it builds the bundle. */
export const API_URL = process.env.API_URL;
