import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { usePalette } from '../theme/styles';

interface Props {
  /** From 0 to 1. */
  progress: number;
  label: string;
}

export function ProgressBar({ progress, label }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <PaperProgressBar
        progress={progress}
        aria-label={label}
        style={[styles.track, { backgroundColor: usePalette().border }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: 6, alignSelf: 'stretch' },
  track: { height: 6, borderRadius: 3 },
});
