import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Thumbnail } from '../../components/documents/Thumbnail';
import { ListRow } from '../../components/ListRow';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { OverlayActions } from '../../components/overlays/OverlayActions';
import { ActionSheet } from '../../components/overlays/Sheet';
import { useCopyText } from '../../hooks/useCopyText';
import { useSaveChange, useSnackbar } from '../../hooks/useSnackbar';
import { useBatchStore, useCaptureStore } from '../../hooks/useStores';
import { hasText, type Page, type ScanDocument } from '../../model/document';

interface Props {
  document: ScanDocument;
  initialPage: Page;
  onDismiss: () => void;
}

export function PageMenu({ document, initialPage, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const showMessage = useSnackbar();
  const saveChange = useSaveChange();
  const capturePhotos = useCaptureStore((state) => state.capturePhotos);
  const splitDocument = useBatchStore((state) => state.splitDocument);
  const deletePage = useBatchStore((state) => state.deletePage);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  // The visible page changes when a queued one is added. The menu stays with the one it opened for.
  const [page] = useState(initialPage);
  const { id: documentId, pages } = document;
  const position = pages.findIndex(({ id }) => id === page.id) + 1;

  const dismissBefore = (runAction: () => unknown) => () => {
    onDismiss();
    runAction();
  };

  if (isConfirmingDelete) {
    return (
      <ConfirmDialog
        icon="trash-outline"
        tone="danger"
        title={t('document.deletePage.title', { position })}
        message={t('document.deletePage.message')}
        confirmLabel={t('common.delete')}
        onConfirm={() => deletePage(documentId, page.id)}
        onDismiss={onDismiss}
      />
    );
  }

  return (
    <ActionSheet
      title={t('document.pageLabel', { position, total: pages.length })}
      subtitle={document.title}
      leading={<Thumbnail path={page.thumbnailPath} width={44} />}
      onDismiss={onDismiss}
    >
      <ListRow
        icon="camera-outline"
        title={t('document.retake')}
        onPress={dismissBefore(() =>
          capturePhotos('camera', { kind: 'replacePage', documentId, pageId: page.id }),
        )}
      />
      {position > 1 && document.ocrStatus !== 'pending' && (
        <ListRow
          icon="cut-outline"
          title={t('document.split.action')}
          hint={t('document.split.hint')}
          onPress={dismissBefore(() =>
            saveChange(
              splitDocument(documentId, page.id).then(() => showMessage(t('document.split.done'))),
            ),
          )}
        />
      )}
      {pages.some(hasText) && (
        <ListRow
          icon="copy-outline"
          title={t('document.text.copyAll')}
          onPress={dismissBefore(() => copyText(document.fullText, t('document.text.copied')))}
        />
      )}
      {pages.length > 1 && (
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('document.deletePage.action')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      <OverlayActions onDismiss={onDismiss} />
    </ActionSheet>
  );
}
