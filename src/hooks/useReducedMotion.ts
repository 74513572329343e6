import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** One shared value, so that a component which mounts later starts with the right setting. */
export const useReducedMotion = create<boolean>(setState => {
  void AccessibilityInfo.isReduceMotionEnabled().then(isReduced => setState(isReduced));
  AccessibilityInfo.addEventListener('reduceMotionChanged', isReduced => setState(isReduced));
  return false;
});
