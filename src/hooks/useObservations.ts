import { useMemo } from 'react';
import { useStore } from 'zustand';
import { listObservationRecords } from '../services/field/science/observationRecord';
import { usePersistedValue } from './usePersistedValue';
import { useResource } from './useResource';
import { useServices } from './useServices';

/** The user's observations in every state. `state` describes the download of the sent ones. */
export function useObservations() {
  const { field } = useServices();
  const state = useResource(field.observations);
  const items = usePersistedValue(field.outbox.store);
  const { sendingId } = useStore(field.sender.state);
  const observations = useMemo(
    () => listObservationRecords(state.data ?? [], items, sendingId),
    [state.data, items, sendingId],
  );
  return { state, observations };
}
