import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../../domain/format/formatDate';
import { region } from '../../../region/region';
import { joinFacts } from '../../i18n/describePlace';
import { describePosition } from '../../i18n/describePosition';
import type { Harvest } from '../../services/field/tagging/harvest';
import { hubColors } from '../../theme';
import { RecordCard } from '../common/RecordCard';
import { Text } from '../common/Text';
import { harvestAppearance } from './harvestAppearance';

export function HarvestCard({ harvest }: { harvest: Harvest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, sexAge, takenAt, weightLb, status, confirmation, reason } = harvest;
  const bird = t(`tagging.birds.${sexAge}`, { returnObjects: true });
  const facts = [describePosition(harvest)];
  if (weightLb !== null) facts.push(t('tagging.weight', { pounds: weightLb }));
  return (
    <RecordCard
      icon="turkey"
      iconFill={hubColors.hunt.ground}
      title={joinFacts([bird.name, bird.description])}
      subtitle={formatDateTime(takenAt, region.timeZone)}
      facts={facts}
      status={{ ...harvestAppearance[status], label: t(`tagging.statuses.${status}`) }}
      number={confirmation}
      onPress={() => navigation.navigate('TagDetail', { tagId: id })}
    >
      {status === 'rejected' && (
        <Text variant="supporting" color="negative">
          {reason}
        </Text>
      )}
    </RecordCard>
  );
}
