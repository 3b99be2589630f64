import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useShareStore } from '../../hooks/useStores';
import { AUTO_CLEAR_COUNTDOWN_SECONDS } from '../../model/limits';
import { RADIUS } from '../../theme/metrics';
import { createCardStyle, createStylesHook } from '../../theme/styles';

/** Not a dialog, so that Stop and the activity log stay available while it counts down. */
export function AutoClearCountdown(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const prompt = useShareStore(({ clearPrompt }) =>
    clearPrompt?.kind === 'countdown' ? clearPrompt : null,
  );
  const keepTransferred = useShareStore((state) => state.keepTransferred);
  useAnnouncement(prompt && t('share.complete.countdown', { count: AUTO_CLEAR_COUNTDOWN_SECONDS }));
  if (!prompt) return null;

  const { clientIp, documentCount, remainingSeconds } = prompt;
  const message = t('share.complete.countdown', { count: remainingSeconds });
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon="checkmark-circle" tone="success" size={44} isRound />
        <View style={styles.titles}>
          <AppText variant="titleMedium" isChrome>
            {t('share.complete.title')}
          </AppText>
          <AppText variant="bodySmall" color="secondaryText" isChrome>
            {t('share.complete.downloadedBy', { clientIp, count: documentCount })}
          </AppText>
        </View>
      </View>
      <AppText isChrome>{message}</AppText>
      <ProgressBar label={message} progress={remainingSeconds / AUTO_CLEAR_COUNTDOWN_SECONDS} />
      <Button label={t('share.complete.keep')} onPress={keepTransferred} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { ...createCardStyle(palette), gap: 12, padding: 16, borderRadius: RADIUS.largeCard },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
}));
