import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FailedJobNotices } from '../../components/FailedJobNotices';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCaptureStore } from '../../hooks/useStores';
import type { ScanDocument } from '../../model/document';
import { isAppendingTo, listRunnableJobs } from '../../services/capture/queueState';
import { boundedWidth, GUTTER, RADIUS } from '../../theme/metrics';
import { createStylesHook, usePalette } from '../../theme/styles';

/** Floats over the page while the document is being processed, or if a photo for it failed. */
export function ProcessingStatus({ document }: { document: ScanDocument }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const isAddingPage = useCaptureStore((state) =>
    listRunnableJobs(state).some((job) => isAppendingTo(job, document.id)),
  );
  const isProcessing = isAddingPage || document.ocrStatus === 'pending';
  const label = t(isAddingPage ? 'document.addingPage' : 'scan.stage.recognizing');
  useAnnouncement(isProcessing ? label : null);

  return (
    <View style={styles.container}>
      <FailedJobNotices documentId={document.id} />
      {isProcessing && (
        <View style={styles.indicator}>
          <ActivityIndicator color={palette.onPrimary} />
          <AppText variant="titleSmall" color="onPrimary" isChrome>
            {label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: {
    ...boundedWidth,
    position: 'absolute',
    top: 0,
    gap: 8,
    padding: GUTTER,
    pointerEvents: 'box-none',
  },
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 8,
    marginTop: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.round,
    backgroundColor: palette.primary,
    boxShadow: `0 4px 16px ${palette.primaryShadow}`,
  },
}));
