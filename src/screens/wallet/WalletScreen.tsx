import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getLicenseStatus, type License } from '../../../domain/licenses/license';
import { sortLicenses } from '../../../domain/licenses/sortLicenses';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/common/ListScreen';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { SignInPrompt } from '../../components/common/SignInPrompt';
import { PendingOrderNotice } from '../../components/store/PendingOrderNotice';
import { LicenseCard } from '../../components/wallet/LicenseCard';
import { WalletShortcuts } from '../../components/wallet/WalletShortcuts';
import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';

export function WalletScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const today = useToday();
  const state = useResource(useServices().store.licenses);
  const licenses = sortLicenses(state.data ?? [], today);
  const openStore = () => navigation.navigate('Store');

  if (!user) {
    return (
      <Screen title={t('wallet.title')} tabIcon="wallet-outline">
        <WalletShortcuts />
        <SignInPrompt
          icon="card-account-details-outline"
          title={t('wallet.signInTitle')}
          message={t('wallet.signInMessage')}
        />
      </Screen>
    );
  }

  function getGroupTitle(license: License | undefined): string | undefined {
    return license && t(`wallet.groups.${getLicenseStatus(license, today)}`);
  }

  function renderLicense(license: License) {
    const card = <LicenseCard license={license} today={today} />;
    const title = getGroupTitle(license);
    const previousTitle = getGroupTitle(licenses[licenses.indexOf(license) - 1]);
    return title && title !== previousTitle ? <Section title={title}>{card}</Section> : card;
  }

  return (
    <ListScreen
      title={t('wallet.title')}
      tabIcon="wallet-outline"
      state={state}
      items={licenses}
      getKey={license => license.id}
      renderItem={renderLicense}
      emptyState={
        <EmptyState
          icon="card-account-details-outline"
          title={t('wallet.emptyTitle')}
          message={t('wallet.emptyMessage')}
          action={{ label: t('store.browse'), onPress: openStore }}
        />
      }
    >
      <WalletShortcuts />
      <PendingOrderNotice />
    </ListScreen>
  );
}
