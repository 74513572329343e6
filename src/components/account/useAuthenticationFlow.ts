import { CommonActions, useNavigation } from '@react-navigation/native';
import { hasProfile } from '../../../domain/accounts/user';
import { useServices } from '../../hooks/useServices';

const AUTHENTICATION_ROUTES = ['SignIn', 'SignUp', 'ResetPassword'];

/**
 * Returns a function that runs `authenticate`, then closes the authentication screens and opens
 * profile setup if it is due. The screens beneath stay mounted, unless they were another user's.
 */
export function useAuthenticationFlow() {
  const navigation = useNavigation();
  const { session } = useServices();

  return async function runAuthentication(authenticate: () => Promise<void>): Promise<void> {
    const previousUser = session.state.getState().user;
    await authenticate();
    const { user } = session.state.getState();
    const hasUserChanged = previousUser !== null && previousUser.id !== user?.id;

    navigation.dispatch(state => {
      const routes = state.routes.filter(({ name }) =>
        hasUserChanged ? name === 'Tabs' : !AUTHENTICATION_ROUTES.includes(name),
      );
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
    if (user && !hasProfile(user)) navigation.navigate('Profile');
  };
}
