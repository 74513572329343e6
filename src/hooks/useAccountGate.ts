import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { hasProfile } from '../../domain/accounts/user';
import type { SessionState } from '../stores/createSession';
import { useServices } from './useServices';

function getRequiredRoute({ user, token }: SessionState): 'SignIn' | 'Profile' | null {
  if (!user || !token) return 'SignIn';
  return hasProfile(user) ? null : 'Profile';
}

/**
 * Returns a function that runs `action` for a signed-in user with a profile. For anyone else it
 * opens sign-in or profile setup first, and runs `action` when they return with both done, unless
 * `canResume` is false by then.
 */
export function useAccountGate({ canResume = true } = {}): (action: () => void) => void {
  const navigation = useNavigation();
  const { session } = useServices();
  const pendingActionRef = useRef<() => void>(null);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const action = pendingActionRef.current;
        pendingActionRef.current = null;
        if (canResume && !getRequiredRoute(session.state.getState())) action?.();
      }),
    [navigation, session, canResume],
  );

  return action => {
    const requiredRoute = getRequiredRoute(session.state.getState());
    if (!requiredRoute) return action();
    pendingActionRef.current = action;
    navigation.navigate(requiredRoute);
  };
}
