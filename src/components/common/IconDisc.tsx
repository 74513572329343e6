import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  size?: number;
  /** Draws the icon in this color over its tint. */
  color?: ColorName;
  /** Draws a white icon on this solid color instead, as a map pin does. */
  fill?: string;
}

export function IconDisc({ icon, size = 40, color = 'heading', fill }: IconDiscProps) {
  const backgroundColor = fill ?? applyOpacity(colors[color], 0.14);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={fill ? 'white' : color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
