import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/overlays/Dialog';
import { Pill } from '../../components/Pill';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAdapters, useShareStore } from '../../hooks/useStores';
import type { ClearPrompt } from '../../services/share/shareStatus';

function PromptDialog({
  prompt,
}: {
  prompt: Exclude<ClearPrompt, { kind: 'countdown' }>;
}): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const clearTransferred = useShareStore((state) => state.clearTransferred);
  const keepTransferred = useShareStore((state) => state.keepTransferred);
  const { kind, clientIp, documentCount } = prompt;
  const title = t('share.complete.title');
  const message = t(`share.complete.${kind}`);

  useEffect(() => haptics.notifySuccess(), [haptics]);
  useAnnouncement(`${title} ${message}`);

  return (
    <Dialog
      icon={kind === 'failed' ? 'alert-circle' : 'checkmark-circle'}
      tone={kind === 'failed' ? 'warning' : 'success'}
      title={title}
      message={message}
      dismissLabel={t('share.complete.keep')}
      action={{ label: t('common.clear'), variant: 'danger', onPress: clearTransferred }}
      onDismiss={keepTransferred}
    >
      <Pill
        icon="laptop-outline"
        tone="primary"
        label={t('share.complete.downloadedBy', { clientIp, count: documentCount })}
      />
    </Dialog>
  );
}

export function ClearPromptDialog(): ReactNode {
  const prompt = useShareStore((state) => state.clearPrompt);
  return prompt && prompt.kind !== 'countdown' && <PromptDialog prompt={prompt} />;
}
