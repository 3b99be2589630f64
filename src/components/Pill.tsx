import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/styles';
import { TONE_COLORS, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface PillProps {
  icon: IconName;
  label: string;
  tone: Tone;
}

export function Pill({ icon, label, tone }: PillProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, { backgroundColor: usePalette()[background] }]}>
      <Icon name={icon} color={foreground} size={14} />
      <AppText variant="labelSmall" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    flexShrink: 1,
    gap: 4,
    paddingLeft: 6,
    paddingRight: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
