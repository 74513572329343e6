import { expect, test } from 'vitest';
import { AUGUSTA } from '../../../../test/factories/places';
import { capturePosition } from './capturePosition';

function buildDevice({ permission = 'granted', accuracyMeters = 8, ageMs = 0, durationMs = 0 }) {
  let nowMs = Date.parse('2027-05-04T10:00:00Z');
  return {
    getCurrentTime: () => new Date(nowMs),
    location: {
      requestPermission: async () => permission,
      async getCurrentFix() {
        nowMs += durationMs;
        return { status: 'found', fix: { ...AUGUSTA, accuracyMeters, timestamp: nowMs - ageMs } };
      },
    },
  };
}

test('a fresh, precise fix becomes the position', async () => {
  expect(await capturePosition(buildDevice({}))).toEqual({
    position: { ...AUGUSTA, accuracyMeters: 8 },
  });
});

test.each([
  [{ permission: 'blocked' }, 'blocked'],
  [{ ageMs: 121_000 }, 'stale'],
  [{ accuracyMeters: 101 }, 'approximate'],
  [{ durationMs: 3_600_000 }, 'timeout'],
])('%j gives the problem %s', async (conditions, problem) => {
  expect(await capturePosition(buildDevice(conditions))).toEqual({ problem });
});
