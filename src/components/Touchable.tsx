import type { ReactNode } from 'react';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

type Props = Omit<TouchableRippleProps, 'children'> & { children: ReactNode };

/** A pressable area whose feedback follows its rounded corners. */
export function Touchable({ children, ...rippleProps }: Props): ReactNode {
  return (
    <TouchableRipple role="button" borderless {...rippleProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
