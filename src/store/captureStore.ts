import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createCaptureLauncher,
  type CaptureLauncher,
  type LauncherState,
} from '../services/capture/captureLauncher';
import {
  createCaptureQueue,
  type CaptureQueue,
  type CaptureServices,
} from '../services/capture/captureQueue';

export interface CaptureState extends LauncherState, CaptureQueue, CaptureLauncher {
  dismissBlocker: () => void;
}

export function createCaptureStore(services: CaptureServices): StoreApi<CaptureState> {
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
