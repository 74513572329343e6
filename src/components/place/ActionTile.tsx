import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import type { Action } from '../common/Action';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface ActionTileProps extends Omit<Action, 'isBusy'> {
  icon: IconName;
  variant?: 'primary' | 'secondary' | 'selected';
}

const contentColors = { primary: 'white', secondary: 'text', selected: 'positive' } as const;

/** A button with its icon over its label, so that four fit on one line. */
export function ActionTile({ label, icon, variant = 'secondary', ...props }: ActionTileProps) {
  const color = contentColors[variant];
  return (
    <Touchable {...props} style={[styles.tile, styles[variant]]}>
      <Icon name={icon} size={22} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: sizes.largeTouchTarget,
    paddingHorizontal: 6,
    paddingVertical: 9,
    borderRadius: radii.card,
  },
  primary: { flexGrow: 2, backgroundColor: colors.action },
  secondary: { backgroundColor: colors.raised },
  selected: { backgroundColor: colors.deepGreen },
});
