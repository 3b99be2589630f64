import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createCaptureLauncher,
  type CaptureLauncher,
  type LauncherState,
} from '../services/capture/captureLauncher';
import { createCaptureQueue, type CaptureQueue } from '../services/capture/captureQueue';
import type { DocumentServices } from '../services/documents/documentServices';

export interface CaptureState extends LauncherState, CaptureQueue, CaptureLauncher {
  dismissBlocker: () => void;
  /**
   * Call when the interface mounts. If a picker is open then, Android has recreated the activity in
   * the same process, and the picker never answers. A reload resets it and recovers its photos.
   */
  recoverAbandonedPicker: () => void;
}

export function createCaptureStore(services: DocumentServices): StoreApi<CaptureState> {
  const { appLifecycle, photoSources } = services.adapters;

  const store = createStore<CaptureState>((setState, getState) => {
    const queue = createCaptureQueue(services, { getState, setState });
    return {
      jobs: [],
      failures: {},
      progress: null,
      isPickerOpen: false,
      blocker: null,
      dismissBlocker: () => setState({ blocker: null }),
      recoverAbandonedPicker() {
        if (getState().isPickerOpen) appLifecycle.reloadApp();
      },
      ...queue,
      ...createCaptureLauncher(services, queue, { getState, setState }),
    };
  });

  // The user may be returning from the system settings.
  appLifecycle.onForegroundChange(async (isForeground) => {
    const { blocker, dismissBlocker } = store.getState();
    if (!isForeground || blocker !== 'cameraDenied') return;
    if (await photoSources.hasCameraPermission()) dismissBlocker();
  });

  return store;
}
