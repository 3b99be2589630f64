import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { useAdapters } from '../../hooks/useStores';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  selectDocuments: (documentIds: string[]) => void;
  toggleDocument: (documentId: string) => void;
  endSelection: () => void;
}

export function toggleMember<Member>(
  members: ReadonlySet<Member> | null,
  member: Member,
): Set<Member> {
  const toggled = new Set(members);
  if (!toggled.delete(member)) toggled.add(member);
  return toggled;
}

export function useSelection(): Selection {
  const { haptics } = useAdapters();
  const { mode } = useLocalSearchParams<{ mode?: 'select' }>();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    mode === 'select' ? new Set() : null,
  );
  const isSelecting = selectedIds !== null;

  // Android back leaves selection mode before it leaves the screen.
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  const toggleDocument = useCallback(
    (documentId: string) => {
      haptics.notifySelection();
      setSelectedIds((previousIds) => toggleMember(previousIds, documentId));
    },
    [haptics],
  );

  return {
    selectedIds,
    toggleDocument,
    selectDocuments: (documentIds) => setSelectedIds(new Set(documentIds)),
    endSelection: () => setSelectedIds(null),
  };
}
