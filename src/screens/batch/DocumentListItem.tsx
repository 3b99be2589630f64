import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { DocumentAction } from '../../components/documents/DocumentActionOverlay';
import { DocumentRow, SelectableDocumentRow } from '../../components/documents/DocumentRow';
import type { ScanDocument } from '../../model/document';
import { GUTTER } from '../../theme/metrics';
import { SwipeActions } from './SwipeActions';

interface Props {
  document: ScanDocument;
  query: string;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (documentId: string) => void;
  onAction: (action: DocumentAction) => void;
}

export const DocumentListItem = memo(function DocumentListItem({
  document,
  query,
  isSelected,
  onToggle,
  onAction,
}: Props): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedDocumentId, setSwipedDocumentId] = useState<string | null>(null);

  // The list recycles this component for other documents.
  useEffect(() => swipeableRef.current?.reset(), [document.id]);

  function startAction(kind: DocumentAction['kind']): void {
    swipeableRef.current?.close();
    onAction({ kind, document });
  }

  if (isSelected !== undefined) {
    return (
      <View style={styles.item}>
        <SelectableDocumentRow
          document={document}
          query={query}
          isSelected={isSelected}
          onToggle={() => onToggle(document.id)}
        />
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={styles.item}
      onSwipeableWillOpen={() => setSwipedDocumentId(document.id)}
      onSwipeableWillClose={() => setSwipedDocumentId(null)}
      renderRightActions={() => (
        <SwipeActions isRevealed={swipedDocumentId === document.id} onAction={startAction} />
      )}
    >
      <DocumentRow
        document={document}
        query={query}
        onOpenMenu={() => startAction('menu')}
        onLongPress={() => onToggle(document.id)}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({ item: { paddingHorizontal: GUTTER, paddingVertical: 4 } });
