import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDocumentsDialog } from '../../components/documents/DeleteDocumentsDialog';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { useBatchStore } from '../../hooks/useStores';
import { findDocument } from '../../model/batch';
import type { ScanDocument } from '../../model/document';
import { DocumentView } from './DocumentView';

export function DocumentScreen(): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useScreenNavigation();
  const { id, query = '' } = useLocalSearchParams<{ id: string; query?: string }>();
  const storedDocument = useBatchStore((state) => findDocument(state, id));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  // Stays on screen during the exit transition, where 'not found' would otherwise flash.
  const [documentToDelete, setDocumentToDelete] = useState<ScanDocument>();
  const document = storedDocument ?? documentToDelete;

  if (!document) {
    return (
      <NotFoundScreen
        title={t('document.notFound.title')}
        message={t('document.notFound.message')}
      />
    );
  }

  function confirmDelete(): void {
    setDocumentToDelete(document);
    setIsConfirmingDelete(true);
  }

  return (
    <>
      <DocumentView key={id} document={document} query={query} onDelete={confirmDelete} />
      {isConfirmingDelete && (
        <DeleteDocumentsDialog
          documents={[document]}
          title={t('batch.delete.title', { title: document.title })}
          onDeleted={goBack}
          onDismiss={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
