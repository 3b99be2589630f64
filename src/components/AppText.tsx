import type { ComponentProps, ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { MAX_CHROME_FONT_SCALE } from '../theme/metrics';
import type { ColorName } from '../theme/palette';
import { usePalette } from '../theme/styles';

interface Props extends ComponentProps<typeof Text> {
  color?: ColorName;
  isCentered?: boolean;
  /** For text in a header or toolbar, which grows less with the system text size. */
  isChrome?: boolean;
}

export function AppText({
  variant = 'bodyMedium',
  color = 'text',
  isCentered,
  isChrome,
  style,
  ...textProps
}: Props): ReactNode {
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={isChrome ? MAX_CHROME_FONT_SCALE : undefined}
      style={[{ color: usePalette()[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
