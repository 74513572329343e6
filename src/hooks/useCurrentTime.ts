import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Changes once a minute. */
export function useCurrentTime(): Date {
  return useStore(useServices().minuteClock, state => state.now);
}
