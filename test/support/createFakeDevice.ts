import axios from 'axios';
import { createStore } from 'zustand/vanilla';
import type { Device, KeyValueStorage } from '../../src/device/Device';

const ANDROID_MAX_READABLE_LENGTH = 2 * 1024 * 1024;

export function createFakeStorage({ maxReadableLength = Infinity } = {}) {
  const storage = {
    values: new Map<string, string>(),
    isFull: false,
    async getItem(key: string) {
      const value = storage.values.get(key) ?? null;
      if (value && value.length > maxReadableLength) throw new Error('Row too big to read');
      return value;
    },
    async setItem(key: string, value: string) {
      if (storage.isFull) throw new Error('No space left on device');
      storage.values.set(key, value);
    },
    async removeItem(key: string) {
      storage.values.delete(key);
    },
  };
  return storage satisfies KeyValueStorage;
}

/** A Device in memory, for tests of services. Reuse it in new services to simulate a restart. */
export function createFakeDevice(apiUrl: string, overrides: Partial<Device> = {}) {
  const onlineState = createStore(() => true);
  const foregroundState = createStore(() => true);
  const shownNotifications = [];
  const scheduledNotifications = new Map();
  return {
    appVersion: '1.0.0',
    getCurrentTime: () => new Date(),
    http: axios.create({ baseURL: apiUrl, proxy: false }),
    storage: createFakeStorage({ maxReadableLength: ANDROID_MAX_READABLE_LENGTH }),
    files: createFakeStorage(),
    secrets: createFakeStorage(),
    connection: {
      subscribe(listener) {
        listener(onlineState.getState());
        return onlineState.subscribe(listener);
      },
    },
    lifecycle: { subscribe: foregroundState.subscribe },
    location: {
      requestPermission: async () => 'denied',
      getCurrentFix: async () => ({ status: 'denied' }),
    },
    photos: {
      pick: async () => [],
      getUri: async () => null,
      getUploadPart: async () => null,
      remove: async () => {},
    },
    notifications: {
      requestPermission: async () => true,
      show: async notification => void shownNotifications.push(notification),
      schedule: async (notification, fireAt) =>
        void scheduledNotifications.set(notification.id, { ...notification, fireAt }),
      getScheduledIds: async () => [...scheduledNotifications.keys()],
      cancel: async id => void scheduledNotifications.delete(id),
    },
    shownNotifications,
    scheduledNotifications,
    setOnline: (isOnline: boolean) => onlineState.setState(isOnline),
    setForeground: (isForeground: boolean) => foregroundState.setState(isForeground),
    ...overrides,
  };
}
