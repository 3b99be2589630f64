import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface StartupState {
  status: 'loading' | 'ready' | 'storageUnreadable';
  /** Hydrates the other stores, unless that has already succeeded. */
  start: () => Promise<void>;
}

export function createStartupStore(hydrateStores: () => Promise<void>): StoreApi<StartupState> {
  const mutex = new Mutex();
  return createStore<StartupState>((set, get) => ({
    status: 'loading',
    start: () =>
      mutex.runExclusive(async () => {
        if (get().status === 'ready') return;
        try {
          await hydrateStores();
          set({ status: 'ready' });
        } catch {
          set({ status: 'storageUnreadable' });
        }
      }),
  }));
}
