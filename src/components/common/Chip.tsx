import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, floatingShadow, radii, sizes } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** `button` opens something, and shows a caret. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  accessibilityLabel?: string;
  /** Casts a shadow, for use over the map. */
  isFloating?: boolean;
}

/** Looks 36 high, inside a target of 44. */
export function Chip({
  label,
  onPress,
  role = 'radio',
  isSelected = false,
  icon,
  leading,
  accessibilityLabel,
  isFloating,
}: ChipProps) {
  const color = isSelected ? 'white' : 'supporting';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          role === 'button' && styles.withCaret,
          isSelected && styles.selected,
          isFloating && floatingShadow,
        ]}
      >
        {leading}
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="label"
          color={color}
          maxFontSizeMultiplier={isFloating ? 1.3 : 2}
          style={styles.label}
        >
          {label}
        </Text>
        {role === 'button' && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 4,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 12,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  withCaret: { gap: 4, paddingRight: 8 },
  selected: { borderColor: colors.positive, backgroundColor: colors.action },
  label: { flexShrink: 1 },
});
