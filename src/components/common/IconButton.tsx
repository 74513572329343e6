import { StyleSheet } from 'react-native';
import { colors, floatingShadow, radii, sizes, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** A glass disc, for use over the map. */
  isFloating?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  isFloating,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, isFloating && styles.floating, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  floating: { backgroundColor: colors.glass, ...floatingShadow },
});
