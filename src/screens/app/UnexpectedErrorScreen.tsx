import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../hooks/useStores';
import { AppThemeProvider } from './AppThemeProvider';
import { FailureScreen } from './FailureScreen';

export function UnexpectedErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { systemUi } = useAdapters();

  // The error may have happened in the first render.
  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);

  return (
    <AppThemeProvider>
      <FailureScreen
        title={t('common.unexpectedError.title')}
        message={t('common.unexpectedError.message')}
        action={{ label: t('common.unexpectedError.restart'), onPress: retry }}
      />
    </AppThemeProvider>
  );
}
