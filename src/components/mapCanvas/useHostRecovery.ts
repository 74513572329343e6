import { useState } from 'react';
import { useServices } from '../../hooks/useServices';

const MAX_RESTART_COUNT = 3;
/** Older crashes are forgotten: the system also ends a healthy web view to reclaim memory. */
const CRASH_WINDOW_MS = 60_000;

/** Gives the map host a new `key` after each crash, until crashes repeat too quickly. */
export function useHostRecovery() {
  const { device } = useServices();
  const [hostKey, setHostKey] = useState(0);
  const [crashTimes, setCrashTimes] = useState<number[]>([]);

  function recordCrash(): void {
    const now = device.getCurrentTime().getTime();
    setCrashTimes(times => [...times.filter(time => now - time < CRASH_WINDOW_MS), now]);
    setHostKey(key => key + 1);
  }

  return {
    hostKey,
    hasFailed: crashTimes.length > MAX_RESTART_COUNT,
    recordCrash,
    restartHost: () => setCrashTimes([]),
  };
}
