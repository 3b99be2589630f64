import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSessionController, type SessionController } from '../services/share/session';
import type { ShareDependencies } from '../services/share/shareDependencies';
import { createIdleStatus, type ShareStatus } from '../services/share/shareStatus';

/** No action rejects: a failure appears in `phase` or `clearPrompt`. */
export interface ShareState extends ShareStatus {
  /** Ends any earlier session. Without `documentIds`, shares the whole batch as it grows. */
  startSharing(documentIds?: readonly string[]): void;
  /** Starts again after 'noWifi' or a failure, with the same selection and activity log. */
  retrySharing(): void;
  /** Finishes an auto-clear countdown. Resolves when the server is stopped and the zip deleted. */
  stopSharing(): Promise<void>;
  clearTransferred(): Promise<void>;
  keepTransferred(): void;
}

export function createShareStore(dependencies: ShareDependencies): StoreApi<ShareState> {
  const getIdleStatus = () => createIdleStatus(dependencies.settingsStore.getState().settings.port);
  // There is one server, so a session waits until the previous one has released it.
  const serverMutex = new Mutex();
  let currentSession: SessionController | undefined;

  return createStore<ShareState>((set) => ({
    ...getIdleStatus(),
    startSharing(documentIds) {
      const previousSession = currentSession;
      const session = createSessionController(dependencies, {
        documentIds,
        serverMutex,
        updateStatus(changes) {
          if (currentSession === session) set(changes);
        },
      });
      currentSession = session;
      void previousSession?.stop();
      set(getIdleStatus());
      session.start();
    },
    retrySharing: () => currentSession?.retry(),
    stopSharing: async () => currentSession?.stop(),
    clearTransferred: async () => currentSession?.clearTransferred(),
    keepTransferred: () => currentSession?.keepTransferred(),
  }));
}
