import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="labelSmall" color="secondaryText" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 8, marginLeft: 4, textTransform: 'uppercase' },
});
