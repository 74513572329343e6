import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listStockedSpecies } from '../../../../domain/places/listStockedSpecies';
import type { Place } from '../../../../domain/places/place';
import { stockedWithinChoicesDays } from '../../../../domain/places/placeQuery';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme';
import { Chip } from '../../common/Chip';
import { Field } from '../../common/Field';
import { SegmentedControl } from '../../common/SegmentedControl';
import { useMapChoices } from '../useMapChoices';
import { FilterSheet, type FilterSheetProps } from './FilterSheet';
import { toggleItem } from './toggleItem';

interface SpeciesChipsProps {
  /** Undefined until the first download. */
  places: readonly Place[] | undefined;
}

function SpeciesChips({ places }: SpeciesChipsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { choices, updateChoices } = useMapChoices();
  const stockedSpecies = useMemo(() => listStockedSpecies(places ?? [], today), [places, today]);
  // A remembered species stays removable after the agency stops listing it.
  const shownSpecies = [...new Set([...stockedSpecies, ...choices.species])];
  return (
    <View role="group" aria-label={t('map.filters.species')} style={styles.chips}>
      <Chip
        role="checkbox"
        label={t('map.filters.anySpecies')}
        isSelected={choices.species.length === 0}
        onPress={() => updateChoices({ species: [] })}
      />
      {shownSpecies.map(name => (
        <Chip
          key={name}
          role="checkbox"
          label={name}
          icon={choices.species.includes(name) ? 'check' : 'fish'}
          isSelected={choices.species.includes(name)}
          onPress={() => updateChoices({ species: toggleItem(choices.species, name) })}
        />
      ))}
    </View>
  );
}

export function StockingSheet({ places, ...sheetProps }: FilterSheetProps & SpeciesChipsProps) {
  const { t } = useTranslation();
  const { choices, updateChoices } = useMapChoices();
  const periodOptions = [null, ...stockedWithinChoicesDays].map(value => ({
    value,
    label: value ? t('map.filters.days', { count: value }) : t('map.filters.anyTime'),
  }));
  return (
    <FilterSheet {...sheetProps} title={t('map.filters.stockingTitle')}>
      <Field label={t('map.filters.stockedWithin')}>
        <SegmentedControl
          label={t('map.filters.stockedWithin')}
          options={periodOptions}
          value={choices.stockedWithinDays}
          onChange={stockedWithinDays => updateChoices({ stockedWithinDays })}
        />
      </Field>
      <Field label={t('map.filters.species')}>
        <SpeciesChips places={places} />
      </Field>
    </FilterSheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.betweenChips },
});
