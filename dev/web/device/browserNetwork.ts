import axios from 'axios';
import type { ConnectionAdapter } from '../../../src/device/Device';
import { deviceSettings } from './deviceSettings';

export const browserHttp = axios.create({ baseURL: '/api' });
browserHttp.interceptors.request.use(request => {
  if (deviceSettings.getState().isOffline) throw new Error('The simulated phone is offline');
  return request;
});

export const browserConnection: ConnectionAdapter = {
  subscribe(listener) {
    function reportState(): void {
      const { isOffline, misreportsOffline } = deviceSettings.getState();
      listener(navigator.onLine && !isOffline && !misreportsOffline);
    }
    reportState();
    addEventListener('online', reportState);
    addEventListener('offline', reportState);
    const unsubscribe = deviceSettings.subscribe(reportState);
    return () => {
      removeEventListener('online', reportState);
      removeEventListener('offline', reportState);
      unsubscribe();
    };
  },
};
