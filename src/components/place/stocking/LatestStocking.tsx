import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../../../domain/format/formatDate';
import type { Place, Stocking } from '../../../../domain/places/place';
import { useToday } from '../../../hooks/useToday';
import { bindUnits, describeStockingDay, describeTimeSince } from '../../../i18n/describePlace';
import { colors, radii, spacing } from '../../../theme';
import { HubDrawing } from '../../artwork/HubDrawing';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { Text } from '../../common/Text';

export function LatestStocking({ place, stocking }: { place: Place; stocking: Stocking }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Column gap={4} accessible style={styles.hero}>
      <Row>
        <Column fills>
          <Text variant="caption" color="positive">
            {t('placeDetail.stocking.latest', { date: formatDate(stocking.date) })}
          </Text>
          <Text variant="title">{describeTimeSince(stocking.date, today)}</Text>
        </Column>
        <HubDrawing hub="fish" width={76} />
      </Row>
      <Text>{bindUnits(describeStockingDay(place, stocking))}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: {
    padding: spacing.cardPadding,
    borderRadius: radii.card,
    backgroundColor: colors.deepGreen,
  },
});
