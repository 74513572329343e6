import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import type { Town } from '../../../domain/geo/position';
import { searchTowns } from '../../services/places/searchTowns';
import { colors, spacing } from '../../theme';
import { Column } from '../common/Column';
import { SearchBox } from '../common/SearchBox';
import { Text } from '../common/Text';
import { TownList } from '../map/TownList';

const MAX_RESULT_COUNT = 12;

interface TownSearchProps {
  onSelect(town: Town): void;
  /** Stays mounted under the results. */
  children: ReactNode;
}

export function TownSearch({ onSelect, children }: TownSearchProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const results = isSearching ? searchTowns(query, MAX_RESULT_COUNT) : [];

  function selectTown(town: Town): void {
    Keyboard.dismiss();
    setQuery('');
    onSelect(town);
  }

  return (
    <>
      <View style={styles.searchBox}>
        <SearchBox
          isLarge
          label={t('mapCanvas.picker.searchTown')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <Column gap={0} fills>
        {isSearching && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            style={[StyleSheet.absoluteFill, styles.overlay]}
            contentContainerStyle={styles.results}
          >
            {results.length > 0 ? (
              <TownList towns={results} onSelect={selectTown} />
            ) : (
              <Text variant="supporting" isCentered>
                {t('mapCanvas.picker.noTown')}
              </Text>
            )}
          </ScrollView>
        )}
        {children}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  searchBox: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: 12,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  overlay: { zIndex: 1, backgroundColor: colors.page },
  results: { padding: spacing.gutter },
});
