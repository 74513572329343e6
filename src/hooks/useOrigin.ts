import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { combineSubscriptions } from '../services/combineSubscriptions';
import type { OriginState } from '../services/places/createOriginService';
import { useServices } from './useServices';

interface OriginControls extends OriginState {
  /** Shows the system prompt if needed. Call it only from a control that has given the reason. */
  requestLocation(): Promise<void>;
}

/** The user's fix or chosen town. While the screen has focus, the fix is renewed every minute. */
export function useOrigin(): OriginControls {
  const { places, minuteClock, subscribeToSync } = useServices();
  const { state, refreshFix, requestLocation } = places.origin;

  useFocusEffect(
    useCallback(() => {
      void refreshFix();
      return combineSubscriptions([subscribeToSync(refreshFix), minuteClock.subscribe(refreshFix)]);
    }, [minuteClock, refreshFix, subscribeToSync]),
  );

  return { ...useStore(state), requestLocation };
}
