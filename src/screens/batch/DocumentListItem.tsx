import { memo, useRef, useState, type ReactNode } from 'react';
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

function SwipeableRow({ document, query, onToggle, onAction }: Props): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function startAction(kind: DocumentAction['kind']): void {
    swipeableRef.current?.close();
    onAction({ kind, document });
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={styles.item}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => <SwipeActions isRevealed={isSwiped} onAction={startAction} />}
    >
      <DocumentRow
        document={document}
        query={query}
        isDisabled={isSwiped}
        onAction={onAction}
        onLongPress={() => onToggle(document.id)}
      />
    </Swipeable>
  );
}

export const DocumentListItem = memo(function DocumentListItem(props: Props): ReactNode {
  const { document, query, isSelected, onToggle } = props;
  if (isSelected === undefined) return <SwipeableRow {...props} />;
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
});

const styles = StyleSheet.create({ item: { paddingHorizontal: GUTTER, paddingVertical: 4 } });
