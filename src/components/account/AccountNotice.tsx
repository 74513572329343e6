import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasProfile } from '../../../domain/accounts/user';
import { useSession } from '../../hooks/useSession';
import { Notice } from '../common/Notice';

/** Asks for a new sign-in or a missing profile. Draws nothing when the account needs neither. */
export function AccountNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, token } = useSession();

  if (user && !token) {
    return (
      <Notice
        tone="caution"
        icon="lock-clock"
        title={t('account.signIn.expiredTitle')}
        message={t('account.overview.expiredMessage')}
        action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  if (!user || hasProfile(user)) return null;
  return (
    <Notice
      icon="card-account-details-outline"
      title={t('account.overview.profileMissingTitle')}
      message={t('account.overview.profileMissingMessage')}
      action={{
        label: t('account.overview.setUpProfile'),
        onPress: () => navigation.navigate('Profile'),
      }}
    />
  );
}
