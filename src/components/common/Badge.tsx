import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  icon?: IconName;
  /** With a tone the badge shows a status; without one, a plain fact. */
  tone?: Tone;
  maxFontSizeMultiplier?: number;
}

export function Badge({ label, icon, tone, maxFontSizeMultiplier }: BadgeProps) {
  return (
    <View style={[styles.badge, tone && { backgroundColor: applyOpacity(colors[tone], 0.19) }]}>
      {icon && <Icon name={icon} size={14} color={tone ?? 'heading'} />}
      <Text
        variant="badge"
        color={tone ? 'text' : 'heading'}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radii.badge,
    backgroundColor: colors.raised,
  },
  label: { flexShrink: 1 },
});
