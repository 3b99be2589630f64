import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/metrics';
import type { ColorName } from '../theme/palette';
import { usePalette } from '../theme/styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'tonal' | 'secondary' | 'danger' | 'text';

const VARIANT_COLORS: Record<Variant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primaryText', background: 'primaryTint' },
  secondary: { foreground: 'text', background: 'surfaceVariant' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  text: { foreground: 'primaryText' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Paper's own Button truncates its label. This one wraps, for long translations and large text. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        background ? { backgroundColor: palette[background] } : styles.textButton,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={palette[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <AppText
        variant="titleSmall"
        color={foreground}
        isCentered
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  textButton: { paddingHorizontal: 12 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
