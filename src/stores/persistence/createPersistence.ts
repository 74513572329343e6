import type { Device } from '../../device/Device';
import {
  createPersistedStore,
  type PersistedStore,
  type PersistedStoreOptions,
} from './createPersistedStore';
import type { StoreName } from './StoreName';

export interface StoreLocation {
  name: StoreName;
  /** A `user` store holds a separate value for each user. */
  scope: 'device' | 'user';
  /**
   * `storage` is SQLite and survives a power loss. `files` suits caches that can pass 500 KB, and
   * loads without delaying the first screen.
   */
  medium?: 'storage' | 'files';
}

interface Registration extends Required<StoreLocation> {
  bind(storageKey: string | null): Promise<void>;
  erase(storageKey: string): Promise<void>;
}

function getUserKey(userId: string, name: string): string {
  return `user.${userId}.${name}`;
}

export type Persistence = ReturnType<typeof createPersistence>;

/** Creates every persisted store, so that switching or erasing a user reaches all of them. */
export function createPersistence(device: Pick<Device, 'storage' | 'files'>) {
  const registrations: Registration[] = [];

  function getRegistrations(scope: StoreLocation['scope']): Registration[] {
    return registrations.filter(registration => registration.scope === scope);
  }

  async function bindScope(scope: StoreLocation['scope'], getKey: (name: string) => string | null) {
    await Promise.all(
      getRegistrations(scope).map(({ name, medium, bind }) => {
        const loading = bind(getKey(name));
        return medium === 'storage' ? loading : Promise.resolve();
      }),
    );
  }

  return {
    /** Create every store before the services start. */
    createStore<T>(options: StoreLocation & PersistedStoreOptions<T>): PersistedStore<T> {
      const { name, scope, medium = 'storage' } = options;
      const { store, bind, erase } = createPersistedStore(device[medium], options);
      registrations.push({ name, scope, medium, bind, erase });
      return store;
    },

    loadDeviceStores: () => bindScope('device', name => name),

    loadUserStores: (userId: string | null) =>
      bindScope('user', name => userId && getUserKey(userId, name)),

    async eraseUserStores(userId: string): Promise<void> {
      await Promise.all(
        getRegistrations('user').map(({ name, erase }) => erase(getUserKey(userId, name))),
      );
    },
  };
}
