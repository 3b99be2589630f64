import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocumentCaption } from '../../hooks/useDocumentCaption';
import { useCaptureStore } from '../../hooks/useStores';
import type { ScanDocument } from '../../model/document';
import { ListRow } from '../ListRow';
import { OverlayActions } from '../overlays/OverlayActions';
import { ActionSheet } from '../overlays/Sheet';
import { DeleteDocumentsDialog } from './DeleteDocumentsDialog';
import { RenameDialog } from './RenameDialog';
import { Thumbnail } from './Thumbnail';

export interface DocumentAction {
  kind: 'menu' | 'rename' | 'delete';
  document: ScanDocument;
}

interface Props {
  action: DocumentAction;
  onChange: (action: DocumentAction | null) => void;
}

/** A row's menu, and the dialogs that it leads to. */
export function DocumentActionOverlay({ action: { kind, document }, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const caption = useDocumentCaption(document);
  const capturePhotos = useCaptureStore((state) => state.capturePhotos);
  const closeOverlay = () => onChange(null);

  function addPage(): void {
    closeOverlay();
    void capturePhotos('camera', { kind: 'appendPage', documentId: document.id });
  }

  if (kind === 'rename') return <RenameDialog document={document} onDismiss={closeOverlay} />;
  if (kind === 'delete') {
    const title = t('batch.delete.title', { title: document.title });
    return <DeleteDocumentsDialog documents={[document]} title={title} onDismiss={closeOverlay} />;
  }
  return (
    <ActionSheet
      title={document.title}
      subtitle={caption}
      leading={<Thumbnail path={document.pages[0]?.thumbnailPath} width={44} />}
      onDismiss={closeOverlay}
    >
      <ListRow
        icon="pencil"
        title={t('common.rename')}
        onPress={() => onChange({ kind: 'rename', document })}
      />
      <ListRow icon="add-circle" title={t('document.addPage')} onPress={addPage} />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title={t('common.delete')}
        onPress={() => onChange({ kind: 'delete', document })}
      />
      <OverlayActions onDismiss={closeOverlay} />
    </ActionSheet>
  );
}
