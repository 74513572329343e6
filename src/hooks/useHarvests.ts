import { useMemo } from 'react';
import { useStore } from 'zustand';
import { listHarvests } from '../services/field/tagging/harvest';
import { usePersistedValue } from './usePersistedValue';
import { useResource } from './useResource';
import { useServices } from './useServices';

/** The user's tags in every state. `state` describes the download of the confirmed ones. */
export function useHarvests() {
  const { tags, outbox, sender } = useServices().field;
  const state = useResource(tags);
  const items = usePersistedValue(outbox.store);
  const { sendingId } = useStore(sender.state);
  const harvests = useMemo(
    () => listHarvests(state.data ?? [], items, sendingId),
    [state.data, items, sendingId],
  );
  return { state, harvests };
}
