import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  DocumentActionOverlay,
  type DocumentAction,
} from '../../components/documents/DocumentActionOverlay';
import type { ScanDocument } from '../../model/document';
import { boundedWidth } from '../../theme/metrics';
import { DocumentListItem } from './DocumentListItem';
import type { Selection } from './useSelection';

const VERTICAL_PADDING = 12;

interface Props {
  documents: readonly ScanDocument[];
  query: string;
  selection: Selection;
}

export function DocumentList({
  documents,
  query,
  selection: { selectedIds, toggleDocument },
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<ScanDocument>>(null);
  const [action, setAction] = useState<DocumentAction | null>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <>
      <FlatList
        ref={listRef}
        data={documents}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DocumentListItem
            document={item}
            query={query}
            isSelected={selectedIds?.has(item.id)}
            onToggle={toggleDocument}
            onAction={setAction}
          />
        )}
        windowSize={9}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          ...boundedWidth,
          paddingTop: VERTICAL_PADDING,
          paddingBottom: VERTICAL_PADDING + (selectedIds ? 0 : insets.bottom),
        }}
      />
      {action && <DocumentActionOverlay action={action} onChange={setAction} />}
    </>
  );
}
