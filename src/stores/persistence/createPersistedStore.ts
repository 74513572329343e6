import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../device/Device';
import { StorageError } from './StorageError';

const FORMAT_VERSION = 1;

export interface PersistedStoreOptions<T> {
  schema: z.ZodType<T>;
  initialValue: T;
  /**
   * `required`: an update shows only once it is on disk, and rejects with `StorageError` if not.
   * `bestEffort`: an update shows at once and survives a failed write in memory.
   */
  durability: 'required' | 'bestEffort';
}

export interface PersistedStore<T> {
  state: StoreApi<{ value: T; isLoaded: boolean }>;
  getValue(): T;
  /** Updates apply in call order, to the data of the user who was active at the call. */
  update(change: (value: T) => T): Promise<void>;
  waitUntilLoaded(): Promise<void>;
}

/** The value under one storage key. A null key, as for a guest's private data, stays in memory. */
interface Binding<T> {
  storageKey: string | null;
  value: T;
  hasBeenRead: boolean;
}

function getDamagedCopyKey(storageKey: string): string {
  return `${storageKey}.damaged`;
}

export function createPersistedStore<T>(
  storage: KeyValueStorage,
  { schema, initialValue, durability }: PersistedStoreOptions<T>,
) {
  const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: schema });
  const state = createStore(() => ({ value: initialValue, isLoaded: false }));
  const runExclusively = pLimit(1);
  let activeBinding: Binding<T> = { storageKey: null, value: initialValue, hasBeenRead: false };

  function publish(binding: Binding<T>): void {
    if (binding === activeBinding) state.setState({ value: binding.value, isLoaded: true });
  }

  async function readOnce(binding: Binding<T>): Promise<void> {
    const { storageKey } = binding;
    if (binding.hasBeenRead) return;
    const text = storageKey && (await storage.getItem(storageKey));
    if (storageKey && text) {
      try {
        binding.value = envelopeSchema.parse(JSON.parse(text)).value;
      } catch {
        // A cache can be downloaded again. Anything else is kept for recovery.
        if (durability === 'required') await storage.setItem(getDamagedCopyKey(storageKey), text);
      }
    }
    binding.hasBeenRead = true;
  }

  async function write({ storageKey }: Binding<T>, value: T): Promise<void> {
    if (storageKey)
      await storage.setItem(storageKey, JSON.stringify({ version: FORMAT_VERSION, value }));
  }

  async function updateDurably(binding: Binding<T>, change: (value: T) => T): Promise<void> {
    const throwStorageError = (cause: unknown) => {
      throw new StorageError(binding.storageKey, cause);
    };
    await runExclusively(async () => {
      // A value that could not be read must not be overwritten.
      await readOnce(binding).catch(throwStorageError);
      const nextValue = change(binding.value);
      if (nextValue !== binding.value) await write(binding, nextValue).catch(throwStorageError);
      binding.value = nextValue;
      publish(binding);
    });
  }

  async function updateOptimistically(binding: Binding<T>, change: (value: T) => T): Promise<void> {
    if (!binding.hasBeenRead) await runExclusively(() => readOnce(binding)).catch(() => {});
    const nextValue = change(binding.value);
    if (nextValue === binding.value) return;
    binding.value = nextValue;
    publish(binding);
    if (binding.hasBeenRead)
      await runExclusively(() => write(binding, binding.value)).catch(() => {});
  }

  const store: PersistedStore<T> = {
    state,
    getValue: () => state.getState().value,
    update: change =>
      (durability === 'required' ? updateDurably : updateOptimistically)(activeBinding, change),
    waitUntilLoaded: () => runExclusively(() => {}),
  };

  return {
    store,

    /** Hides the current value at once, then loads `storageKey`. The next update retries a failed read. */
    bind(storageKey: string | null): Promise<void> {
      const binding = { storageKey, value: initialValue, hasBeenRead: false };
      activeBinding = binding;
      state.setState({ value: initialValue, isLoaded: false });
      return runExclusively(async () => {
        await readOnce(binding).catch(() => {});
        publish(binding);
      });
    },

    erase(storageKey: string): Promise<void> {
      return runExclusively(async () => {
        await storage.removeItem(storageKey);
        await storage.removeItem(getDamagedCopyKey(storageKey));
      });
    },
  };
}
