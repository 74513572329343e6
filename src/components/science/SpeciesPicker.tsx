import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getTaxonName, type Taxon } from '../../../domain/science/taxon';
import { useIsScreenCovered } from '../../hooks/useIsScreenCovered';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { ResourceState } from '../../hooks/useResource';
import { colors, radii, sizes, spacing } from '../../theme';
import { Column } from '../common/Column';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { Row } from '../common/Row';
import { SearchBox } from '../common/SearchBox';
import { Text } from '../common/Text';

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
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isScreenCovered = useIsScreenCovered();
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
    <Modal
      visible={!isScreenCovered}
      aria-label={t('science.species.choose')}
      animationType={isMotionReduced ? 'none' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <Column
          gap={8}
          fills
          style={[styles.content, { paddingTop: insets.top + 4, paddingBottom: insets.bottom }]}
        >
          <Row isSpread>
            <Text variant="heading" color="heading" role="heading" maxFontSizeMultiplier={1.3}>
              {t('science.species.choose')}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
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
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  content: { width: '100%', maxWidth: sizes.maxContentWidth, paddingHorizontal: spacing.gutter },
  row: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  selectedRow: { borderRadius: radii.input, backgroundColor: colors.deepGreen },
});
