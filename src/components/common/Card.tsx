import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** A colored left edge in place of the border. */
  edge?: ColorName;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, edge, onPress, accessibilityLabel, style }: CardProps) {
  const cardStyle = [
    styles.card,
    edge ? [styles.edged, { borderLeftColor: colors[edge] }] : styles.bordered,
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 8,
    padding: spacing.cardPadding,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  bordered: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
  edged: { borderLeftWidth: 3 },
});
