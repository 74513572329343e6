import { version } from '../../../package.json';
import type { Device } from '../../../src/device/Device';
import { payWithTestSheet } from '../payment/payWithTestSheet';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserLifecycle } from './browserLifecycle';
import { browserLinks } from './browserLinks';
import { browserLocation } from './browserLocation';
import { BrowserMapHost } from './BrowserMapHost';
import { browserConnection, browserHttp } from './browserNetwork';
import { browserNotifications } from './browserNotifications';
import { browserPhotos } from './browserPhotos';
import { createBrowserStorage } from './createBrowserStorage';
import { appendToLog } from './deviceLog';
import { getDeviceTime } from './deviceSettings';
import { showSystemBanner } from './PhoneOverlay';

export function createBrowserDevice(): Device {
  return {
    appVersion: version,
    getCurrentTime: getDeviceTime,
    http: browserHttp,
    storage: createBrowserStorage('storage'),
    files: createBrowserStorage('files'),
    secrets: createBrowserStorage('secrets'),
    connection: browserConnection,
    lifecycle: browserLifecycle,
    location: browserLocation,
    photos: browserPhotos,
    notifications: browserNotifications,
    links: browserLinks,
    async share({ message }) {
      appendToLog('sharedMessages', message);
      showSystemBanner({ title: 'A phone opens its share sheet', body: message });
    },
    pay: payWithTestSheet,
    DateTimePicker: BrowserDateTimePicker,
    MapHost: BrowserMapHost,
  };
}
