import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../../src/device/Device';
import { deviceSettings } from './deviceSettings';

/** IndexedDB, with writes failing while the simulated disk is full. */
export function createBrowserStorage(name: string): KeyValueStorage {
  const storage = createAsyncStorage(`pinewater-${name}`);
  return {
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    async setItem(key, value) {
      if (deviceSettings.getState().isDiskFull) throw new Error('No space left on device');
      await storage.setItem(key, value);
    },
  };
}
