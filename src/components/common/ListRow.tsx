import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  iconColor?: ColorName;
  iconFill?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  label,
  description,
  icon,
  iconColor,
  iconFill,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon && (
        <IconDisc
          icon={icon}
          size={36}
          color={isDestructive ? 'negative' : iconColor}
          fill={iconFill}
        />
      )}
      <Column gap={0} fills>
        <Text variant="cardTitle" color={isDestructive ? 'negative' : 'text'}>
          {label}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" color="hint" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 10,
  },
});
