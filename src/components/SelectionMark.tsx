import type { ReactNode } from 'react';

import { Icon } from './Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon name="checkmark-circle" color="primaryText" size={24} />
  ) : (
    <Icon name="ellipse-outline" color="controlOutline" size={24} />
  );
}
