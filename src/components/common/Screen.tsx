import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useScrollProps } from './useScrollProps';

interface ScreenProps extends ScreenFrameProps {
  /** Spans the full width above the content, and scrolls with it. */
  banner?: ReactNode;
  onRefresh?(): Promise<unknown>;
}

/** A scrolling screen. Use `ListScreen` for a list of any length. */
export function Screen({ banner, children, onRefresh, ...frameProps }: ScreenProps) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView {...scrollProps} contentContainerStyle={styles.container}>
        {banner}
        <View style={[contentContainerStyle, styles.content]}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { gap: spacing.betweenFields },
});
