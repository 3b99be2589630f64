import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar, ToolbarButton } from '../../components/BottomBar';
import { OptionDialog } from '../../components/overlays/OptionDialog';
import { useOcrScriptOptions } from '../../hooks/useOcrScriptOptions';
import { useSaveChange } from '../../hooks/useSnackbar';
import { useBatchStore, useCaptureStore } from '../../hooks/useStores';
import type { Page, ScanDocument } from '../../model/document';
import { PageMenu } from './PageMenu';
import { ReorderSheet } from './ReorderSheet';
import { useRecognition } from './useRecognition';

interface Props {
  document: ScanDocument;
  page: Page;
}

export function PageToolbar({ document, page }: Props): ReactNode {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const scriptOptions = useOcrScriptOptions();
  const { recognizeInScript } = useRecognition(document.id);
  const capturePhotos = useCaptureStore((state) => state.capturePhotos);
  const rotatePage = useBatchStore((state) => state.rotatePage);
  const [overlay, setOverlay] = useState<'reorder' | 'language' | 'menu' | null>(null);
  const closeOverlay = () => setOverlay(null);

  return (
    <BottomBar>
      <ToolbarButton
        icon="add-circle"
        label={t('document.addPage')}
        onPress={() => capturePhotos('camera', { kind: 'appendPage', documentId: document.id })}
      />
      <ToolbarButton
        icon="refresh"
        label={t('document.rotate')}
        onPress={() => saveChange(rotatePage(document.id, page.id))}
      />
      <ToolbarButton
        icon="swap-horizontal"
        label={t('document.reorder.action')}
        isDisabled={document.pages.length < 2}
        onPress={() => setOverlay('reorder')}
      />
      <ToolbarButton
        icon="language"
        label={t('document.language.action')}
        onPress={() => setOverlay('language')}
      />
      <ToolbarButton
        icon="ellipsis-horizontal"
        label={t('document.more')}
        onPress={() => setOverlay('menu')}
      />

      {overlay === 'reorder' && (
        <ReorderSheet document={document} initialPage={page} onDismiss={closeOverlay} />
      )}
      {overlay === 'menu' && (
        <PageMenu document={document} initialPage={page} onDismiss={closeOverlay} />
      )}
      {overlay === 'language' && (
        <OptionDialog
          title={t('document.language.title')}
          message={t('document.language.message')}
          options={scriptOptions}
          selectedValue={page.ocrScript}
          onSelect={recognizeInScript}
          onDismiss={closeOverlay}
        />
      )}
    </BottomBar>
  );
}
