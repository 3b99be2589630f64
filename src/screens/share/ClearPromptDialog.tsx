import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/overlays/Dialog';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAdapters, useShareStore } from '../../hooks/useStores';
import { AUTO_CLEAR_COUNTDOWN_SECONDS } from '../../model/limits';
import type { ClearPrompt } from '../../services/share/shareStatus';

function PromptDialog({ prompt }: { prompt: ClearPrompt }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const clearTransferred = useShareStore((state) => state.clearTransferred);
  const keepTransferred = useShareStore((state) => state.keepTransferred);
  const remainingSeconds = prompt.kind === 'countdown' ? prompt.remainingSeconds : 0;
  const message = t(`share.complete.${prompt.kind}`, { count: remainingSeconds });

  useEffect(() => haptics.notifySuccess(), [haptics]);
  useAnnouncement(t(`share.complete.${prompt.kind}`, { count: AUTO_CLEAR_COUNTDOWN_SECONDS }));

  return (
    <Dialog
      icon="checkmark-circle"
      tone="success"
      title={
        // One text element, so that a screen reader speaks the statement and the question together.
        <>
          {t('share.complete.title')}
          {'\n'}
          <AppText color={prompt.kind === 'failed' ? 'dangerText' : 'secondaryText'} isCentered>
            {message}
          </AppText>
        </>
      }
      dismissLabel={t('share.complete.keep')}
      action={{ label: t('common.clear'), variant: 'danger', onPress: clearTransferred }}
      onDismiss={keepTransferred}
    >
      {prompt.kind === 'countdown' && (
        <ProgressBar label={message} progress={remainingSeconds / AUTO_CLEAR_COUNTDOWN_SECONDS} />
      )}
      <Pill
        icon="laptop-outline"
        tone="primary"
        label={t('share.complete.downloadedBy', {
          clientIp: prompt.clientIp,
          count: prompt.documentCount,
        })}
      />
    </Dialog>
  );
}

export function ClearPromptDialog(): ReactNode {
  const prompt = useShareStore((state) => state.clearPrompt);
  return prompt && <PromptDialog prompt={prompt} />;
}
