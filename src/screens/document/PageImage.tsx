import { Image } from 'expo-image';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useAdapters } from '../../hooks/useStores';
import type { Page } from '../../model/document';
import type { Size } from '../../model/textBlock';
import { readBlocks } from '../../services/ocr/blocksFile';
import { findMatchFrames } from '../../services/search/findMatchFrames';
import { createStylesHook } from '../../theme/styles';

interface MatchOverlayProps {
  blocksPath: string;
  query: string;
  /** Points on screen per pixel of the image. */
  scale: number;
}

function MatchOverlay({ blocksPath, query, scale }: MatchOverlayProps): ReactNode {
  const styles = useStyles();
  const { fileSystem } = useAdapters();
  const frames = useAsyncValue(
    useCallback(
      async () => findMatchFrames(await readBlocks(fileSystem, blocksPath), query),
      [fileSystem, blocksPath, query],
    ),
  );
  return frames?.map(({ x, y, width, height }, index) => (
    <View
      key={index}
      testID="page-match"
      style={[
        styles.match,
        { left: x * scale, top: y * scale, width: width * scale, height: height * scale },
      ]}
    />
  ));
}

interface Props {
  page: Page;
  bounds: Size;
  query: string;
}

export function PageImage({ page, bounds, query }: Props): ReactNode {
  const styles = useStyles();
  const { fileSystem } = useAdapters();
  const scale = Math.max(0, Math.min(bounds.width / page.width, bounds.height / page.height));
  return (
    <View style={[styles.page, { width: page.width * scale, height: page.height * scale }]}>
      <Image
        source={{ uri: fileSystem.resolveUri(page.imagePath) }}
        cachePolicy="none"
        // Zooming needs the full resolution.
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
      {query !== '' && <MatchOverlay blocksPath={page.blocksPath} query={query} scale={scale} />}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  page: { overflow: 'hidden', borderRadius: 4, backgroundColor: palette.paper },
  match: {
    position: 'absolute',
    borderRadius: 1,
    backgroundColor: palette.highlightOverlay,
    boxShadow: `0 0 0 2px ${palette.highlightOverlay}`,
  },
}));
