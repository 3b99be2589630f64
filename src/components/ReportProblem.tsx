import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopyText } from '../hooks/useCopyText';
import { useAdapters } from '../hooks/useStores';
import { AppText } from './AppText';
import { Dialog } from './overlays/Dialog';

interface Props {
  renderTrigger: (label: string, onPress: () => void) => ReactNode;
}

/** Opens the mail app with the app version and device model, or else shows the support address. */
export function ReportProblem({ renderTrigger }: Props): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo, mailComposer } = useAdapters();
  const { supportAddress, appVersion, modelName, systemVersion } = deviceInfo;
  const copyText = useCopyText();
  const [status, setStatus] = useState<'idle' | 'opening' | 'opened' | 'unavailable'>('idle');

  async function composeReport(): Promise<void> {
    if (status === 'opening') return;
    setStatus('opening');
    setStatus(
      await mailComposer.composeMail({
        recipient: supportAddress,
        subject: t('settings.report.subject'),
        body: t('settings.report.body', { appVersion, modelName, systemVersion }),
      }),
    );
  }

  function copyAddress(): void {
    setStatus('idle');
    copyText(supportAddress, t('share.address.copied'));
  }

  return (
    <>
      {renderTrigger(t('settings.report.title'), composeReport)}
      {status === 'unavailable' && (
        <Dialog
          icon="mail-outline"
          title={t('settings.report.noMailTitle')}
          message={t('settings.report.noMailMessage')}
          dismissLabel={t('common.close')}
          action={{ label: t('share.address.copy'), onPress: copyAddress }}
          onDismiss={() => setStatus('idle')}
        >
          <AppText variant="titleMedium" color="primaryText" isCentered selectable>
            {supportAddress}
          </AppText>
        </Dialog>
      )}
    </>
  );
}
