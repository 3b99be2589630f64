import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';

import type { ColorName } from '../theme/palette';
import { usePalette } from '../theme/styles';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  color: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, color, size = 20 }: Props): ReactNode {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
