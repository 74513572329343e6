import { z } from 'zod';
import type { Route } from '../contract/route';
import { confirmedTagSchema, tagSubmissionSchema } from './turkeyTag';

export const tagRoutes = {
  createTag: {
    method: 'POST',
    path: '/tags',
    summary: 'Tag a turkey and get its confirmation number',
    access: 'account',
    body: tagSubmissionSchema,
    response: confirmedTagSchema,
  },
  listTags: {
    method: 'GET',
    path: '/tags',
    summary: "List the customer's confirmed tags, latest first",
    access: 'account',
    response: z.array(confirmedTagSchema),
  },
} as const satisfies Record<string, Route>;
