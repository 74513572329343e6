import type { Timestamp } from '../dates/timestamp';

/** How far a phone's clock may run ahead of the server's. */
const CLOCK_ALLOWANCE_MS = 5 * 60_000;

export function isInFuture(instant: Timestamp, now: Date): boolean {
  return Date.parse(instant) > now.getTime() + CLOCK_ALLOWANCE_MS;
}
