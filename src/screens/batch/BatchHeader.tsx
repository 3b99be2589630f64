import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDocumentsDialog } from '../../components/documents/DeleteDocumentsDialog';
import { HeaderButton, ScreenHeader } from '../../components/ScreenHeader';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormats } from '../../hooks/useFormats';
import { useIsCompactLayout } from '../../hooks/useLayoutSize';
import { countPages, sumPdfBytes, type ScanDocument } from '../../model/document';
import type { Selection } from './useSelection';

interface BatchHeaderProps {
  documents: readonly ScanDocument[];
  /** Null when there is no query. */
  matchCount: number | null;
  onStartSelection: () => void;
  children: ReactNode;
}

export function BatchHeader({
  documents,
  matchCount,
  onStartSelection,
  children,
}: BatchHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormats();
  const isCompact = useIsCompactLayout();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const count = documents.length;
  const countText = t('common.documentCount', { count });
  const summary = isCompact
    ? countText
    : `${countText} · ${formatFileSize(sumPdfBytes(documents))}`;
  const matchSummary = matchCount === null ? null : t('batch.matchCount', { matchCount, count });
  useAnnouncement(matchSummary);

  return (
    <ScreenHeader
      title={t('batch.title')}
      subtitle={matchSummary ?? summary}
      trailing={
        <>
          <HeaderButton
            icon="checkmark-circle-outline"
            label={t('batch.selection.start')}
            onPress={onStartSelection}
          />
          <HeaderButton
            icon="trash-outline"
            label={t('batch.clear.action')}
            onPress={() => setIsConfirmingClear(true)}
          />
        </>
      }
    >
      {children}
      {isConfirmingClear && (
        <DeleteDocumentsDialog
          documents={documents}
          title={t('batch.clear.title')}
          confirmLabel={t('common.clear')}
          onDismiss={() => setIsConfirmingClear(false)}
        />
      )}
    </ScreenHeader>
  );
}

interface SelectionHeaderProps {
  selection: Selection;
  selectedDocuments: readonly ScanDocument[];
  listedDocuments: readonly ScanDocument[];
  children: ReactNode;
}

export function SelectionHeader({
  selection,
  selectedDocuments,
  listedDocuments,
  children,
}: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormats();
  const listedIds = new Set(listedDocuments.map(({ id }) => id));
  const isAllSelected = listedDocuments.every(({ id }) => selection.selectedIds?.has(id));
  // Selected documents that the search hides stay selected.
  const unlistedIds = selectedDocuments.map(({ id }) => id).filter((id) => !listedIds.has(id));
  const pageCountText = t('common.pageCount', { count: countPages(selectedDocuments) });

  return (
    <ScreenHeader
      title={t('batch.selection.title', { count: selectedDocuments.length })}
      subtitle={
        selectedDocuments.length === 0
          ? t('batch.selection.hint')
          : `${pageCountText} · ${formatFileSize(sumPdfBytes(selectedDocuments))}`
      }
      leading={
        <HeaderButton
          icon="close"
          label={t('batch.selection.finish')}
          onPress={selection.endSelection}
        />
      }
      trailing={
        <HeaderButton
          icon={isAllSelected ? 'checkmark-done-circle' : 'checkmark-done'}
          label={t(isAllSelected ? 'batch.selection.selectNone' : 'batch.selection.selectAll')}
          onPress={() =>
            selection.selectDocuments(isAllSelected ? unlistedIds : [...unlistedIds, ...listedIds])
          }
        />
      }
    >
      {children}
    </ScreenHeader>
  );
}
