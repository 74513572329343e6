import { createStore } from 'zustand/vanilla';
import type { Device, Unsubscribe } from '../device/Device';

const MS_PER_MINUTE = 60_000;

/** Polling also notices a clock that was changed or suspended. */
const POLL_INTERVAL_MS = 1000;

/** The current time, published once a minute, so that expiry shows on a screen left open. */
export function createMinuteClock(device: Pick<Device, 'getCurrentTime'>) {
  const state = createStore(() => ({ now: device.getCurrentTime() }));
  const getMinute = (date: Date) => Math.floor(date.getTime() / MS_PER_MINUTE);

  function start(): Unsubscribe {
    const timer = setInterval(() => {
      const now = device.getCurrentTime();
      if (getMinute(now) !== getMinute(state.getState().now)) state.setState({ now });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  return { state, start };
}
