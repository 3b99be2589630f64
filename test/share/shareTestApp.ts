import { unzipSync } from 'fflate';

import type { Settings } from '../../src/model/settings';
import type { FakeRequestOptions } from '../fakes/fakeTransferServer';
import { startTestApp } from '../support/testApp';

export const PHONE_IP = '192.168.1.23';
export const OTHER_CLIENT = { clientIp: '192.168.1.41' };

interface ShareTestOptions {
  documentCount?: number;
  settings?: Partial<Settings>;
}

/** Also lets every pending promise settle. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

export const listZipNames = (zip: Uint8Array) => Object.keys(unzipSync(zip));

/** The real stores with scanned documents, on fake timers. Sharing has not started. */
export async function createShareTestApp({
  documentCount = 2,
  settings = {},
}: ShareTestOptions = {}) {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 9, 41) });
  jest.clearAllTimers();
  // With a stopped clock, `yieldToEventLoop` never waits for a fake timer.
  jest.spyOn(performance, 'now').mockReturnValue(0);

  const app = await startTestApp();
  await app.settingsStore.getState().updateSettings(settings);
  for (let index = 0; index < documentCount; index++) await app.scanDocument(`Invoice ${index}`);
  const { transferServer, fileSystem, keepAwake, network, appLifecycle } = app.adapters;
  const getShare = app.shareStore.getState;

  /** Wraps `action` so that it resolves once the app has reacted to it. */
  function withSettling<Parameters extends unknown[], Result>(
    action: (...parameters: Parameters) => Result,
  ) {
    return async (...parameters: Parameters) => {
      const result = await action(...parameters);
      await advanceTime();
      return result;
    };
  }
  const requestZip = withSettling((options?: FakeRequestOptions) =>
    transferServer.sendRequest('/all.zip', options),
  );

  return {
    ...app,
    server: transferServer,
    disk: fileSystem.disk,
    getShare,
    getTitles: () => app.getDocuments().map(({ title }) => title),
    getResources: () => ({
      isListening: transferServer.getAddress() !== null,
      isScreenAwake: keepAwake.isActive,
      zipCount: [...fileSystem.disk.files.keys()].filter((path) => path.endsWith('.zip')).length,
      timerCount: jest.getTimerCount(),
    }),
    startSharing: withSettling(getShare().startSharing),
    retrySharing: withSettling(getShare().retrySharing),
    clearTransferred: withSettling(getShare().clearTransferred),
    scanDocument: withSettling(app.scanDocument),
    renameDocument: withSettling(app.batchStore.getState().renameDocument),
    setWifiAddress: withSettling(network.setWifiAddress),
    setForeground: withSettling(appLifecycle.setForeground),
    crashServer: withSettling(transferServer.crash),
    requestZip,
    requestZipRange: (range: string, options?: FakeRequestOptions) =>
      requestZip({ ...options, headers: { range: `bytes=${range}`, ...options?.headers } }),

    /** Suspends the next zip build. The returned function resumes it. */
    suspendNextBuild() {
      const { openWriter } = fileSystem;
      let resumeBuild = () => {};
      const resumed = new Promise<void>((resolve) => (resumeBuild = resolve));
      fileSystem.openWriter = async (path) => {
        if (path.endsWith('.zip')) await resumed;
        return openWriter(path);
      };
      return withSettling(resumeBuild);
    },
  };
}

export type ShareTestApp = Awaited<ReturnType<typeof createShareTestApp>>;

export const RELEASED_RESOURCES = {
  isListening: false,
  isScreenAwake: false,
  zipCount: 0,
  timerCount: 0,
};

export async function startServing(options?: ShareTestOptions): Promise<ShareTestApp> {
  const app = await createShareTestApp(options);
  await app.startSharing();
  return app;
}
