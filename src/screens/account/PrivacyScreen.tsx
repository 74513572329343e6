import { useTranslation } from 'react-i18next';
import { ScreenIntro } from '../../components/account/ScreenIntro';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/common/Column';
import { IconDisc } from '../../components/common/IconDisc';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';

const topics = [
  { name: 'location', icon: 'map-marker-outline' },
  { name: 'profile', icon: 'card-account-details-outline' },
  { name: 'reports', icon: 'binoculars' },
  { name: 'payments', icon: 'credit-card-outline' },
  { name: 'phone', icon: 'cellphone' },
  { name: 'deletion', icon: 'delete-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.privacy.title')}>
      <ScreenIntro
        icon="shield-lock-outline"
        title={t('about.privacy.heading')}
        message={t('about.privacy.summary')}
      />
      {topics.map(({ name, icon }) => (
        <Card key={name}>
          <Row gap={10}>
            <IconDisc icon={icon} size={32} />
            <Column fills>
              <Text variant="cardTitle" role="heading">
                {t(`about.privacy.topics.${name}.title`)}
              </Text>
            </Column>
          </Row>
          <Text color="supporting">{t(`about.privacy.topics.${name}.body`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
