import { AppState } from 'react-native';
import type { LifecycleAdapter } from './Device';

export const phoneLifecycle: LifecycleAdapter = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};
