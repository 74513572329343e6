import { z } from 'zod';

export const faultSchema = z.object({
  /**
   * - `delay`: forwards the request after `delayMs`.
   * - `hang`: accepts the request and never answers.
   * - `fail`: answers 500.
   * - `refuse`: answers a well-formed refusal with `status`.
   * - `dropReply`: the server handles the request, and its reply is cut off halfway.
   * - `captivePortal`: answers 200 with an HTML page.
   */
  kind: z.enum(['delay', 'hang', 'fail', 'refuse', 'dropReply', 'captivePortal']),
  delayMs: z.number().optional(),
  status: z.number().optional(),
  /** A regular expression matched against `METHOD /path`. Absent: every request. */
  requestPattern: z.string().optional(),
  /** How many matching requests pass before the fault applies. */
  skipCount: z.number().optional(),
  /** How many requests the fault affects. Absent: all, until it is cleared. */
  repeatCount: z.number().optional(),
});

export type Fault = z.infer<typeof faultSchema>;
