import { useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '../../components/Screen';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useBatchStore } from '../../hooks/useStores';
import { indexDocuments, searchDocuments } from '../../services/search/searchDocuments';
import { BatchHeader, SelectionHeader } from './BatchHeader';
import { DocumentList } from './DocumentList';
import { EmptyBatchScreen, NoMatches } from './EmptyStates';
import { SearchField } from './SearchField';
import { SelectionToolbar } from './SelectionToolbar';
import { useSelection } from './useSelection';

export function BatchScreen(): ReactNode {
  const documents = useBatchStore((state) => state.documents);
  const keyboardHeight = useKeyboardHeight();
  const selection = useSelection();
  const [searchInput, setSearchInput] = useState('');
  const query = useDeferredValue(searchInput.trim());
  const listedDocuments = useMemo(
    () => searchDocuments([...documents].reverse(), query),
    [documents, query],
  );

  useEffect(() => void indexDocuments(documents), [documents]);

  if (documents.length === 0) return <EmptyBatchScreen />;

  const { selectedIds } = selection;
  const selectedDocuments = selectedIds && documents.filter(({ id }) => selectedIds.has(id));
  const searchField = <SearchField value={searchInput} onChangeText={setSearchInput} />;

  return (
    <Screen>
      {selectedDocuments ? (
        <SelectionHeader
          selection={selection}
          selectedDocuments={selectedDocuments}
          listedDocuments={listedDocuments}
        >
          {searchField}
        </SelectionHeader>
      ) : (
        <BatchHeader
          documents={documents}
          matchCount={query ? listedDocuments.length : null}
          onStartSelection={() => selection.selectDocuments([])}
        >
          {searchField}
        </BatchHeader>
      )}
      {listedDocuments.length === 0 ? (
        <NoMatches query={query} onClearSearch={() => setSearchInput('')} />
      ) : (
        <DocumentList documents={listedDocuments} query={query} selection={selection} />
      )}
      {selectedDocuments && (
        <SelectionToolbar documents={selectedDocuments} onFinished={selection.endSelection} />
      )}
      <View style={{ height: keyboardHeight }} />
    </Screen>
  );
}
