import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface Props {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The ways forward, usually buttons. */
  children?: ReactNode;
}

/** An empty, loading or error state that fills its container. */
export function StatusMessage({ illustration, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.texts}>
        <AppText role="heading" variant="titleLarge" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20 },
  texts: { width: '100%', maxWidth: 300, gap: 8 },
  actions: { minWidth: 200, maxWidth: '100%', gap: 8 },
});
