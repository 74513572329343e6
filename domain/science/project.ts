import { z } from 'zod';

export const projectIdSchema = z.string().min(1).max(100);

export const projectSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  /** Empty when the project takes any species. */
  taxonIds: z.array(z.int()),
  active: z.boolean(),
  /** From all participants. */
  observationCount: z.int(),
});

export type Project = z.infer<typeof projectSchema>;
