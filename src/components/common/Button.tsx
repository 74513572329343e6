import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: 'small' | 'regular' | 'large';
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

const labelColors: Record<ButtonVariant, ColorName> = {
  primary: 'white',
  secondary: 'text',
  destructive: 'white',
  link: 'water',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const color = labelColors[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={size === 'small' ? 18 : 20} color={color} />}
      <Text
        variant={size === 'small' ? 'label' : 'button'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.card,
  },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.input },
  regular: { minHeight: 50 },
  large: { minHeight: sizes.largeTouchTarget },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.raised },
  destructive: { backgroundColor: colors.destructive },
  link: { minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
