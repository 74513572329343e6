import { assessFix } from '../../../../domain/fieldRecords/assessFix';
import type { Device } from '../../../device/Device';
import type { DraftPosition } from './draft';

/** A cold start under trees, with no network assistance, can take this long. */
const FIX_TIMEOUT_MS = 45_000;
const MAX_CACHED_FIX_AGE_MS = 10_000;

/** A request that the system suspended may resume much later, at another place. */
const MAX_REQUEST_DURATION_MS = 2 * FIX_TIMEOUT_MS;

export type PositionProblem =
  'denied' | 'blocked' | 'disabled' | 'timeout' | 'stale' | 'approximate';

/** Asks for permission and takes one fix that is good enough to file. */
export async function capturePosition(
  device: Pick<Device, 'location' | 'getCurrentTime'>,
): Promise<{ position: DraftPosition } | { problem: PositionProblem }> {
  const permission = await device.location.requestPermission();
  if (permission !== 'granted') return { problem: permission };

  const startTime = device.getCurrentTime();
  const result = await device.location.getCurrentFix({
    timeoutMs: FIX_TIMEOUT_MS,
    maxAgeMs: MAX_CACHED_FIX_AGE_MS,
  });
  if (result.status !== 'found') return { problem: result.status };

  const now = device.getCurrentTime();
  if (now.getTime() - startTime.getTime() > MAX_REQUEST_DURATION_MS) return { problem: 'timeout' };
  const quality = assessFix(result.fix, now);
  if (quality !== 'usable') return { problem: quality };
  const { lat, lng, accuracyMeters } = result.fix;
  return { position: { lat, lng, accuracyMeters } };
}
