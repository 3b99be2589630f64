import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { Dialog } from '../../components/overlays/Dialog';
import { useFormats } from '../../hooks/useFormats';
import { useAdapters, useCaptureStore } from '../../hooks/useStores';
import {
  MAX_PAGES_PER_BATCH,
  MAX_PAGES_PER_DOCUMENT,
  MIN_FREE_BYTES_FOR_CAPTURE,
} from '../../model/limits';
import type { CaptureBlocker } from '../../services/capture/captureLauncher';

/** Explains why a capture could not start, on whichever screen it was requested. */
export function CaptureBlockerDialog(): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormats();
  const { systemUi } = useAdapters();
  const blocker = useCaptureStore((state) => state.blocker);
  const dismissBlocker = useCaptureStore((state) => state.dismissBlocker);
  const capturePhotos = useCaptureStore((state) => state.capturePhotos);
  if (!blocker) return null;

  function openScreen(href: '/batch' | '/share'): void {
    dismissBlocker();
    router.navigate(href);
  }

  const takePhoto = { label: t('scan.takePhoto'), onPress: () => capturePhotos('camera') };
  const presentations: Record<CaptureBlocker, { icon: IconName; action: ButtonProps }> = {
    cameraDenied: {
      icon: 'camera-outline',
      action: { label: t('scan.blocker.openSettings'), onPress: () => systemUi.openAppSettings() },
    },
    cameraUnavailable: {
      icon: 'camera-outline',
      action: { label: t('scan.import'), onPress: () => capturePhotos('photoPicker') },
    },
    scannerUnavailable: { icon: 'documents-outline', action: takePhoto },
    photoPickerUnavailable: { icon: 'images-outline', action: takePhoto },
    storageAlmostFull: {
      icon: 'pie-chart-outline',
      action: { label: t('scan.blocker.openBatch'), onPress: () => openScreen('/batch') },
    },
    batchFull: {
      icon: 'albums-outline',
      action: { label: t('common.share'), onPress: () => openScreen('/share') },
    },
    documentFull: {
      icon: 'document-outline',
      action: { ...takePhoto, label: t('scan.blocker.newDocument') },
    },
  };

  return (
    <Dialog
      {...presentations[blocker]}
      tone="warning"
      title={t(`scan.blocker.${blocker}.title`)}
      message={t(`scan.blocker.${blocker}.message`, {
        size: formatFileSize(MIN_FREE_BYTES_FOR_CAPTURE),
        maxBatchPages: MAX_PAGES_PER_BATCH,
        maxDocumentPages: MAX_PAGES_PER_DOCUMENT,
      })}
      onDismiss={dismissBlocker}
    />
  );
}
