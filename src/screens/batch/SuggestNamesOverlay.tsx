import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/overlays/Dialog';
import { ProgressBar } from '../../components/ProgressBar';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useAdapters } from '../../hooks/useStores';
import type { ScanDocument } from '../../model/document';
import { proposeTitles } from '../../services/documents/suggestDocumentTitles';
import { TitleProposalSheet } from './TitleProposalSheet';

interface Props {
  documents: readonly ScanDocument[];
  onDismiss: () => void;
}

export function SuggestNamesOverlay({ documents, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(0);
  const adapters = useAdapters();
  // Applying the titles changes `documents`, and must not start another search.
  const [initialDocuments] = useState(() => [...documents].reverse());
  const proposals = useAsyncValue(
    useCallback(
      (signal: AbortSignal) =>
        proposeTitles(adapters, initialDocuments, { signal, onProgress: setProgress }),
      [adapters, initialDocuments],
    ),
  );

  if (!proposals) {
    return (
      <Dialog
        icon="sparkles-outline"
        title={t('batch.names.action')}
        message={t('batch.names.reading')}
        onDismiss={onDismiss}
      >
        <ProgressBar label={t('batch.names.reading')} progress={progress} />
      </Dialog>
    );
  }
  if (proposals.length === 0) {
    return (
      <Dialog
        icon="sparkles-outline"
        title={t('batch.names.none.title')}
        message={t('batch.names.none.message')}
        dismissLabel={t('common.close')}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <TitleProposalSheet
      proposals={proposals}
      documentCount={initialDocuments.length}
      onDismiss={onDismiss}
    />
  );
}
