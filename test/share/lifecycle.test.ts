import { restartTestApp } from '../support/testApp';
import {
  advanceTime,
  createShareTestApp,
  PHONE_IP,
  RELEASED_RESOURCES,
  startServing,
  type ShareTestApp,
} from './shareTestApp';

describe.each([
  ['backgrounding', 'paused', (app: ShareTestApp) => app.setForeground(false)],
  ['losing Wi-Fi', 'noWifi', (app: ShareTestApp) => app.setWifiAddress(null)],
  ['a server crash', 'serverCrashed', (app: ShareTestApp) => app.crashServer()],
  ['Stop', 'stopped', (app: ShareTestApp) => app.getShare().stopSharing()],
])('%s', (_cause, expectedPhase, interruptSharing) => {
  test('stops the server and releases the screen', async () => {
    const app = await startServing();

    await interruptSharing(app);

    expect(app.getShare().phase.kind).toBe(expectedPhase);
    expect(app.getResources()).toMatchObject({ isListening: false, isScreenAwake: false });
  });

  test('logs a download in flight as aborted', async () => {
    const app = await startServing();
    (await app.server.startDownload('/all.zip')).advance(100);

    await interruptSharing(app);

    expect(app.getShare().downloads).toMatchObject([{ status: 'aborted', bytesSent: 100 }]);
  });
});

describe('in the background', () => {
  test('logs that sharing paused, once', async () => {
    const app = await startServing();

    await app.setForeground(false);
    await app.setForeground(false);

    expect(app.getShare().activity).toMatchObject([{ kind: 'paused' }]);
  });

  test('starts no server when Wi-Fi connects', async () => {
    const app = await startServing();
    await app.setWifiAddress(null);
    await app.setForeground(false);

    await app.setWifiAddress(PHONE_IP);

    expect(app.server.getAddress()).toBeNull();
  });
});

describe('resuming', () => {
  test('keeps a fallback port although the configured one is free again', async () => {
    const app = await createShareTestApp();
    app.server.busyPorts.add(8080);
    await app.startSharing();
    await app.setForeground(false);
    app.server.busyPorts.clear();

    await app.setForeground(true);

    expect(app.server.getAddress()).toEqual({ ip: PHONE_IP, port: 8081 });
  });

  test('lets the browser finish its download of the unchanged zip', async () => {
    const app = await startServing();
    const { zipPath } = app.getShare();
    const download = await app.server.startDownload('/all.zip');
    download.advance(100);
    await app.setForeground(false);
    await app.setForeground(true);

    const headers = { 'if-range': download.headers.etag! };
    const response = await app.requestZipRange('100-', { headers });

    expect(response.status).toBe(206);
    expect(app.getShare()).toMatchObject({ zipPath, clearPrompt: { kind: 'confirm' } });
  });

  test('serves again when Wi-Fi returns', async () => {
    const app = await startServing();
    await app.setWifiAddress(null);

    await app.setWifiAddress(PHONE_IP);

    expect(app.getResources()).toMatchObject({ isListening: true, isScreenAwake: true });
  });

  test('serves the same zip on a retry after a crash', async () => {
    const app = await startServing();
    const { zipPath } = app.getShare();
    await app.crashServer();

    await app.retrySharing();

    expect(app.getShare()).toMatchObject({ state: 'serving', zipPath });
  });
});

describe('the Wi-Fi address', () => {
  test.each([true, false])(
    'moves the server when it changes, signalled: %s',
    async (isSignalled) => {
      const app = await startServing();

      await app.setWifiAddress('10.0.0.7', { isSignalled });
      await advanceTime(isSignalled ? 0 : 2000);

      expect(app.server.getAddress()).toEqual({ ip: '10.0.0.7', port: 8080 });
      expect(app.getShare().ip).toBe('10.0.0.7');
    },
  );

  test('does not restart the server when it is unchanged', async () => {
    const app = await startServing();
    const stop = jest.spyOn(app.server, 'stop');

    await app.setWifiAddress(PHONE_IP);
    await advanceTime(10_000);

    expect(stop).not.toHaveBeenCalled();
  });
});

describe('leaving the screen', () => {
  test.each<[string, (app: ShareTestApp) => unknown]>([
    ['serving', () => {}],
    ['checkingNetwork', (app) => app.getShare().startSharing()],
    ['empty', (app) => app.startSharing([])],
    ['paused', (app) => app.setForeground(false)],
    ['noWifi', (app) => app.setWifiAddress(null)],
    ['serverCrashed', (app) => app.crashServer()],
  ])('releases everything in phase %s', async (phaseKind, enterPhase) => {
    const app = await startServing();
    const pendingEntry = enterPhase(app);
    if (pendingEntry) await pendingEntry;
    expect(app.getShare().phase.kind).toBe(phaseKind);

    await app.getShare().stopSharing();

    expect(app.getShare()).toMatchObject({ state: 'stopped', zipPath: null });
    expect(app.getResources()).toEqual(RELEASED_RESOURCES);
  });

  test('cancels the zip in phase preparing', async () => {
    const app = await createShareTestApp();
    const start = jest.spyOn(app.server, 'start');
    const resumeBuild = app.suspendNextBuild();
    await app.startSharing();

    await Promise.all([app.getShare().stopSharing(), resumeBuild()]);

    expect(start).not.toHaveBeenCalled();
    expect(app.getResources()).toEqual(RELEASED_RESOURCES);
  });

  test('ignores later changes of the network, the app state and the batch', async () => {
    const app = await startServing();
    await app.getShare().stopSharing();

    await app.setForeground(false);
    await app.setForeground(true);
    await app.setWifiAddress('10.0.0.7');
    await app.scanDocument('Receipt');

    expect(app.getResources()).toEqual(RELEASED_RESOURCES);
  });
});

describe('a new session', () => {
  test('runs one server with one zip after rapid starts and stops', async () => {
    const app = await startServing();

    for (let index = 0; index < 5; index++) {
      void app.getShare().stopSharing();
      app.getShare().startSharing();
    }
    await advanceTime();

    expect(app.getShare()).toMatchObject({ state: 'serving', port: 8080 });
    expect(app.getResources()).toMatchObject({ isListening: true, zipCount: 1 });
  });

  test('shows nothing of the previous session', async () => {
    const app = await startServing();
    await app.requestZip();
    await app.server.startDownload('/all.zip');

    await app.startSharing();

    expect(app.getShare()).toMatchObject({ activity: [], downloads: [], clearPrompt: null });
  });
});

test('deletes at launch the zip that a terminated process left', async () => {
  const { adapters } = await restartTestApp(await startServing());

  expect(await adapters.fileSystem.listDirectory('share')).toEqual([]);
});
