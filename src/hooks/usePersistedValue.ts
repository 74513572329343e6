import { useStore } from 'zustand';
import type { PersistedStore } from '../stores/persistence/createPersistedStore';

export function usePersistedValue<T>(store: PersistedStore<T>): T {
  return useStore(store.state, state => state.value);
}
