import { useNavigation } from '@react-navigation/native';
import { hasProfile } from '../../domain/accounts/user';
import { useSession } from './useSession';

/**
 * Returns a function that runs `action` for a signed-in user with a profile. For anyone else it
 * opens sign-in or profile setup, which return to the current screen.
 */
export function useAccountGate(): (action: () => void) => void {
  const navigation = useNavigation();
  const { user, token } = useSession();
  return action => {
    if (!user || !token) navigation.navigate('SignIn');
    else if (!hasProfile(user)) navigation.navigate('Profile');
    else action();
  };
}
