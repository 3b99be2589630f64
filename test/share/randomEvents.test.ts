import * as fc from 'fast-check';
import { unzipSync } from 'fflate';

import type { FakeDownload } from '../fakes/fakeTransferServer';
import { advanceTime, PHONE_IP, RELEASED_RESOURCES, startServing } from './shareTestApp';
import type { ShareTestApp } from './shareTestApp';

const toKey = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');

/** A browser that resumes with If-Range. It judges from the bytes it holds, not from any event. */
function createClient({ server }: ShareTestApp, clientIp: string, receivedPdfs: Set<string>) {
  let download: FakeDownload | undefined;
  let partialZip = Buffer.alloc(0);
  let etag = '';
  let zipBytes = 0;

  return {
    async startDownload() {
      if (download) return;
      const headers = partialZip.length
        ? { range: `bytes=${partialZip.length}-`, 'if-range': etag }
        : undefined;
      download = await server
        .startDownload('/all.zip', { clientIp, headers })
        .catch(() => undefined);
      download?.advance(Math.floor(Number(download.headers['content-length']) / 2));
    },
    endDownload(method: 'finish' | 'abort') {
      if (!download) return;
      const { status, headers, body } = download[method]();
      download = undefined;
      if (status === 200) zipBytes = Number(headers['content-length']);
      etag = headers.etag!;
      partialZip = Buffer.concat(status === 206 ? [partialZip, body] : [body]);
      if (partialZip.length < zipBytes) return;
      Object.values(unzipSync(partialZip)).forEach((pdf) => receivedPdfs.add(toKey(pdf)));
      partialZip = Buffer.alloc(0);
    },
  };
}

type Client = ReturnType<typeof createClient>;

const ACTIONS = {
  start: (app) => app.getShare().startSharing(),
  startSelection: (app) => app.getShare().startSharing([app.getDocuments()[0]?.id]),
  stop: (app) => void app.getShare().stopSharing(),
  retry: (app) => app.getShare().retrySharing(),
  clear: (app) => void app.getShare().clearTransferred(),
  keep: (app) => app.getShare().keepTransferred(),
  enterBackground: (app) => app.adapters.appLifecycle.setForeground(false),
  enterForeground: (app) => app.adapters.appLifecycle.setForeground(true),
  loseWifi: (app) => app.adapters.network.setWifiAddress(null),
  joinWifi: (app) => app.adapters.network.setWifiAddress(PHONE_IP),
  changeAddress: (app) => app.adapters.network.setWifiAddress('10.0.0.7', { isSignalled: false }),
  crash: (app) => app.server.crash(),
  occupyPort: (app) => app.server.busyPorts.add(app.getShare().port),
  scan: (app) => app.scanDocument('Receipt'),
  rename: (app) => app.renameDocument(app.getDocuments()[0]?.id, `Lease ${Date.now()}`),
  probe: (app) => app.requestZipRange('0-0').catch(() => {}),
  downloadPdf: (app) =>
    app.server.sendRequest(`/doc/${app.getDocuments()[0]?.id}.pdf`).catch(() => {}),
  startDownload: (_app, client) => client.startDownload(),
  abortDownload: (_app, client) => client.endDownload('abort'),
  finishDownload: (_app, client) => client.startDownload().then(() => client.endDownload('finish')),
} satisfies Record<string, (app: ShareTestApp, client: Client) => unknown>;

type ActionName = keyof typeof ACTIONS;

const stepArbitrary = fc.record({
  // Half of the steps lead towards a deletion, which uniform choices would rarely reach.
  actionName: fc.oneof(
    fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[])),
    fc.constantFrom<ActionName[]>('scan', 'startDownload', 'finishDownload', 'clear'),
  ),
  clientIndex: fc.nat(1),
  delayMs: fc.constantFrom(0, 0, 100, 1000, 2000, 31_000),
});

/** Makes builds, starts and stops take time, so that events arrive during them. */
function addLatency({ server, adapters: { fileSystem } }: ShareTestApp, violations: string[]) {
  const waitFor = (delayMs: number) => new Promise((resolve) => setTimeout(resolve, delayMs));
  const { start, stop } = server;
  const { openWriter } = fileSystem;
  let isBusy = false;

  async function runServerCall(call: () => Promise<void>) {
    if (isBusy) violations.push('start and stop overlapped');
    isBusy = true;
    await waitFor(200);
    await call().finally(() => (isBusy = false));
  }
  server.start = (options) => runServerCall(() => start(options));
  server.stop = () => runServerCall(stop);
  fileSystem.openWriter = async (path) => {
    if (path.endsWith('.zip')) await waitFor(200);
    return openWriter(path);
  };
}

/** Calls `listener` with the last PDF of each document that leaves the batch. */
function watchDeletions(app: ShareTestApp, listener: (pdfKey: string) => void) {
  const readPdfs = () =>
    new Map(app.getDocuments().map(({ id, pdfPath }) => [id, toKey(app.disk.files.get(pdfPath)!)]));
  let previousPdfs = readPdfs();
  app.batchStore.subscribe(() => {
    const pdfs = readPdfs();
    previousPdfs.forEach((pdfKey, id) => pdfs.has(id) || listener(pdfKey));
    previousPdfs = pdfs;
  });
}

test('deletes only downloaded revisions and leaks nothing, in any order of events', async () => {
  let deletionCount = 0;
  const stepLists = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });

  const property = fc.asyncProperty(
    fc.boolean(),
    stepLists,
    async (autoClearAfterTransfer, steps) => {
      const app = await startServing({ settings: { autoClearAfterTransfer } });
      const receivedPdfs = new Set<string>();
      const clients = ['10.0.0.1', '10.0.0.2'].map((ip) => createClient(app, ip, receivedPdfs));
      const violations: string[] = [];
      addLatency(app, violations);
      watchDeletions(app, (pdfKey) => {
        deletionCount++;
        if (!receivedPdfs.has(pdfKey)) violations.push('deleted a revision that no client holds');
      });

      for (const { actionName, clientIndex, delayMs } of steps) {
        await ACTIONS[actionName](app, clients[clientIndex]);
        if (delayMs > 0) await advanceTime(delayMs);
      }
      await advanceTime(60_000);
      const isServing = app.getShare().state === 'serving';
      expect(app.getResources()).toMatchObject({
        isListening: isServing,
        isScreenAwake: isServing,
      });

      await Promise.all([app.getShare().stopSharing(), advanceTime(1000)]);
      expect(app.getResources()).toEqual(RELEASED_RESOURCES);
      expect(violations).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 150 });
  expect(deletionCount).toBeGreaterThan(100);
});
