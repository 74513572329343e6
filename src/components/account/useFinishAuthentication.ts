import { CommonActions, useNavigation } from '@react-navigation/native';
import { hasProfile } from '../../../domain/accounts/user';
import { useServices } from '../../hooks/useServices';

const AUTHENTICATION_ROUTES = ['SignIn', 'SignUp', 'ResetPassword'];

/**
 * Returns a function that closes the authentication screens and opens profile setup if it is due.
 * The screens beneath stay mounted, so the user returns to them unchanged.
 */
export function useFinishAuthentication(): () => void {
  const navigation = useNavigation();
  const { session } = useServices();

  return () => {
    navigation.dispatch(state => {
      const routes = state.routes.filter(({ name }) => !AUTHENTICATION_ROUTES.includes(name));
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
    const { user } = session.state.getState();
    if (user && !hasProfile(user)) navigation.navigate('Profile');
  };
}
