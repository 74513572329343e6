import { StyleSheet } from 'react-native';
import { applyOpacity, colors, radii } from '../../theme';
import type { BadgeProps } from './Badge';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A lasting property, such as an amenity or a special law. */
export function AttributeTag({
  label,
  icon,
  tone = 'positive',
  maxFontSizeMultiplier,
}: BadgeProps) {
  const toneStyle = { borderColor: colors[tone], backgroundColor: applyOpacity(colors[tone], 0.1) };
  return (
    <Row gap={4} style={[styles.tag, toneStyle]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text
        variant="badge"
        color={tone}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
