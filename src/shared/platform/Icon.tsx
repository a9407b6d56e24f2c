import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import type { IconProps } from './types';

export type { IconName } from './types';

export function Icon({ name, size, color }: IconProps): ReactElement {
  return (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
  );
}
