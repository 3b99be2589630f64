import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppContext, type AppContextValue } from './hooks/useStores';

interface Props {
  app: AppContextValue;
  children: ReactNode;
}

export function AppProviders({ app, children }: Props): ReactNode {
  return (
    <GestureHandlerRootView>
      <AppContext value={app}>
        <I18nextProvider i18n={app.i18n}>{children}</I18nextProvider>
      </AppContext>
    </GestureHandlerRootView>
  );
}
