import { z } from 'zod';
import type { Route } from '../contract/route';
import { lawSectionSchema } from './lawSection';

export const lawRoutes = {
  listLaws: {
    method: 'GET',
    path: '/laws',
    summary: 'List every law section with an ETag: general law first, then by activity and title',
    access: 'public',
    response: z.array(lawSectionSchema),
  },
} as const satisfies Record<string, Route>;
