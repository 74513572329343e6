const MAX_FIX_AGE_MS = 2 * 60_000;
const MAX_FIX_ERROR_METERS = 100;

export type FixQuality = 'usable' | 'stale' | 'approximate';

/** Whether a GPS fix may stand as a record's position. `timestamp` is in epoch milliseconds. */
export function assessFix(
  fix: { accuracyMeters: number; timestamp: number },
  now: Date,
): FixQuality {
  if (now.getTime() - fix.timestamp > MAX_FIX_AGE_MS) return 'stale';
  return fix.accuracyMeters > MAX_FIX_ERROR_METERS ? 'approximate' : 'usable';
}
