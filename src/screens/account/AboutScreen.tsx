import { useTranslation } from 'react-i18next';
import { dataCredits } from '../../../region/credits';
import { CreditList } from '../../components/account/CreditList';
import { LandscapeCard } from '../../components/account/LandscapeCard';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useResource } from '../../hooks/useResource';
import { useServices } from '../../hooks/useServices';

export function AboutScreen() {
  const { t } = useTranslation();
  const { agencyConfig, device } = useServices();
  const { data: agency } = useResource(agencyConfig);
  const { dialPhone, composeEmail } = useExternalActions();
  return (
    <Screen title={t('about.title')}>
      <LandscapeCard
        title={t('common.appName')}
        message={t('about.version', { version: device.appVersion })}
      />
      {agency && (
        <Section title={agency.agencyName}>
          <RowGroup>
            <ListRow
              icon="phone-outline"
              iconColor="positive"
              label={t('about.call')}
              description={agency.agencyPhone}
              onPress={() => dialPhone(agency.agencyPhone)}
            />
            <ListRow
              icon="email-outline"
              iconColor="positive"
              label={t('about.email')}
              description={agency.agencyEmail}
              onPress={() => composeEmail(agency.agencyEmail)}
            />
          </RowGroup>
        </Section>
      )}
      <CreditList title={t('about.mapData')} credits={dataCredits} />
      <CreditList
        title={t('about.software')}
        credits={Object.values(t('about.credits', { returnObjects: true }))}
      />
    </Screen>
  );
}
