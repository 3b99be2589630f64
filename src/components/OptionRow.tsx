import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { createStylesHook } from '../theme/styles';
import { AppText } from './AppText';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

interface Props {
  role: 'radio' | 'checkbox';
  label: string;
  hint?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ role, label, hint, leading, isSelected, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.row, isSelected && role === 'radio' && styles.selected]}
    >
      {leading}
      <View style={styles.labels}>
        <AppText variant="labelLarge">{label}</AppText>
        {hint && (
          <AppText variant="bodySmall" color="secondaryText">
            {hint}
          </AppText>
        )}
      </View>
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: palette.primaryTint },
  labels: { flex: 1 },
}));
