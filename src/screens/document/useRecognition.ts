import { useTranslation } from 'react-i18next';

import { useSaveChange, useSnackbar } from '../../hooks/useSnackbar';
import { useBatchStore } from '../../hooks/useStores';
import type { Settings } from '../../model/settings';

interface Recognition {
  retryOcr: () => void;
  recognizeInScript: (script: Settings['ocrScript']) => void;
}

/** Repeats recognition, and tells the user if it found nothing or could not be saved. */
export function useRecognition(documentId: string): Recognition {
  const { t } = useTranslation();
  const showMessage = useSnackbar();
  const saveChange = useSaveChange();
  const retryOcr = useBatchStore((state) => state.retryOcr);
  const recognizeInScript = useBatchStore((state) => state.recognizeInScript);

  function reportOutcome(hasFoundText: boolean): void {
    if (!hasFoundText) showMessage(t('document.text.stillEmpty'));
  }

  return {
    retryOcr: () => saveChange(retryOcr(documentId).then(reportOutcome)),
    recognizeInScript: (script) =>
      saveChange(recognizeInScript(documentId, script).then(reportOutcome)),
  };
}
