import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useCaptureStore } from '../hooks/useStores';
import type { CaptureJob } from '../model/captureJob';
import type { JobFailure } from '../services/capture/queueState';
import { Notice } from './Notice';
import { ConfirmDialog } from './overlays/ConfirmDialog';

function FailedJobNotice({
  failure,
  jobIds,
}: {
  failure: JobFailure;
  jobIds: string[];
}): ReactNode {
  const { t } = useTranslation();
  const count = jobIds.length;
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
        { label: t('common.retry'), onPress: () => retryFailedJobs(jobIds) },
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
          onConfirm={() => discardFailedJobs(jobIds)}
          onDismiss={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Notice>
  );
}

/** One notice for each cause of failure in the capture queue, or among one document's photos. */
export function FailedJobNotices({ documentId }: { documentId?: string }): ReactNode {
  const jobs = useCaptureStore((state) => state.jobs);
  const failures = useCaptureStore((state) => state.failures);

  function isListed({ target }: CaptureJob): boolean {
    return !documentId || (target?.kind !== 'newDocument' && target?.documentId === documentId);
  }

  return [...new Set(Object.values(failures))].map((failure) => {
    const jobIds = jobs
      .filter((job) => failures[job.id] === failure && isListed(job))
      .map(({ id }) => id);
    return jobIds.length > 0 && <FailedJobNotice key={failure} failure={failure} jobIds={jobIds} />;
  });
}
