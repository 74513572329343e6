import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useScrollProps } from './useScrollProps';

interface ScreenProps extends ScreenFrameProps {
  onRefresh?(): Promise<unknown>;
}

/** A scrolling screen. Use `ListScreen` for a list of any length. */
export function Screen({ children, onRefresh, ...frameProps }: ScreenProps) {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView {...scrollProps}>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.betweenFields },
});
