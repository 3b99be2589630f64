import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Thumbnail } from '../../components/documents/Thumbnail';
import { OptionRow } from '../../components/OptionRow';
import { OverlayActions } from '../../components/overlays/OverlayActions';
import { Sheet } from '../../components/overlays/Sheet';
import { ProgressBar } from '../../components/ProgressBar';
import { useBatchStore } from '../../hooks/useStores';
import { useSubmission } from '../../hooks/useSubmission';
import type { TitleProposal } from '../../services/documents/suggestDocumentTitles';
import { toggleMember } from './useSelection';

interface Props {
  proposals: TitleProposal[];
  documentCount: number;
  onDismiss: () => void;
}

export function TitleProposalSheet({ proposals, documentCount, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const applySuggestedTitle = useBatchStore((state) => state.applySuggestedTitle);
  const submission = useSubmission(onDismiss);
  const [acceptedProposals, setAcceptedProposals] = useState(() => new Set(proposals));
  const [progress, setProgress] = useState(0);
  const isCancelledRef = useRef(false);

  async function applyTitles(): Promise<void> {
    for (const [index, { document, title }] of [...acceptedProposals].entries()) {
      if (isCancelledRef.current) return;
      setProgress(index / acceptedProposals.size);
      await applySuggestedTitle(document.id, title);
    }
  }

  function cancelAndDismiss(): void {
    isCancelledRef.current = true;
    onDismiss();
  }

  return (
    <Sheet
      title={t('batch.names.action')}
      subtitle={t('batch.names.summary', { foundCount: proposals.length, total: documentCount })}
      onDismiss={cancelAndDismiss}
    >
      <FlatList
        data={proposals}
        keyExtractor={({ document }) => document.id}
        style={styles.list}
        renderItem={({ item }) => (
          <OptionRow
            role="checkbox"
            label={item.title}
            hint={item.document.title}
            leading={<Thumbnail path={item.document.pages[0]?.thumbnailPath} width={36} />}
            isSelected={acceptedProposals.has(item)}
            onPress={() =>
              !submission.isSaving && setAcceptedProposals(toggleMember(acceptedProposals, item))
            }
          />
        )}
      />
      {submission.isSaving && <ProgressBar label={t('batch.names.applying')} progress={progress} />}
      <OverlayActions
        action={{
          label: t('batch.names.apply', { count: acceptedProposals.size }),
          isDisabled: acceptedProposals.size === 0,
          onPress: () => submission.submit(applyTitles),
        }}
        submission={submission}
        onDismiss={cancelAndDismiss}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -8 } });
