import { useState } from 'react';

export interface Submission {
  isSaving: boolean;
  hasFailed: boolean;
  submit: (saveChange: () => Promise<unknown>) => void;
}

/** Tracks the change that a dialog saves. After a failure the dialog stays open with its input. */
export function useSubmission(onSaved: () => void): Submission {
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  return {
    isSaving: status === 'saving',
    hasFailed: status === 'failed',
    submit(saveChange) {
      if (status === 'saving') return;
      setStatus('saving');
      saveChange().then(onSaved, () => setStatus('failed'));
    },
  };
}
