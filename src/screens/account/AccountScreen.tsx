import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccountNotice } from '../../components/account/AccountNotice';
import { AccountSettings } from '../../components/account/AccountSettings';
import { GuestCard } from '../../components/account/GuestCard';
import { ProfileCard } from '../../components/account/ProfileCard';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

const recordLinks = [
  { routeName: 'Orders', icon: 'receipt-text-outline' },
  { routeName: 'MyHarvests', icon: 'tag-outline' },
  { routeName: 'MyObservations', icon: 'binoculars' },
  { routeName: 'MyRegistrations', icon: 'calendar-check-outline' },
  { routeName: 'Vehicles', icon: 'snowmobile' },
  { routeName: 'SavedWaters', icon: 'bookmark-outline' },
] as const;

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useServices();
  const { user } = useSession();
  return (
    // The key resets the scroll position when the user changes.
    <Screen key={user?.id} title={t('common.tabs.Account')} tabIcon="account-circle-outline">
      {user ? <ProfileCard user={user} /> : <GuestCard />}
      <AccountNotice />
      <Section title={t('account.overview.records')}>
        <RowGroup>
          {recordLinks.map(({ routeName, icon }) => (
            <ListRow
              key={routeName}
              icon={icon}
              iconColor="positive"
              label={t(`account.overview.links.${routeName}.label`)}
              description={t(`account.overview.links.${routeName}.description`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </RowGroup>
      </Section>
      {user && <AccountSettings />}
      <Section title={t('account.overview.app')}>
        <RowGroup>
          <ListRow
            icon="information-outline"
            label={t('about.title')}
            description={t('about.version', { version: device.appVersion })}
            onPress={() => navigation.navigate('About')}
          />
          <ListRow
            icon="shield-lock-outline"
            label={t('about.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
