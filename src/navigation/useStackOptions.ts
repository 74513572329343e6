import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from '../hooks/useReducedMotion';

/** Screens draw their own header, through `ScreenFrame`. */
export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, animation: useReducedMotion() ? 'none' : 'default' };
}
