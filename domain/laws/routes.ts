import { z } from 'zod';
import type { Route } from '../contract/route';
import { lawSectionSchema } from './lawSection';

export const lawRoutes = {
  listLaws: {
    method: 'GET',
    path: '/laws',
    summary: 'List every law section',
    access: 'public',
    response: z.array(lawSectionSchema),
  },
} as const satisfies Record<string, Route>;
