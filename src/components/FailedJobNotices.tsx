import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useCaptureStore } from '../hooks/useStores';
import { listFailedJobs, type JobFailure } from '../services/capture/queueState';
import { Notice } from './Notice';
import { ConfirmDialog } from './overlays/ConfirmDialog';

function FailedJobNotice({ failure }: { failure: JobFailure }): ReactNode {
  const { t } = useTranslation();
  const count = useCaptureStore((state) => listFailedJobs(state, failure).length);
  const retryFailedJobs = useCaptureStore((state) => state.retryFailedJobs);
  const discardFailedJobs = useCaptureStore((state) => state.discardFailedJobs);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const title = t('scan.failure.title', { count });
  useAnnouncement(title);

  return (
    <Notice
      icon="alert-circle"
      tone="danger"
      title={title}
      message={t(`scan.failure.${failure}`)}
      actions={[
        { label: t('common.retry'), onPress: () => retryFailedJobs(failure) },
        { label: t('scan.failure.discard'), onPress: () => setIsConfirmingDiscard(true) },
      ]}
    >
      {isConfirmingDiscard && (
        <ConfirmDialog
          icon="trash-outline"
          tone="danger"
          title={t('scan.failure.discardTitle', { count })}
          message={t('scan.failure.discardMessage')}
          confirmLabel={t('scan.failure.discard')}
          onConfirm={() => discardFailedJobs(failure)}
          onDismiss={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Notice>
  );
}

/** One notice for each cause of failure in the capture queue. */
export function FailedJobNotices(): ReactNode {
  const failures = useCaptureStore((state) => state.failures);
  return [...new Set(Object.values(failures))].map((failure) => (
    <FailedJobNotice key={failure} failure={failure} />
  ));
}
