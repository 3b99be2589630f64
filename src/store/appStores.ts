import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import { createI18n } from '../i18n/createI18n';
import { resolveLocale } from '../i18n/resolveLocale';
import { createDefaultSettings } from '../model/settings';
import type { Adapters } from '../platform/adapters';
import { createBatchRepository } from '../services/documents/batchRepository';
import { createPageProcessor } from '../services/documents/pageProcessor';
import { deleteShareFiles } from '../services/share/snapshot';
import { createRecordStorage } from '../services/storage/recordStorage';
import { createBatchStore, type BatchState } from './batchStore';
import { createCaptureStore, type CaptureState } from './captureStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createShareStore, type ShareState } from './shareStore';
import { createStartupStore, type StartupState } from './startupStore';

export interface AppStores {
  startupStore: StoreApi<StartupState>;
  settingsStore: StoreApi<SettingsState>;
  batchStore: StoreApi<BatchState>;
  captureStore: StoreApi<CaptureState>;
  shareStore: StoreApi<ShareState>;
  i18n: I18n;
}

/** The composition root: wires the services and stores to one set of adapters. */
export function createAppStores(adapters: Adapters): AppStores {
  const { deviceInfo } = adapters;
  const recordStorage = createRecordStorage(adapters);

  const defaultSettings = createDefaultSettings(deviceInfo.getLocales()[0]?.regionCode);
  const settingsStore = createSettingsStore(recordStorage, defaultSettings);
  const getSettings = () => settingsStore.getState().settings;

  const getLocale = () => resolveLocale(getSettings().language, deviceInfo.getLocales());
  const i18n = createI18n(getLocale());
  function applyLocale(): void {
    if (i18n.language !== getLocale()) void i18n.changeLanguage(getLocale());
  }
  settingsStore.subscribe(applyLocale);
  // Android does not restart the app when the device language changes.
  adapters.appLifecycle.onForegroundChange(applyLocale);

  const services = {
    adapters,
    recordStorage,
    getSettings,
    pageProcessor: createPageProcessor(adapters, getSettings),
    repository: createBatchRepository({
      adapters,
      recordStorage,
      getState: () => batchStore.getState(),
      setState: (contents) => batchStore.setState(contents),
    }),
  };
  const batchStore: StoreApi<BatchState> = createBatchStore(services);
  const captureStore = createCaptureStore(services);
  const shareStore = createShareStore({ adapters, batchStore, settingsStore, i18n });

  const startupStore = createStartupStore(async () => {
    // A zip left by a crash goes first, because loading may need its space. It must not block.
    await deleteShareFiles(adapters.fileSystem).catch(() => {});
    const records = await recordStorage.loadRecords();
    if (records.settings) settingsStore.setState({ settings: records.settings });
    await services.repository.hydrate(records);
    await captureStore.getState().resumeCapture(records);
  });

  return { startupStore, settingsStore, batchStore, captureStore, shareStore, i18n };
}
