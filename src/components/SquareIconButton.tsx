import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/metrics';
import type { ColorName } from '../theme/palette';
import { usePalette } from '../theme/styles';
import { Icon, type IconName } from './Icon';

export interface SquareIconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
}

export function SquareIconButton({
  icon,
  label,
  onPress,
  color = 'secondaryText',
  background,
  isDisabled,
}: SquareIconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <IconButton
      icon={() => <Icon name={icon} color={color} size={22} />}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: palette[background] },
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    margin: 0,
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: 0.4 },
});
