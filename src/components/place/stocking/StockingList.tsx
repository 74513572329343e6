import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../../../domain/format/formatDate';
import { formatNumber } from '../../../../domain/format/formatNumber';
import type { StockingHistory } from '../../../../domain/placeDetail/buildStockingHistory';
import { joinFacts } from '../../../i18n/describePlace';
import { spacing } from '../../../theme';
import { Button } from '../../common/Button';
import { Column } from '../../common/Column';
import { IconDisc } from '../../common/IconDisc';
import { Row } from '../../common/Row';
import { RowGroup } from '../../common/RowGroup';
import { Text } from '../../common/Text';
import { getSpeciesColor } from './getSpeciesColor';

const COLLAPSED_ROW_COUNT = 5;

/** The stockings of one year, newest first. */
export function StockingList({ history, year }: { history: StockingHistory; year: number }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const stockings = history.years.find(entry => entry.year === year)?.stockings ?? [];
  const shownStockings = isExpanded ? stockings : stockings.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <RowGroup>
      <Text variant="label" role="heading" aria-live="polite" style={styles.row}>
        {t('placeDetail.stocking.yearTitle', { year, count: stockings.length })}
      </Text>
      {shownStockings.map(({ id, species, count, sizeInches, date }) => (
        <Row key={id} gap={12} accessible style={styles.row}>
          <IconDisc icon="fish" size={36} color={getSpeciesColor(history, species)} />
          <Column gap={0} fills>
            <Row isSpread wraps style={styles.firstLine}>
              <Text variant="cardTitle" style={styles.species}>
                {species}
              </Text>
              <Text variant="supporting">{formatDate(date, 'monthDay')}</Text>
            </Row>
            <Text variant="caption">
              {joinFacts([
                t('map.stocking.fishCount', { fishCount: formatNumber(count) }),
                sizeInches !== null && t('map.stocking.size', { size: formatNumber(sizeInches) }),
              ])}
            </Text>
          </Column>
        </Row>
      ))}
      {shownStockings.length < stockings.length && (
        <Button
          label={t('placeDetail.stocking.showAll', { count: stockings.length })}
          icon="chevron-down"
          variant="link"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.cardPadding, paddingVertical: 10 },
  firstLine: { rowGap: 0 },
  species: { flexShrink: 1 },
});
