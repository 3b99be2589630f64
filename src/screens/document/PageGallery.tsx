import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import type { Page } from '../../model/document';
import type { Size } from '../../model/textBlock';
import { PageImage } from './PageImage';

const PAGE_MARGIN = 12;

interface Props {
  pages: Page[];
  pageIndex: number;
  query: string;
  onPageIndexChange: (pageIndex: number) => void;
}

/** Swipe between pages, and pinch or double-tap to zoom. */
export function PageGallery({ pages, pageIndex, query, onPageIndexChange }: Props): ReactNode {
  const { t } = useTranslation();
  const galleryRef = useRef<GalleryRefType>(null);
  const galleryIndexRef = useRef(pageIndex);
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });

  // Setting the index that the gallery itself reported would interrupt the next swipe.
  useEffect(() => {
    if (pageIndex !== galleryIndexRef.current) galleryRef.current?.setIndex(pageIndex);
  }, [pageIndex]);

  function handleIndexChange(index: number): void {
    galleryIndexRef.current = index;
    onPageIndexChange(index);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('document.pageLabel', { position: pageIndex + 1, total: pages.length })}
      onLayout={({ nativeEvent: { layout } }) =>
        setBounds({
          width: layout.width - 2 * PAGE_MARGIN,
          height: layout.height - 2 * PAGE_MARGIN,
        })
      }
      style={styles.container}
    >
      <Gallery
        ref={galleryRef}
        data={pages}
        initialIndex={pageIndex}
        keyExtractor={(page) => page.imagePath}
        renderItem={(page) => <PageImage page={page} bounds={bounds} query={query} />}
        onIndexChange={handleIndexChange}
        tapOnEdgeToItem={false}
        maxScale={4}
        windowSize={3}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
