import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { boundedWidth, RADIUS } from '../theme/metrics';
import { createStylesHook } from '../theme/styles';
import type { Tone } from '../theme/tones';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  isDisabled?: boolean;
}

export function ToolbarButton({
  icon,
  label,
  onPress,
  tone,
  isDisabled,
}: ToolbarButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <IconTile icon={icon} tone={tone} size={44} />
      <AppText variant="labelMedium" color="secondaryText" isCentered isChrome numberOfLines={2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.background,
  },
  row: { ...boundedWidth, flexDirection: 'row', paddingHorizontal: 4 },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 4,
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: 0.4 },
}));
