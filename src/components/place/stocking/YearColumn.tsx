import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../../domain/format/formatNumber';
import type {
  StockingHistory,
  StockingYear,
} from '../../../../domain/placeDetail/buildStockingHistory';
import { colors, radii } from '../../../theme';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { getSpeciesColor } from './getSpeciesColor';

const MAX_BAR_HEIGHT = 104;

interface YearColumnProps {
  history: StockingHistory;
  stockingYear: StockingYear;
  isSelected: boolean;
  onPress(): void;
}

export function YearColumn({ history, stockingYear, isSelected, onPress }: YearColumnProps) {
  const { t } = useTranslation();
  const { year, fishCount, speciesTotals } = stockingYear;
  const heightPerFish = MAX_BAR_HEIGHT / Math.max(...history.years.map(entry => entry.fishCount));
  const labelColor = isSelected ? 'text' : 'hint';
  // A year without stockings may only lack its report, so it does not show as zero.
  const isReported = stockingYear.stockings.length > 0;
  const summary = [
    isReported
      ? t('placeDetail.stocking.yearSummary', { year, fishCount: formatNumber(fishCount) })
      : t('placeDetail.stocking.unreportedYearSummary', { year }),
    ...speciesTotals.map(total => `${total.species} ${formatNumber(total.fishCount)}`),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={summary.join(', ')}
      onPress={onPress}
      style={[styles.column, isSelected && styles.selected]}
    >
      <Text variant="label" color={labelColor} style={styles.label}>
        {isReported ? formatNumber(fishCount) : t('placeDetail.stocking.unreportedCount')}
      </Text>
      <View style={styles.bar}>
        {speciesTotals.map(total => (
          <View
            key={total.species}
            style={{
              height: Math.ceil(total.fishCount * heightPerFish),
              backgroundColor: colors[getSpeciesColor(history, total.species)],
            }}
          />
        ))}
      </View>
      <View style={styles.axis} />
      <Text variant="label" color={labelColor} style={styles.label}>
        {year}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    minWidth: 58,
    maxWidth: 160,
    paddingVertical: 4,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.raised },
  label: { paddingHorizontal: 6, paddingVertical: 3 },
  bar: {
    flexDirection: 'column-reverse',
    gap: 2,
    width: 38,
    overflow: 'hidden',
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
  },
  axis: { alignSelf: 'stretch', height: 1, backgroundColor: colors.outline },
});
