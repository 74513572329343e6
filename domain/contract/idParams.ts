import { z } from 'zod';

/** The `:id` segment of a record whose id the client generated. */
export const idParamsSchema = z.object({ id: z.uuid() });
