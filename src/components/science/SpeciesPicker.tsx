import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { getTaxonName, type Taxon } from '../../../domain/science/taxon';
import type { ResourceState } from '../../hooks/useResource';
import { colors, radii, sizes, spacing } from '../../theme';
import { Column } from '../common/Column';
import { EmptyState } from '../common/EmptyState';
import { FullScreenModal } from '../common/FullScreenModal';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { SearchBox } from '../common/SearchBox';

interface SpeciesPickerProps {
  /** The download of the taxa. */
  state: ResourceState<unknown>;
  searchTaxa(query: string): Taxon[];
  selectedId: number | undefined;
  onSelect(taxon: Taxon): void;
  onClose(): void;
}

export function SpeciesPicker({
  state,
  searchTaxa,
  selectedId,
  onSelect,
  onClose,
}: SpeciesPickerProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchTaxa(deferredQuery), [searchTaxa, deferredQuery]);

  const renderTaxon = ({ item: taxon }: { item: Taxon }) => (
    <View style={[styles.row, taxon.id === selectedId && styles.selectedRow]}>
      <ListRow
        label={getTaxonName(taxon)}
        description={taxon.commonName ? taxon.scientificName : undefined}
        trailing={taxon.id === selectedId && <Icon name="check" color="positive" />}
        onPress={() => onSelect(taxon)}
      />
    </View>
  );
  const noMatchState = (
    <EmptyState
      icon="magnify"
      title={t('science.species.noMatchTitle')}
      message={t('science.species.noMatchMessage')}
    />
  );
  return (
    <FullScreenModal title={t('science.species.choose')} onClose={onClose}>
      <Column gap={8} fills style={styles.content}>
        <SearchBox
          label={t('science.species.search')}
          autoFocus
          value={query}
          onChangeText={setQuery}
        />
        <FlatList
          data={matches}
          keyExtractor={taxon => String(taxon.id)}
          renderItem={renderTaxon}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={16}
          windowSize={5}
          ListEmptyComponent={state.data ? noMatchState : <ResourcePlaceholder state={state} />}
        />
      </Column>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.gutter,
  },
  row: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  selectedRow: { borderRadius: radii.input, backgroundColor: colors.deepGreen },
});
