import type { LocationAdapter } from '../../../src/device/Device';
import { deviceSettings, getDeviceTime } from './deviceSettings';

export const browserLocation: LocationAdapter = {
  async requestPermission() {
    const { location } = deviceSettings.getState();
    if (location === 'denied') return 'blocked';
    if (location === 'disabled') return 'disabled';
    if (location === 'ask') deviceSettings.setState({ location: 'granted' });
    return 'granted';
  },

  async getCurrentFix({ timeoutMs }) {
    const { location, position, accuracyMeters, fixAgeMs } = deviceSettings.getState();
    if (location === 'ask' || location === 'denied') return { status: 'denied' };
    if (location === 'disabled') return { status: 'disabled' };
    if (location === 'searching') {
      await new Promise<void>(resolve => setTimeout(resolve, timeoutMs));
      return { status: 'timeout' };
    }
    const timestamp = getDeviceTime().getTime() - fixAgeMs;
    return {
      status: 'found',
      fix: { lat: position.lat, lng: position.lng, accuracyMeters, timestamp },
    };
  },
};
