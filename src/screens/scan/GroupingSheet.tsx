import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { ActionSheet } from '../../components/overlays/Sheet';
import { useCaptureStore } from '../../hooks/useStores';
import { listUngroupedJobs } from '../../services/capture/queueState';

/** Asks how to save several pages. Dismissing it keeps them, as a PDF per page. */
export function GroupingSheet(): ReactNode {
  const { t } = useTranslation();
  const count = useCaptureStore((state) => listUngroupedJobs(state).length);
  const chooseGrouping = useCaptureStore((state) => state.chooseGrouping);
  if (count === 0) return null;

  return (
    <ActionSheet
      title={t('scan.grouping.title')}
      subtitle={t('common.pageCount', { count })}
      onDismiss={() => chooseGrouping('pdfPerPage')}
    >
      <ListRow
        icon="document-text-outline"
        title={t('scan.grouping.onePdf')}
        hint={t('scan.grouping.onePdfHint')}
        onPress={() => chooseGrouping('onePdf')}
      />
      <ListRow
        icon="documents-outline"
        title={t('scan.grouping.pdfPerPage')}
        hint={t('scan.grouping.pdfPerPageHint')}
        onPress={() => chooseGrouping('pdfPerPage')}
      />
    </ActionSheet>
  );
}
