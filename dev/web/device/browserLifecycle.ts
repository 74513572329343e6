import type { LifecycleAdapter } from '../../../src/device/Device';
import { deviceSettings, type DeviceSettings } from './deviceSettings';

function getLocationSignature({ location, position, accuracyMeters }: DeviceSettings): string {
  return JSON.stringify([location, position, accuracyMeters]);
}

/** Moving the simulated phone counts as putting it away and taking it out at the new position. */
export const browserLifecycle: LifecycleAdapter = {
  subscribe(listener) {
    const reportVisibility = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', reportVisibility);
    const unsubscribe = deviceSettings.subscribe((current, previous) => {
      if (getLocationSignature(current) === getLocationSignature(previous)) return;
      listener(false);
      listener(true);
    });
    return () => {
      document.removeEventListener('visibilitychange', reportVisibility);
      unsubscribe();
    };
  },
};
