import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, textStyles, type ColorName, type TextVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** Large type grows less with the system font size, as it does in the platforms' own styles. */
const maxFontScales: Partial<Record<TextVariant, number>> = { hero: 1.2, title: 1.5, heading: 1.7 };

export function Text({
  variant = 'body',
  color,
  isCentered,
  style,
  maxFontSizeMultiplier = maxFontScales[variant] ?? 2,
  ...props
}: TextProps) {
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        textStyles[variant],
        color && { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
