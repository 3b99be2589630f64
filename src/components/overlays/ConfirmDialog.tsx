import type { ReactNode } from 'react';

import { useSubmission } from '../../hooks/useSubmission';
import { Dialog, type DialogProps } from './Dialog';

interface Props extends Omit<DialogProps, 'action' | 'submission'> {
  confirmLabel: string;
  /** The dialog closes when this resolves, and reports the failure if it rejects. */
  onConfirm: () => Promise<void>;
}

export function ConfirmDialog({ confirmLabel, onConfirm, ...dialogProps }: Props): ReactNode {
  const submission = useSubmission(dialogProps.onDismiss);
  return (
    <Dialog
      {...dialogProps}
      submission={submission}
      action={{
        label: confirmLabel,
        variant: dialogProps.tone === 'danger' ? 'danger' : 'primary',
        onPress: () => submission.submit(onConfirm),
      }}
    />
  );
}
