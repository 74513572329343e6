import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ResourceState } from '../../hooks/useResource';
import { ApiError } from '../../services/api/ApiError';
import type { Action } from './Action';

/** The remedy for a failed download: sign in again, or retry. */
export function useRetryAction({ error, refresh }: ResourceState<unknown>): Action {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return error instanceof ApiError && error.failure === 'unauthorized'
    ? { label: t('common.signIn'), icon: 'login', onPress: () => navigation.navigate('SignIn') }
    : { label: t('common.retry'), icon: 'refresh', onPress: refresh };
}
