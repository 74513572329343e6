import { useStore } from 'zustand';
import type { SessionState } from '../stores/createSession';
import { useServices } from './useServices';

export function useSession(): SessionState {
  return useStore(useServices().session.state);
}
