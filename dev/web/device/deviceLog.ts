import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { LocalNotification } from '../../../src/device/Device';

interface DeviceLog {
  shownNotifications: LocalNotification[];
  scheduledNotifications: (LocalNotification & { fireAt: string })[];
  openedUrls: string[];
  sharedMessages: string[];
}

const MAX_ENTRY_COUNT = 50;

/** What the app has handed to the simulated phone. It survives a restart. */
export const deviceLog = createStore<DeviceLog>()(
  persist(
    (): DeviceLog => ({
      shownNotifications: [],
      scheduledNotifications: [],
      openedUrls: [],
      sharedMessages: [],
    }),
    { name: 'preview.deviceLog' },
  ),
);

export function appendToLog<List extends keyof DeviceLog>(
  list: List,
  entry: DeviceLog[List][number],
): void {
  deviceLog.setState(log => ({ [list]: [...log[list], entry].slice(-MAX_ENTRY_COUNT) }));
}
