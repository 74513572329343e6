import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { describeTimeSince, joinFacts } from '../../i18n/describePlace';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { useOpenPlace } from '../map/useOpenPlace';
import { placeAppearance } from '../mapCanvas/placeAppearance';
import { useSavedWaters } from './useSavedWaters';

const COLLAPSED_ROW_COUNT = 3;

/** The saved waters that were stocked since the user last opened them. */
export function NewStockingsNotice() {
  const { t } = useTranslation();
  const today = useToday();
  const openPlace = useOpenPlace();
  const { unseenStockings, dismissStockings } = useSavedWaters();
  const [isExpanded, setIsExpanded] = useState(false);
  const count = unseenStockings.length;
  if (count === 0) return null;

  const shownStockings = unseenStockings.slice(0, isExpanded ? count : COLLAPSED_ROW_COUNT);
  return (
    <Card edge="water" style={styles.card}>
      <Row style={styles.header}>
        <Icon name="bookmark-check" color="water" />
        <Text variant="label" color="water" role="heading" style={styles.title}>
          {t('placeDetail.saved.noticeTitle', { count })}
        </Text>
        <IconButton
          icon="close"
          color="hint"
          label={t('placeDetail.saved.dismiss')}
          onPress={dismissStockings}
        />
      </Row>
      {shownStockings.map(({ place, stocking }) => (
        <ListRow
          key={place.id}
          icon={placeAppearance.stocked_water.icon}
          iconFill={placeAppearance.stocked_water.color}
          label={place.name}
          description={joinFacts([
            stocking.species,
            describeTimeSince(stocking.date, today),
            place.town,
          ])}
          onPress={() => openPlace(place.id)}
        />
      ))}
      {shownStockings.length < count && (
        <Button
          label={t('placeDetail.stocking.showAll', { count })}
          icon="chevron-down"
          variant="link"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingBottom: 4 },
  header: { paddingLeft: spacing.cardPadding, paddingRight: 2, paddingTop: 2 },
  title: { flex: 1 },
});
