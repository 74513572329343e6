import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps } from 'react';
import { colors, type ColorName } from '../../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'heading' }: IconProps) {
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
