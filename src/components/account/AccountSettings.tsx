import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { CustomerIdRow } from './CustomerIdRow';
import { SignOutSheet } from './SignOutSheet';

export function AccountSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, token } = useSession();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <Section title={t('account.overview.settings')}>
      <RowGroup>
        <ListRow
          icon="account-edit-outline"
          label={t('account.overview.editProfile')}
          onPress={() => navigation.navigate(token ? 'Profile' : 'SignIn')}
        />
        <CustomerIdRow />
        <ListRow
          icon="lock-reset"
          label={t('account.reset.changeTitle')}
          onPress={() => navigation.navigate('ResetPassword', { email: user?.email ?? '' })}
        />
        <ListRow
          icon="logout"
          label={t('account.signOut.label')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          icon="delete-outline"
          isDestructive
          label={t('account.deletion.title')}
          onPress={() => navigation.navigate(token ? 'DeleteAccount' : 'SignIn')}
        />
      </RowGroup>
      {isConfirmingSignOut && <SignOutSheet onClose={() => setIsConfirmingSignOut(false)} />}
    </Section>
  );
}
