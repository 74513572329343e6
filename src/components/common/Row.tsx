import { StyleSheet, View, type ViewProps } from 'react-native';

interface RowProps extends ViewProps {
  gap?: number;
  align?: 'center' | 'flex-start' | 'stretch' | 'baseline';
  /** Pushes the children to both ends. */
  isSpread?: boolean;
  wraps?: boolean;
}

export function Row({ gap = 8, align = 'center', isSpread, wraps, style, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { gap, alignItems: align },
        isSpread && styles.spread,
        wraps && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
