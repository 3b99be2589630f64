import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '../model/settings';
import type { Adapters } from '../platform/adapters';
import type { AppStores } from '../store/appStores';
import type { BatchState } from '../store/batchStore';
import type { CaptureState } from '../store/captureStore';
import type { SettingsState } from '../store/settingsStore';
import type { ShareState } from '../store/shareStore';
import type { StartupState } from '../store/startupStore';

export interface AppContextValue extends AppStores {
  adapters: Adapters;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('AppContext is missing: render inside AppProviders');
  return value;
}

export function useAdapters(): Adapters {
  return useAppContext().adapters;
}

export function useStartupStore<Slice>(selector: (state: StartupState) => Slice): Slice {
  return useStore(useAppContext().startupStore, selector);
}

export function useSettingsStore<Slice>(selector: (state: SettingsState) => Slice): Slice {
  return useStore(useAppContext().settingsStore, selector);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useSettingsStore((state) => state.settings[name]);
}

export function useBatchStore<Slice>(selector: (state: BatchState) => Slice): Slice {
  return useStore(useAppContext().batchStore, selector);
}

export function useCaptureStore<Slice>(selector: (state: CaptureState) => Slice): Slice {
  return useStore(useAppContext().captureStore, selector);
}

export function useShareStore<Slice>(selector: (state: ShareState) => Slice): Slice {
  return useStore(useAppContext().shareStore, selector);
}
