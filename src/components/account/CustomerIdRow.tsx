import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession';
import { ListRow } from '../common/ListRow';

/** Shows the linked Customer ID, or offers to link one. */
export function CustomerIdRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, token } = useSession();

  if (user?.customerId) {
    return (
      <ListRow
        icon="check-decagram-outline"
        iconColor="positive"
        label={t('account.fields.customerId')}
        description={user.customerId}
      />
    );
  }
  return (
    <ListRow
      icon="link-variant"
      label={t('account.link.title')}
      description={t('account.link.description')}
      onPress={() => navigation.navigate(token ? 'LinkCustomer' : 'SignIn')}
    />
  );
}
