import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '../model/settings';
import type { RecordStorage } from '../services/storage/recordStorage';

export interface SettingsState {
  settings: Settings;
  /** Rejects, and changes nothing, if the settings cannot be stored. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export function createSettingsStore(
  recordStorage: RecordStorage,
  defaultSettings: Settings,
): StoreApi<SettingsState> {
  const mutex = new Mutex();
  return createStore<SettingsState>((set, get) => ({
    settings: defaultSettings,
    updateSettings: (changes) =>
      mutex.runExclusive(() => {
        const settings = { ...get().settings, ...changes };
        return recordStorage.commitChange({ settings }, () => set({ settings }));
      }),
  }));
}
