import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackToScanButton } from '../../components/BackToScanButton';
import { Button } from '../../components/Button';
import { Illustration, type IllustrationSymbol } from '../../components/Illustration';
import { ProgressBar } from '../../components/ProgressBar';
import { QueueProgressRow } from '../../components/QueueProgressRow';
import { ScrollingContent } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormats } from '../../hooks/useFormats';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { useShareStore } from '../../hooks/useStores';
import type { SharePhase } from '../../services/share/shareStatus';

type MessagePhase = Exclude<SharePhase, { kind: 'idle' | 'serving' | 'stopped' }>;

const SYMBOLS: Record<MessagePhase['kind'], IllustrationSymbol> = {
  checkingNetwork: 'wifi',
  preparing: 'zip',
  paused: 'pause',
  noWifi: 'wifi',
  empty: 'add',
  noPort: 'alert',
  noSpace: 'storage',
  tooLarge: 'storage',
  zipFailed: 'alert',
  serverCrashed: 'alert',
};

function PhaseActions({ kind }: Pick<MessagePhase, 'kind'>): ReactNode {
  const { t } = useTranslation();
  const { openScreen, returnToScreen, goBack } = useScreenNavigation();
  const zipProgress = useShareStore((state) => state.zipProgress);
  const retrySharing = useShareStore((state) => state.retrySharing);
  const cancelButton = <Button variant="text" label={t('common.cancel')} onPress={goBack} />;
  const retryButton = <Button label={t('common.tryAgain')} onPress={retrySharing} />;

  switch (kind) {
    case 'checkingNetwork':
    case 'paused':
      return cancelButton;
    case 'preparing':
      return (
        <>
          <ProgressBar label={t('share.preparing.title')} progress={zipProgress} />
          {cancelButton}
        </>
      );
    case 'empty':
      return <BackToScanButton />;
    case 'noWifi':
    case 'serverCrashed':
      return retryButton;
    case 'noPort':
      return (
        <>
          {retryButton}
          <Button
            variant="text"
            label={t('share.noPort.changePort')}
            onPress={() => openScreen('/settings')}
          />
        </>
      );
    case 'noSpace':
    case 'tooLarge':
    case 'zipFailed':
      return (
        <>
          {retryButton}
          <Button
            variant="text"
            label={t('share.chooseDocuments')}
            onPress={() => returnToScreen({ pathname: '/batch', params: { mode: 'select' } })}
          />
        </>
      );
  }
}

/** What the screen shows in every phase in which there is no address. */
export function PhaseMessage({ phase }: { phase: MessagePhase }): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormats();
  const title = t(`share.${phase.kind}.title`);
  const sizes =
    phase.kind === 'noSpace'
      ? {
          required: formatFileSize(phase.requiredBytes),
          missing: formatFileSize(phase.missingBytes),
        }
      : {};
  useAnnouncement(title);

  return (
    <ScrollingContent>
      <QueueProgressRow />
      <StatusMessage
        illustration={<Illustration symbol={SYMBOLS[phase.kind]} />}
        title={title}
        message={t(`share.${phase.kind}.message`, sizes)}
      >
        <PhaseActions kind={phase.kind} />
      </StatusMessage>
    </ScrollingContent>
  );
}
