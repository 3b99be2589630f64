import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../hooks/useStores';
import { RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/styles';

const HEIGHT_PER_WIDTH = 1.25;

interface Props {
  /** Null shows an empty frame. */
  path: string | null | undefined;
  width: number;
}

export function Thumbnail({ path, width }: Props): ReactNode {
  const styles = useStyles();
  const { fileSystem } = useAdapters();
  return (
    <View aria-hidden style={[styles.frame, { width, height: width * HEIGHT_PER_WIDTH }]}>
      {path && (
        // A copy in the disk cache would outlive a deleted document.
        <Image
          source={{ uri: fileSystem.resolveUri(path) }}
          cachePolicy="memory"
          recyclingKey={path}
          contentFit="cover"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.thumbnail,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surfaceVariant,
  },
}));
