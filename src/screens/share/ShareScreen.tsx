import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFormats } from '../../hooks/useFormats';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { useShareStore } from '../../hooks/useStores';
import { ClearPromptDialog } from './ClearPromptDialog';
import { LiveIndicator } from './LiveIndicator';
import { PhaseMessage } from './PhaseMessage';
import { ServingView } from './ServingView';

export function ShareScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormats();
  const { returnToScreen } = useScreenNavigation();
  const { documentIds } = useLocalSearchParams<{ documentIds?: string }>();
  const phase = useShareStore((state) => state.phase);
  const count = useShareStore((state) => state.fileCount);
  const totalBytes = useShareStore((state) => state.totalBytes);
  const startSharing = useShareStore((state) => state.startSharing);
  const stopSharing = useShareStore((state) => state.stopSharing);

  // The server runs only while this screen is the one that the user sees.
  useFocusEffect(
    useCallback(() => {
      startSharing(documentIds?.split(','));
      return () => void stopSharing();
    }, [documentIds, startSharing, stopSharing]),
  );

  useEffect(() => {
    if (phase.kind === 'stopped' && phase.reason === 'cleared') returnToScreen('/');
  }, [phase, returnToScreen]);

  function renderPhase(): ReactNode {
    if (phase.kind === 'idle' || phase.kind === 'stopped') return null;
    if (phase.kind !== 'serving') return <PhaseMessage phase={phase} />;
    return <ServingView host={`${phase.ip}:${phase.port}`} onStop={() => returnToScreen('/')} />;
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('share.title')}
        subtitle={
          count > 0
            ? `${t('common.pdfCount', { count })} · ${formatFileSize(totalBytes)}`
            : undefined
        }
        trailing={phase.kind === 'serving' && <LiveIndicator />}
      />
      {renderPhase()}
      <ClearPromptDialog />
    </Screen>
  );
}
