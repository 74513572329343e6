import { useState } from 'react';
import { RefreshControl, StyleSheet, type ScrollViewProps } from 'react-native';
import { colors, sizes, spacing } from '../../theme';

/** The page gutter, keyboard handling and pull-to-refresh of a scrolling screen. */
export function useScrollProps(onRefresh?: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    // Lets a keyboard scroll a screen that has no controls.
    tabIndex: 0,
    contentContainerStyle: styles.content,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.heading}
        colors={[colors.heading]}
        progressBackgroundColor={colors.raised}
      />
    ),
  } satisfies ScrollViewProps;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    padding: spacing.gutter,
    paddingBottom: spacing.betweenSections,
  },
});
