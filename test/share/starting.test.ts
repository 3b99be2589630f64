import { sumPdfBytes } from '../../src/model/document';
import { advanceTime, createShareTestApp, PHONE_IP, startServing } from './shareTestApp';

const listPorts = (firstPort: number, count: number) =>
  Array.from({ length: count }, (_, index) => firstPort + index);

describe('starting', () => {
  test('checks the network, prepares the zip and then serves', async () => {
    const app = await createShareTestApp();
    const phaseKinds = new Set<string>();
    app.shareStore.subscribe(({ phase }) => phaseKinds.add(phase.kind));

    await app.startSharing();

    expect([...phaseKinds]).toEqual(['idle', 'checkingNetwork', 'preparing', 'serving']);
  });

  test('binds to the Wi-Fi address and the configured port', async () => {
    const app = await startServing({ settings: { port: 9000 } });

    expect(app.server.getAddress()).toEqual({ ip: PHONE_IP, port: 9000 });
    expect(app.getShare()).toMatchObject({ state: 'serving', ip: PHONE_IP, port: 9000 });
  });

  test('reports the file count, the total size and the zip', async () => {
    const app = await startServing();

    const { fileCount, totalBytes, zipPath, zipBytes } = app.getShare();
    expect([fileCount, totalBytes]).toEqual([2, sumPdfBytes(app.getDocuments())]);
    expect(app.disk.files.get(zipPath!)).toHaveLength(zipBytes);
  });

  test('reports zip progress up to 1', async () => {
    const app = await createShareTestApp();
    const fractions = new Set<number>();
    app.shareStore.subscribe(({ zipProgress }) => fractions.add(zipProgress));

    await app.startSharing();

    expect([...fractions]).toEqual([0, expect.closeTo(0.5, 1), expect.closeTo(1, 1), 1]);
  });

  test('keeps the screen awake while serving', async () => {
    expect((await startServing()).getResources().isScreenAwake).toBe(true);
  });
});

describe('an empty batch', () => {
  test('starts no server', async () => {
    const app = await startServing({ documentCount: 0 });

    expect(app.getShare().phase).toEqual({ kind: 'empty' });
    expect(app.server.getAddress()).toBeNull();
  });

  test('is served once a queued scan finishes', async () => {
    const app = await startServing({ documentCount: 0 });

    await app.scanDocument('Receipt');

    expect(app.getShare()).toMatchObject({ state: 'serving', fileCount: 1 });
  });
});

describe('without Wi-Fi', () => {
  async function startWithoutWifi() {
    const app = await createShareTestApp();
    await app.setWifiAddress(null);
    await app.startSharing();
    return app;
  }

  test('starts no server and builds no zip', async () => {
    const app = await startWithoutWifi();

    expect(app.getShare()).toMatchObject({ state: 'noWifi', ip: null, fileCount: 2 });
    expect(app.getResources()).toMatchObject({ isListening: false, zipCount: 0 });
  });

  test('serves after a retry that finds an address', async () => {
    const app = await startWithoutWifi();
    await app.setWifiAddress(PHONE_IP, { isSignalled: false });

    await app.retrySharing();

    expect(app.getShare().state).toBe('serving');
  });

  test('finds Wi-Fi that is not the default network, as under a VPN or without internet', async () => {
    const app = await startWithoutWifi();
    await app.setWifiAddress(PHONE_IP, { isSignalled: false });

    await advanceTime(2000);

    expect(app.getShare().state).toBe('serving');
  });
});

describe('port fallback', () => {
  async function startWithBusyPorts(port: number, busyCount: number) {
    const app = await createShareTestApp({ settings: { port } });
    listPorts(port, busyCount).forEach((busyPort) => app.server.busyPorts.add(busyPort));
    await app.startSharing();
    return app;
  }

  test.each([
    [8080, 1, 8081],
    [8080, 10, 8090],
    [65533, 2, 65535],
  ])('from %i with %i busy serves on %i', async (port, busyCount, expectedPort) => {
    const app = await startWithBusyPorts(port, busyCount);

    expect(app.getShare()).toMatchObject({ state: 'serving', port: expectedPort });
  });

  test.each([
    [8080, 11],
    [65533, 3],
  ])('from %i with %i busy fails', async (port, busyCount) => {
    const app = await startWithBusyPorts(port, busyCount);

    expect(app.getShare()).toMatchObject({ state: 'error', phase: { kind: 'noPort' } });
    expect(app.getResources()).toMatchObject({ isListening: false, isScreenAwake: false });
  });

  test('serves after a retry that finds a free port', async () => {
    const app = await startWithBusyPorts(8080, 11);
    app.server.busyPorts.delete(8085);

    await app.retrySharing();

    expect(app.getShare()).toMatchObject({ state: 'serving', port: 8085 });
  });
});

describe('a zip that cannot be built', () => {
  test('is refused before any write when space is short', async () => {
    const app = await createShareTestApp();
    app.disk.freeBytes = 1000;
    const openWriter = jest.spyOn(app.adapters.fileSystem, 'openWriter');

    await app.startSharing();

    expect(app.getShare()).toMatchObject({ state: 'error', phase: { kind: 'noSpace' } });
    expect(openWriter).not.toHaveBeenCalled();
  });

  test('is served after freeing exactly the missing bytes', async () => {
    const app = await createShareTestApp();
    app.disk.freeBytes = 1000;
    await app.startSharing();
    app.disk.freeBytes += (app.getShare().phase as { missingBytes: number }).missingBytes;

    await app.retrySharing();

    expect(app.getShare().state).toBe('serving');
  });

  test('is attempted when free space is unknown', async () => {
    const app = await createShareTestApp();
    app.disk.freeBytes = null;

    await app.startSharing();

    expect(app.getShare().state).toBe('serving');
  });

  test('is refused at 4 GiB', async () => {
    const app = await createShareTestApp();
    const documents = app.getDocuments().map((record) => ({ ...record, pdfBytes: 2 ** 31 - 1000 }));
    app.batchStore.setState({ documents });

    await app.startSharing();

    expect(app.getShare().phase).toEqual({ kind: 'tooLarge' });
  });

  test.each([
    ['missing', (files, path) => files.delete(path)],
    ['truncated', (files, path) => files.set(path, new Uint8Array())],
  ])('rebuilds a %s PDF from its pages', async (_, damageFile) => {
    const app = await createShareTestApp();
    damageFile(app.disk.files, app.getDocuments()[1].pdfPath);

    await app.startSharing();

    expect(app.getShare().phase.kind).toBe('serving');
  });

  test('leaves no partial file when the PDFs cannot be read', async () => {
    const app = await createShareTestApp();
    jest.spyOn(app.adapters.fileSystem, 'openReader').mockRejectedValue(new Error('EIO'));

    await app.startSharing();

    expect(app.getShare().phase).toEqual({ kind: 'zipFailed' });
    expect(app.getResources().zipCount).toBe(0);
  });

  test('reports missing space when the disk fills during the build', async () => {
    const app = await createShareTestApp();
    jest.spyOn(app.adapters.fileSystem, 'openWriter').mockImplementation(() => {
      app.disk.freeBytes = 0;
      return Promise.reject(new Error('ENOSPC'));
    });

    await app.startSharing();

    expect(app.getShare().phase.kind).toBe('noSpace');
  });
});
