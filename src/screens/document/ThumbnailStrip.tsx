import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Page } from '../../model/document';
import { PageThumbnailButton } from './PageThumbnailButton';

const ITEM_WIDTH = 48;
const SIDE_PADDING = 12;

interface Props {
  pages: Page[];
  pageIndex: number;
  onPageIndexChange: (pageIndex: number) => void;
}

export function ThumbnailStrip({ pages, pageIndex, onPageIndexChange }: Props): ReactNode {
  const listRef = useRef<FlatList<Page>>(null);

  const centerCurrentPage = useCallback(() => {
    listRef.current?.scrollToIndex({ index: pageIndex, viewPosition: 0.5 });
  }, [pageIndex]);

  useEffect(centerCurrentPage, [centerCurrentPage]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={pages}
      getItemLayout={(_, index) => ({
        index,
        length: ITEM_WIDTH,
        offset: SIDE_PADDING + index * ITEM_WIDTH,
      })}
      renderItem={({ item, index }) => (
        <PageThumbnailButton
          page={item}
          position={index + 1}
          total={pages.length}
          width={ITEM_WIDTH}
          isSelected={index === pageIndex}
          onPress={() => onPageIndexChange(index)}
        />
      )}
      onLayout={centerCurrentPage}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SIDE_PADDING,
    paddingBottom: 8,
  },
});
