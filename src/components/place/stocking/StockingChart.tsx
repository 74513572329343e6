import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { StockingHistory } from '../../../../domain/placeDetail/buildStockingHistory';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Row';
import { Text } from '../../common/Text';
import { getSpeciesColor } from './getSpeciesColor';
import { YearColumn } from './YearColumn';

interface StockingChartProps {
  history: StockingHistory;
  selectedYear: number;
  onSelectYear(year: number): void;
}

/** One column a year, stacked by species. A long history scrolls sideways, from its newest end. */
export function StockingChart({ history, selectedYear, onSelectYear }: StockingChartProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const scrollToNewestYear = () => scrollRef.current?.scrollToEnd({ animated: false });
  const title = t('placeDetail.stocking.chartTitle');
  return (
    <Card>
      <Column gap={0}>
        <Text variant="cardTitle">{title}</Text>
        {history.years.length > 1 && (
          <Text variant="caption">{t('placeDetail.stocking.chartHint')}</Text>
        )}
      </Column>
      <ScrollView
        ref={scrollRef}
        horizontal
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.filling}
        onLayout={scrollToNewestYear}
        onContentSizeChange={scrollToNewestYear}
      >
        <View role="radiogroup" aria-label={title} style={[styles.columns, styles.filling]}>
          {history.years.map(stockingYear => (
            <YearColumn
              key={stockingYear.year}
              history={history}
              stockingYear={stockingYear}
              isSelected={stockingYear.year === selectedYear}
              onPress={() => onSelectYear(stockingYear.year)}
            />
          ))}
        </View>
      </ScrollView>
      <Row wraps style={styles.legend}>
        {history.species.map(species => (
          <Row key={species} gap={4}>
            <Icon name="square-rounded" size={14} color={getSpeciesColor(history, species)} />
            <Text variant="caption" color="supporting">
              {species}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  filling: { flexGrow: 1 },
  columns: { flexDirection: 'row', justifyContent: 'center' },
  legend: { justifyContent: 'center', rowGap: 2, columnGap: 14 },
});
