import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '../theme/styles';

/** The symbol on the badge, as a stroked path around the origin. */
const SYMBOL_PATHS = {
  add: 'M-11 0h22M0-11v22',
  search: 'M-2-11a9 9 0 1 0 0 18a9 9 0 1 0 0-18M5 5l7 7',
  wifi: 'M-15-4a21 21 0 0 1 30 0M-8.5 3a12 12 0 0 1 17 0M0 10.5v.1',
  zip: 'M0-12v15M-7-3l7 7l7-7M-11 11h22',
  pause: 'M-6-10v20M6-10v20',
  storage: 'M0-13a13 13 0 1 0 13 13h-13zM6-6v-8a9 9 0 0 1 8 8z',
  question: 'M-7-6a7 7 0 1 1 10 6c-2 1-3 2-3 4M0 12v.1',
  alert: 'M0-12v14M0 11v.1',
};

export type IllustrationSymbol = keyof typeof SYMBOL_PATHS;

const ERROR_SYMBOLS: IllustrationSymbol[] = ['alert', 'storage'];

/** Two sheets of paper with a badge, for empty, waiting and error states. */
export function Illustration({ symbol }: { symbol: IllustrationSymbol }): ReactNode {
  const palette = usePalette();
  const size = Math.min(184, useWindowDimensions().height * 0.24);
  const badgeColor = ERROR_SYMBOLS.includes(symbol) ? palette.danger : palette.primary;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Circle cx={100} cy={100} r={96} fill={palette.primaryTint} />
        <G transform="rotate(-12 90 100)">
          <Rect x={46} y={44} width={80} height={106} rx={9} fill={palette.primary} opacity={0.3} />
        </G>
        <G transform="rotate(5 100 96)" strokeLinecap="round">
          <Path
            d="M69 40h51l22 22v79a9 9 0 0 1-9 9H69a9 9 0 0 1-9-9V49a9 9 0 0 1 9-9z"
            fill={palette.paper}
          />
          <Path d="M120 40l22 22h-15a7 7 0 0 1-7-7z" fill={palette.paperLine} />
          <Path d="M76 64h26" stroke={palette.primary} strokeWidth={7} />
          <Path
            d="M75 84h52M75 98h52M75 112h40M75 126h24"
            stroke={palette.paperLine}
            strokeWidth={5}
          />
        </G>
        <G transform="translate(140 140)">
          <Circle r={31} fill={badgeColor} stroke={palette.primaryTint} strokeWidth={6} />
          <Path
            d={SYMBOL_PATHS[symbol]}
            fill="none"
            stroke={palette.onPrimary}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      </Svg>
    </View>
  );
}
