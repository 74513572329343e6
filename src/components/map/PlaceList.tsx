import { FlatList, StyleSheet, View } from 'react-native';
import type { PlaceMatch } from '../../../domain/places/placeQuery';
import { spacing } from '../../theme';
import { EmptyState } from '../common/EmptyState';
import { useScrollProps } from '../common/useScrollProps';
import { PlaceListHeader } from './PlaceListHeader';
import { PlaceRow } from './PlaceRow';
import type { MapResults } from './useMapResults';
import { useScrollReset } from './useScrollReset';

function renderRow({ item }: { item: PlaceMatch }) {
  return (
    <View style={styles.row}>
      <PlaceRow match={item} />
    </View>
  );
}

/** Everything that the map shows, usable without the map. */
export function PlaceList({ results }: { results: MapResults }) {
  const { places, matches, prompt } = results;
  const scrollProps = useScrollProps(places.refresh);
  const listRef = useScrollReset(results);
  return (
    <FlatList
      {...scrollProps}
      ref={listRef}
      contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
      data={prompt ? null : matches}
      keyExtractor={match => match.place.id}
      renderItem={renderRow}
      windowSize={7}
      ListHeaderComponent={<PlaceListHeader results={results} />}
      ListEmptyComponent={prompt && <EmptyState {...prompt} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4, paddingHorizontal: spacing.mapInset },
  row: { paddingTop: spacing.betweenCards },
});
