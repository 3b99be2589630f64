import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar, ToolbarButton } from '../../components/BottomBar';
import { DeleteDocumentsDialog } from '../../components/documents/DeleteDocumentsDialog';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useBatchStore } from '../../hooks/useStores';
import { countPages, type ScanDocument } from '../../model/document';
import { MAX_PAGES_PER_DOCUMENT } from '../../model/limits';
import { SuggestNamesOverlay } from './SuggestNamesOverlay';

interface Props {
  /** The selected documents, in scan order. */
  documents: readonly ScanDocument[];
  /** Called when an action has removed selected documents. */
  onFinished: () => void;
}

export function SelectionToolbar({ documents, onFinished }: Props): ReactNode {
  const { t } = useTranslation();
  const { openScreen } = useScreenNavigation();
  const showMessage = useSnackbar();
  const mergeDocuments = useBatchStore((state) => state.mergeDocuments);
  const [overlay, setOverlay] = useState<'merge' | 'names' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const documentIds = documents.map(({ id }) => id);
  const pageCount = countPages(documents);
  const isEmpty = documents.length === 0;

  function startMerge(): void {
    if (pageCount <= MAX_PAGES_PER_DOCUMENT) setOverlay('merge');
    else
      showMessage(t('batch.merge.tooManyPages', { maxPages: MAX_PAGES_PER_DOCUMENT, pageCount }));
  }

  return (
    <BottomBar>
      <ToolbarButton
        icon="wifi"
        label={t('common.share')}
        isDisabled={isEmpty}
        onPress={() =>
          openScreen({ pathname: '/share', params: { documentIds: documentIds.join(',') } })
        }
      />
      <ToolbarButton
        icon="sparkles-outline"
        label={t('batch.names.action')}
        isDisabled={isEmpty}
        onPress={() => setOverlay('names')}
      />
      <ToolbarButton
        icon="layers-outline"
        label={t('batch.merge.action')}
        isDisabled={
          documents.length < 2 || documents.some(({ ocrStatus }) => ocrStatus === 'pending')
        }
        onPress={startMerge}
      />
      <ToolbarButton
        icon="trash-outline"
        tone="danger"
        label={t('common.delete')}
        isDisabled={isEmpty}
        onPress={() => setOverlay('delete')}
      />

      {overlay === 'names' && (
        <SuggestNamesOverlay documents={documents} onDismiss={closeOverlay} />
      )}
      {overlay === 'merge' && (
        <ConfirmDialog
          icon="layers-outline"
          title={t('batch.merge.title')}
          message={t('batch.merge.message', { pageCount, title: documents[0]?.title })}
          confirmLabel={t('batch.merge.action')}
          onConfirm={() => mergeDocuments(documentIds).then(onFinished)}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <DeleteDocumentsDialog
          documents={documents}
          title={t('batch.delete.selectionTitle')}
          onDeleted={onFinished}
          onDismiss={closeOverlay}
        />
      )}
    </BottomBar>
  );
}
