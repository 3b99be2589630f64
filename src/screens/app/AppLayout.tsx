import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { useAdapters, useCaptureStore, useStartupStore } from '../../hooks/useStores';
import { usePalette } from '../../theme/styles';
import { AppThemeProvider } from './AppThemeProvider';
import { CaptureBlockerDialog } from './CaptureBlockerDialog';
import { FailureScreen } from './FailureScreen';

function ScreenStack(): ReactNode {
  const backgroundColor = usePalette().background;
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <>
      <Stack screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor } }} />
      <CaptureBlockerDialog />
    </>
  );
}

/** The splash screen covers this until the stores are hydrated. */
export function AppLayout(): ReactNode {
  const { t } = useTranslation();
  const { systemUi } = useAdapters();
  const { status, start } = useStartupStore((state) => state);
  const recoverAbandonedPicker = useCaptureStore((state) => state.recoverAbandonedPicker);

  useEffect(() => recoverAbandonedPicker(), [recoverAbandonedPicker]);

  useEffect(() => {
    if (status === 'loading') void start();
    else systemUi.hideSplashScreen();
  }, [status, start, systemUi]);

  return (
    <AppThemeProvider>
      {status === 'ready' && <ScreenStack />}
      {status === 'storageUnreadable' && (
        <FailureScreen
          title={t('common.storageUnreadable.title')}
          message={t('common.storageUnreadable.message')}
          action={{ label: t('common.tryAgain'), onPress: start }}
        />
      )}
    </AppThemeProvider>
  );
}
