import { useIsFocused } from 'expo-router';
import { StatusBar, type StatusBarStyle } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { boundedWidth, GUTTER } from '../theme/metrics';
import { createStylesHook } from '../theme/styles';

interface ScreenProps {
  children: ReactNode;
  /** Light suits the blue header. */
  statusBarStyle?: StatusBarStyle;
}

export function Screen({ children, statusBarStyle = 'light' }: ScreenProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      {children}
    </View>
  );
}

interface ScrollingContentProps {
  children: ReactNode;
  /** A bottom bar already keeps the content clear of the home indicator. */
  hasBottomBar?: boolean;
}

export function ScrollingContent({ children, hasBottomBar }: ScrollingContentProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = GUTTER + (hasBottomBar ? 0 : insets.bottom);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { ...boundedWidth, flexGrow: 1, gap: 8, padding: GUTTER },
}));
