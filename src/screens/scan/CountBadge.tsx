import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useFormats } from '../../hooks/useFormats';
import { useIsCompactLayout } from '../../hooks/useLayoutSize';
import { useAdapters, useBatchStore } from '../../hooks/useStores';
import { sumPdfBytes } from '../../model/document';
import { RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/styles';

/** Pulses, with a haptic and an announcement, when `count` goes up. */
function AnimatedCount({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const previousCount = useRef(count);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (count > previousCount.current) {
      scale.set(withSequence(withTiming(1.25, { duration: 120 }), withSpring(1)));
      haptics.notifySuccess();
      AccessibilityInfo.announceForAccessibility(t('scan.pdfSaved'));
    }
    previousCount.current = count;
  }, [count, haptics, scale, t]);

  return (
    <Animated.View style={animatedStyle}>
      <AppText
        variant={count < 1000 ? 'displayMedium' : 'displaySmall'}
        color="primaryText"
        allowFontScaling={false}
      >
        {count}
      </AppText>
    </Animated.View>
  );
}

export function CountBadge({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatFileSize } = useFormats();
  const isCompact = useIsCompactLayout();
  const count = useBatchStore((state) => state.batch.documentIds.length);
  const totalBytes = useBatchStore((state) => sumPdfBytes(state.documents));

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={t('scan.badge.label', { count })}
        onPress={onPress}
        style={styles.badge}
      >
        <AnimatedCount count={count} />
        <View style={styles.texts}>
          <AppText variant="titleSmall" isChrome>
            {t('scan.badge.unit', { count })}
          </AppText>
          <AppText variant="bodySmall" color="secondaryText" isChrome>
            {count === 0
              ? t('scan.badge.empty')
              : t('scan.badge.totalSize', { size: formatFileSize(totalBytes) })}
          </AppText>
        </View>
        {count > 0 && (
          <View style={[styles.shareButton, isCompact && styles.compactShareButton]}>
            <Icon name="wifi" color="onPrimary" />
            <AppText variant={isCompact ? 'labelSmall' : 'titleSmall'} color="onPrimary" isChrome>
              {t('common.share')}
            </AppText>
          </View>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    borderRadius: RADIUS.largeCard,
    backgroundColor: palette.raised,
    boxShadow: `0 4px 16px ${palette.shadow}`,
  },
  badge: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingLeft: 20,
    paddingRight: 16,
    borderRadius: RADIUS.largeCard,
  },
  texts: { flex: 1 },
  shareButton: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    backgroundColor: palette.primary,
  },
  compactShareButton: {
    flexDirection: 'column',
    gap: 0,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
}));
