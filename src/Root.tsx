import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from './AppProviders';
import type { AppContextValue } from './hooks/useStores';
import type { Adapters } from './platform/adapters';
import { createAppStores } from './store/appStores';

const routeContext = require.context('../app', true, /\.tsx$/);

// Android can recreate the activity, and with it this component, while the capture queue is still
// running. A second set of stores would then write to the same files as the first.
const appsByAdapters = new WeakMap<Adapters, AppContextValue>();

function getApp(adapters: Adapters): AppContextValue {
  const app = appsByAdapters.get(adapters) ?? { adapters, ...createAppStores(adapters) };
  appsByAdapters.set(adapters, app);
  return app;
}

export function Root({ adapters }: { adapters: Adapters }): ReactNode {
  return (
    <AppProviders app={getApp(adapters)}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
