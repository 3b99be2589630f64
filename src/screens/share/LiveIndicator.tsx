import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/styles';

export function LiveIndicator(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <View style={styles.dot} />
      <AppText variant="labelSmall" color="onHeader" isChrome>
        {t('share.live')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
    backgroundColor: palette.headerPill,
  },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: palette.liveIndicator },
}));
