import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { describeDistance, joinFacts } from '../../../i18n/describePlace';
import { spacing } from '../../../theme';
import { Chip } from '../../common/Chip';
import { OriginChip } from '../OriginChip';
import { useMapChoices } from '../useMapChoices';
import type { MapResults } from '../useMapResults';
import { LayerSheet } from './LayerSheet';
import { LayerSwatches } from './LayerSwatches';
import { RadiusSheet } from './RadiusSheet';
import { StockingSheet } from './StockingSheet';

type SheetName = 'radius' | 'layers' | 'stocking';

/** One row of chips that show the current choices, and the sheets that change them. */
export function FilterBar({ results }: { results: MapResults }) {
  const { t } = useTranslation();
  const { choices, updateChoices } = useMapChoices();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const { layers, radiusKm, species, stockedWithinDays, amenity } = choices;

  const layerNames = layers.map(layer => t(`map.layers.${layer}`)).join(', ');
  const stockingFilters = joinFacts([
    species.length > 1 ? t('map.filters.speciesCount', { count: species.length }) : species[0],
    stockedWithinDays && t('map.filters.days', { count: stockedWithinDays }),
  ]);

  function getChipProps(sheetName: SheetName, label: string, value: string) {
    return {
      role: 'button',
      label: value,
      accessibilityLabel: t('common.labelledValue', { label, value }),
      isFloating: true,
      onPress: () => setOpenSheet(sheetName),
    } as const;
  }

  function getSheetProps(sheetName: SheetName) {
    return {
      isVisible: openSheet === sheetName,
      matchCount: results.matches.length,
      onClose: () => setOpenSheet(null),
    };
  }

  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {amenity !== null && (
          <Chip
            role="checkbox"
            icon="close"
            label={amenity}
            accessibilityLabel={t('map.filters.amenityOnly', { amenity })}
            isSelected
            isFloating
            onPress={() => updateChoices({ amenity: null })}
          />
        )}
        <OriginChip isFloating />
        <Chip {...getChipProps('radius', t('map.filters.radius'), describeDistance(radiusKm))} />
        {layers.includes('stocked_water') && (
          <Chip
            {...getChipProps(
              'stocking',
              t('map.filters.stockingTitle'),
              stockingFilters || t('map.filters.species'),
            )}
            isSelected={stockingFilters !== ''}
          />
        )}
        <Chip
          {...getChipProps('layers', t('map.filters.layers'), layerNames)}
          label={t('map.filters.layers')}
          leading={<LayerSwatches layers={layers} />}
        />
      </ScrollView>
      <RadiusSheet {...getSheetProps('radius')} />
      <LayerSheet {...getSheetProps('layers')} />
      <StockingSheet {...getSheetProps('stocking')} places={results.places.data?.places} />
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  chips: { gap: 6, paddingHorizontal: spacing.mapInset, paddingVertical: 4 },
});
