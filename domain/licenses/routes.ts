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
} as const satisfies Record<string, Route>;
