import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { placeTypes, type PlaceType } from '../../../../domain/places/place';
import { colors, radii } from '../../../theme';
import { Column } from '../../common/Column';
import { Field } from '../../common/Field';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { FreshnessKey } from '../../mapCanvas/FreshnessKey';
import { PlaceDisc } from '../PlaceDisc';
import { useMapChoices } from '../useMapChoices';
import { FilterSheet, type FilterSheetProps } from './FilterSheet';
import { toggleItem } from './toggleItem';

/** The layer toggles, which are also the map's legend. */
export function LayerSheet(props: FilterSheetProps) {
  const { t } = useTranslation();
  const { choices, updateChoices } = useMapChoices();

  function toggleLayer(layer: PlaceType): void {
    // An amenity belongs to the layers it came with, and would hide every place of a new one.
    updateChoices({ layers: toggleItem(choices.layers, layer), amenity: null });
  }

  return (
    <FilterSheet {...props} title={t('map.filters.layers')}>
      <Field label={t('map.filters.freshnessKey')}>
        <FreshnessKey />
      </Field>
      <Column gap={4}>
        {placeTypes.map(layer => {
          const isOn = choices.layers.includes(layer);
          return (
            <Touchable
              key={layer}
              role="checkbox"
              aria-checked={isOn}
              onPress={() => toggleLayer(layer)}
              style={[styles.row, isOn && styles.selectedRow]}
            >
              <PlaceDisc type={layer} size={32} />
              <Text variant="cardTitle" style={styles.label}>
                {t(`map.layers.${layer}`)}
              </Text>
              <Icon
                name={isOn ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={24}
                color={isOn ? 'positive' : 'hint'}
              />
            </Touchable>
          );
        })}
      </Column>
    </FilterSheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: -8,
    padding: 8,
    borderRadius: radii.card,
  },
  selectedRow: { backgroundColor: colors.deepGreen },
  label: { flex: 1 },
});
