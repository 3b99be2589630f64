import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useCaptureStore } from '../hooks/useStores';
import { countWaitingJobs } from '../services/capture/queueState';
import { createStylesHook, createThumbnailRowStyle } from '../theme/styles';
import { ProgressBar } from './ProgressBar';
import { Thumbnail } from './documents/Thumbnail';
import { AppText } from './AppText';

/** How much of one photo's share of the bar each stage fills. */
const STAGE_FRACTIONS = { recognizing: 0.35, creatingPdf: 0.85 };

export function QueueProgressRow(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useCaptureStore((state) => state.progress);
  const waitingCount = useCaptureStore(countWaitingJobs);
  const label = progress && t(`scan.stage.${progress.stage}`);
  useAnnouncement(label);
  if (!progress || !label) return null;

  const { stage, position, thumbnailPath } = progress;
  const total = position + waitingCount;
  return (
    <View style={styles.row}>
      <Thumbnail path={thumbnailPath} width={40} />
      <View style={styles.body}>
        <View style={styles.labels}>
          <AppText variant="titleSmall" style={styles.stage}>
            {label}
          </AppText>
          {total > 1 && (
            <AppText variant="bodySmall" color="secondaryText">
              {t('common.position', { position, total })}
            </AppText>
          )}
        </View>
        <ProgressBar label={label} progress={(position - 1 + STAGE_FRACTIONS[stage]) / total} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: createThumbnailRowStyle(palette),
  body: { flex: 1, gap: 8 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  stage: { flexGrow: 1, flexShrink: 1 },
}));
