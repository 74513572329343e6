import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { combineSubscriptions } from '../services/combineSubscriptions';

/** Whether another screen has the focus. Unlike `useIsFocused`, it also works outside a navigator. */
export function useIsScreenCovered(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) =>
      combineSubscriptions(
        navigation
          ? [navigation.addListener('focus', onChange), navigation.addListener('blur', onChange)]
          : [],
      ),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() === false);
}
