import { z } from 'zod';
import type { Route } from '../contract/route';

const agencyConfigSchema = z.object({
  agencyName: z.string(),
  agencyPhone: z.string(),
  agencyEmail: z.string(),
});

export const systemRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server can reach its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  getConfig: {
    method: 'GET',
    path: '/config',
    summary: "Get the agency's name and contacts",
    access: 'public',
    response: agencyConfigSchema,
  },
} as const satisfies Record<string, Route>;
