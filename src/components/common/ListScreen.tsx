import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ResourceState } from '../../hooks/useResource';
import { spacing } from '../../theme';
import { CacheStatus } from './CacheStatus';
import { ResourcePlaceholder } from './ResourcePlaceholder';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useScrollProps } from './useScrollProps';

/** `children` go above the list and scroll with it. */
interface ListScreenProps<Item> extends ScreenFrameProps {
  /** The resource behind the list. */
  state: ResourceState<unknown>;
  items: readonly Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** Shown when the resource is downloaded and `items` is empty. */
  emptyState: ReactElement;
}

/** A virtualized list with its loading, error, empty and cache states, and pull-to-refresh. */
export function ListScreen<Item>({
  state,
  items,
  getKey,
  renderItem,
  emptyState,
  children,
  ...frameProps
}: ListScreenProps<Item>) {
  const scrollProps = useScrollProps(state.refresh);
  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        {...scrollProps}
        data={items}
        keyExtractor={getKey}
        initialNumToRender={6}
        windowSize={7}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            <CacheStatus state={state} />
          </View>
        }
        ListEmptyComponent={
          <View style={[styles.item, styles.placeholder]}>
            {state.data === undefined ? <ResourcePlaceholder state={state} /> : emptyState}
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.betweenCards },
  item: { paddingTop: spacing.betweenCards },
  placeholder: { flexGrow: 1 },
});
