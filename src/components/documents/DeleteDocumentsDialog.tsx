import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBatchStore } from '../../hooks/useStores';
import { isSent, type ScanDocument } from '../../model/document';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { Pill } from '../Pill';

interface Props {
  documents: readonly ScanDocument[];
  title: string;
  confirmLabel?: string;
  onDeleted?: () => void;
  onDismiss: () => void;
}

export function DeleteDocumentsDialog({
  documents,
  title,
  confirmLabel,
  onDeleted,
  onDismiss,
}: Props): ReactNode {
  const { t } = useTranslation();
  const deleteDocuments = useBatchStore((state) => state.deleteDocuments);
  // A scan that finishes while the dialog is open is not part of what the user agreed to delete.
  const [listedDocuments] = useState(documents);
  const unsentCount = listedDocuments.filter((document) => !isSent(document)).length;

  return (
    <ConfirmDialog
      icon="trash-outline"
      tone="danger"
      title={title}
      message={t('batch.delete.message', { count: listedDocuments.length })}
      confirmLabel={confirmLabel ?? t('common.delete')}
      onConfirm={() => deleteDocuments(listedDocuments.map(({ id }) => id)).then(onDeleted)}
      onDismiss={onDismiss}
    >
      {unsentCount > 0 && (
        <Pill
          icon="alert-circle"
          tone="warning"
          label={t('batch.delete.unsent', { count: unsentCount })}
        />
      )}
    </ConfirmDialog>
  );
}
