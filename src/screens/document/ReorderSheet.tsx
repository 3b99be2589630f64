import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { OverlayActions } from '../../components/overlays/OverlayActions';
import { Sheet } from '../../components/overlays/Sheet';
import { SquareIconButton } from '../../components/SquareIconButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBatchStore } from '../../hooks/useStores';
import { useSubmission } from '../../hooks/useSubmission';
import type { Page, ScanDocument } from '../../model/document';
import { PageThumbnailButton } from './PageThumbnailButton';

interface Props {
  document: ScanDocument;
  initialPage: Page;
  onDismiss: () => void;
}

export function ReorderSheet({ document, initialPage, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const reorderPages = useBatchStore((state) => state.reorderPages);
  const submission = useSubmission(onDismiss);
  const [pages, setPages] = useState(document.pages);
  const [selectedPage, setSelectedPage] = useState(initialPage);
  const selectedIndex = pages.indexOf(selectedPage);
  const lastIndex = pages.length - 1;
  const pageIds = pages.map(({ id }) => id);
  const isUnchanged = pageIds.every((id, index) => id === document.pages[index]?.id);
  useAnnouncement(t('document.pageLabel', { position: selectedIndex + 1, total: pages.length }));

  const moves = [
    { name: 'first', icon: 'play-skip-back', targetIndex: 0 },
    { name: 'earlier', icon: 'arrow-back', targetIndex: Math.max(0, selectedIndex - 1) },
    { name: 'later', icon: 'arrow-forward', targetIndex: Math.min(lastIndex, selectedIndex + 1) },
    { name: 'last', icon: 'play-skip-forward', targetIndex: lastIndex },
  ] as const;

  function moveSelectedPage(targetIndex: number): void {
    const otherPages = pages.filter((page) => page !== selectedPage);
    setPages([...otherPages.slice(0, targetIndex), selectedPage, ...otherPages.slice(targetIndex)]);
  }

  return (
    <Sheet
      title={t('document.reorder.title')}
      subtitle={t('document.reorder.hint')}
      onDismiss={onDismiss}
    >
      <ScrollView contentContainerStyle={styles.grid}>
        {pages.map((page, index) => (
          <Animated.View key={page.id} layout={LinearTransition}>
            <PageThumbnailButton
              page={page}
              position={index + 1}
              total={pages.length}
              width={80}
              isSelected={page === selectedPage}
              onPress={() => setSelectedPage(page)}
            />
          </Animated.View>
        ))}
      </ScrollView>
      <View style={styles.moves}>
        {moves.map(({ name, icon, targetIndex }) => (
          <SquareIconButton
            key={name}
            icon={icon}
            label={t(`document.reorder.${name}`)}
            color="primaryText"
            background="primaryTint"
            isDisabled={targetIndex === selectedIndex}
            onPress={() => moveSelectedPage(targetIndex)}
          />
        ))}
      </View>
      <OverlayActions
        action={{
          label: t('common.save'),
          isDisabled: isUnchanged,
          onPress: () => submission.submit(() => reorderPages(document.id, pageIds)),
        }}
        submission={submission}
        onDismiss={onDismiss}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
  moves: { flexDirection: 'row', justifyContent: 'center', gap: 12 },
});
