import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '../theme/styles';
import { TONE_COLORS, type Tone } from '../theme/tones';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 36, isRound }: Props): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: isRound ? size / 2 : size / 4,
        backgroundColor: usePalette()[background],
      }}
    >
      <Icon name={icon} color={foreground} size={Math.max(20, size / 2)} />
    </View>
  );
}
