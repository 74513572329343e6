import { z } from 'zod';
import type { Route } from '../contract/route';
import { licenseSchema } from './license';

export const licenseRoutes = {
  listLicenses: {
    method: 'GET',
    path: '/licenses',
    summary: "List the customer's licenses and permits",
    access: 'account',
    response: z.array(licenseSchema),
  },
  listLicenseKeys: {
    method: 'GET',
    path: '/licenses/keys',
    summary: 'Get the JWK Set that verifies license QR codes',
    access: 'public',
    response: z.object({
      keys: z.array(z.object({ kty: z.string(), crv: z.string(), x: z.string() })),
    }),
  },
} as const satisfies Record<string, Route>;
