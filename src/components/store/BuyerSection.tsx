import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { UserWithProfile } from '../../../domain/accounts/user';
import { formatDate } from '../../../domain/format/formatDate';
import { region } from '../../../region/region';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { Footnote } from './Footnote';

/** Whom a purchase is issued to, and how it is paid. */
export function BuyerSection({ buyer }: { buyer: UserWithProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editAction = {
    label: t('store.checkout.editProfile'),
    onPress: () => navigation.navigate('Profile'),
  };
  return (
    <Section title={t('store.checkout.issuedTo')} action={editAction}>
      <RowGroup>
        <ListRow
          icon="account-outline"
          label={buyer.fullName}
          description={t('store.checkout.holderFacts', {
            dob: formatDate(buyer.dob),
            residency: t(`account.residencies.${buyer.residency}`, { regionName: region.name }),
          })}
        />
        <ListRow
          icon="email-outline"
          label={buyer.email}
          description={t('store.checkout.receiptAddress')}
        />
      </RowGroup>
      <Footnote icon="shield-lock-outline" message={t('store.checkout.privacy')} />
    </Section>
  );
}
