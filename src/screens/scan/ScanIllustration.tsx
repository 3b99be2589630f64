import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useIsShortLayout } from '../../hooks/useLayoutSize';
import { createStylesHook, usePalette } from '../../theme/styles';

const SWEEP_DURATION_MS = 2200;

/** Positions of the scan line, as fractions of the illustration's height. */
const LINE_POSITIONS = { top: 0.2, still: 0.52, bottom: 0.8 };

/** A page in a viewfinder, with a scan line that sweeps over it. */
export function ScanIllustration(): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const size = useIsShortLayout() ? 124 : 240;
  const isMotionReduced = useReducedMotion();
  const position = useSharedValue(isMotionReduced ? LINE_POSITIONS.still : LINE_POSITIONS.top);
  const lineStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: position.get() * size }],
  }));

  useEffect(() => {
    if (isMotionReduced) return;
    position.set(
      withRepeat(withTiming(LINE_POSITIONS.bottom, { duration: SWEEP_DURATION_MS }), -1, true),
    );
    return () => cancelAnimation(position);
  }, [isMotionReduced, position]);

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 240 240">
        <Circle cx={120} cy={120} r={118} fill={palette.primaryTint} />
        <G transform="rotate(-8 120 120)">
          <Rect
            x={62}
            y={46}
            width={112}
            height={150}
            rx={10}
            fill={palette.primary}
            opacity={0.25}
          />
        </G>
        <Rect x={64} y={44} width={112} height={152} rx={10} fill={palette.paper} />
        <Circle cx={153} cy={68} r={9} fill={palette.primary} opacity={0.25} />
        <Rect x={103} y={97} width={40} height={12} rx={3} fill={palette.highlight} />
        <G fill="none" strokeLinecap="round">
          <Path d="M82 68h36" stroke={palette.primary} strokeWidth={8} />
          <Path
            d="M80 90h30m8 0h42M80 103h17m11 0h30m11 0h11M80 116h44m8 0h20"
            stroke={palette.ink}
            strokeWidth={4}
            opacity={0.7}
          />
          <Path
            d="M80 140h80M80 153h80M80 166h62M80 179h34"
            stroke={palette.paperLine}
            strokeWidth={4}
          />
          <Path
            d="M46 56V42a14 14 0 0 1 14-14h14M166 28h14a14 14 0 0 1 14 14v14M194 184v14a14 14 0 0 1-14 14h-14M74 212H60a14 14 0 0 1-14-14v-14"
            stroke={palette.primaryText}
            strokeWidth={5}
          />
        </G>
      </Svg>
      <Animated.View style={[styles.scanLine, lineStyle]} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  scanLine: {
    position: 'absolute',
    top: 0,
    left: '16%',
    right: '16%',
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.primary,
    boxShadow: `0 0 14px 3px ${palette.primaryShadow}`,
  },
}));
