import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sumRemainingTags } from '../../../domain/tags/turkeyPermits';
import { usePersistedValue } from '../../hooks/usePersistedValue';
import { useServices } from '../../hooks/useServices';
import { useTurkeyPermits } from '../../hooks/useTurkeyPermits';
import { joinFacts } from '../../i18n/describePlace';
import { isResumableDraft } from '../../services/field/drafts/draft';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { choiceStyles } from './choiceStyles';
import { describeRemainingTags } from './describeRemainingTags';
import { TurkeyDrawing } from './TurkeyDrawing';

/** Draws nothing unless the wallet on this phone holds a turkey permit that is valid today. */
export function TagTurkeyButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activePermits = useTurkeyPermits().permits.filter(permit => permit.isActive);
  const drafts = usePersistedValue(useServices().field.tagging.drafts.store);
  const hasDraft = drafts.some(isResumableDraft);
  if (activePermits.length === 0) return null;

  const remainingTagCount = sumRemainingTags(activePermits);
  return (
    <Touchable
      onPress={() => navigation.navigate('TagTurkey')}
      style={[choiceStyles.card, choiceStyles.selected, styles.button]}
    >
      <TurkeyDrawing sexAge="adult_male" width={60} />
      <Column gap={0} fills>
        <Text variant="heading">{t('tagging.title')}</Text>
        <Text variant="supporting">
          {joinFacts([
            describeRemainingTags(remainingTagCount),
            remainingTagCount !== 0 && t('tagging.worksOffline'),
          ])}
        </Text>
        {hasDraft && (
          <Text variant="label" color="caution">
            {t('tagging.hasDraft')}
          </Text>
        )}
      </Column>
      <Icon name="chevron-right" size={24} color="positive" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
});
