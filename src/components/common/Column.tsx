import { StyleSheet, View, type ViewProps } from 'react-native';

interface ColumnProps extends ViewProps {
  gap?: number;
  /** Takes the remaining space of its parent. */
  fills?: boolean;
}

export function Column({ gap = 2, fills, style, ...props }: ColumnProps) {
  return <View {...props} style={[{ gap }, fills && styles.filling, style]} />;
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
});
