import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { SnackbarContext } from '../hooks/useSnackbar';
import { boundedWidth, GUTTER, RADIUS } from '../theme/metrics';

const DURATION_MS = 4000;

/** Clears the tallest bottom bar. */
const BOTTOM_OFFSET = 96;

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [{ message, isVisible }, setSnackbar] = useState({ message: '', isVisible: false });
  const showMessage = useCallback(
    (text: string) => setSnackbar({ message: text, isVisible: true }),
    [],
  );
  useAnnouncement(isVisible ? message : null);

  return (
    <SnackbarContext value={showMessage}>
      {children}
      {message !== '' && (
        <Snackbar
          key={message}
          visible={isVisible}
          duration={DURATION_MS}
          onDismiss={() => setSnackbar({ message, isVisible: false })}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { ...boundedWidth, bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: GUTTER, borderRadius: RADIUS.control },
});
