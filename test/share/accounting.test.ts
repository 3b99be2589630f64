import { DEFAULT_CLIENT_IP } from '../fakes/fakeTransferServer';
import { advanceTime, OTHER_CLIENT, startServing, type ShareTestApp } from './shareTestApp';

type Scenario = [string, (app: ShareTestApp) => Promise<unknown>];

function startRange(app: ShareTestApp, range: string) {
  return app.server.startDownload('/all.zip', { headers: { range: `bytes=${range}` } });
}

async function abortZipAt(app: ShareTestApp, byteCount: number) {
  const download = await app.server.startDownload('/all.zip');
  download.advance(byteCount);
  return download.abort();
}

async function requestRanges(app: ShareTestApp, ...ranges: string[]) {
  for (const range of ranges) await app.requestZipRange(range);
}

test.each<Scenario>([
  ['a whole GET', (app) => app.requestZip()],
  ['an open range from 0', (app) => requestRanges(app, '0-')],
  ['ranges in any order', (app) => requestRanges(app, '200-', '0-99', '100-199')],
  ['a probe and the remainder', (app) => requestRanges(app, '0-0', '1-')],
  ['a resumed download', (app) => abortZipAt(app, 200).then(() => requestRanges(app, '150-'))],
  [
    'a download resumed for its last byte',
    (app) => abortZipAt(app, app.getShare().zipBytes - 1).then(() => requestRanges(app, '-1')),
  ],
  [
    'parallel ranges, with the first closed where the second starts',
    async (app) => {
      const [head, tail] = [await startRange(app, '0-'), await startRange(app, '500-')];
      head.advance(500);
      tail.finish();
      head.abort();
    },
  ],
  [
    'a stale If-Range, which gets the whole new zip',
    async (app) => {
      const { headers } = await abortZipAt(app, 200);
      await app.scanDocument('Receipt');
      await app.requestZipRange('200-', { headers: { 'if-range': headers.etag! } });
    },
  ],
])('prompts after %s', async (_name, runScenario) => {
  const app = await startServing();

  await runScenario(app);

  const { zipBytes, downloads, clearPrompt } = app.getShare();
  expect(downloads).toMatchObject([{ file: 'zip', status: 'complete', bytesSent: zipBytes }]);
  expect(clearPrompt).toMatchObject({ kind: 'confirm', clientIp: DEFAULT_CLIENT_IP });
});

test.each<Scenario>([
  ['opening the page', (app) => app.server.sendRequest('/')],
  ['HEAD', (app) => app.requestZip({ method: 'HEAD' })],
  ['a one-byte probe', (app) => requestRanges(app, '0-0')],
  ['an abort before the last byte', (app) => abortZipAt(app, app.getShare().zipBytes - 1)],
  ['ranges with a one-byte gap', (app) => requestRanges(app, '0-99', '101-')],
  ['one range repeated', (app) => requestRanges(app, '100-', '100-')],
  [
    'downloading every PDF singly',
    (app) =>
      Promise.all(app.getDocuments().map(({ id }) => app.server.sendRequest(`/doc/${id}.pdf`))),
  ],
  [
    'two clients with a part each',
    (app) => requestRanges(app, '0-99').then(() => app.requestZipRange('100-', OTHER_CLIENT)),
  ],
  [
    'a part, and a restart from 0 that is aborted',
    (app) => requestRanges(app, '100-').then(() => abortZipAt(app, 200)),
  ],
  [
    'parts of two snapshots',
    async (app) => {
      await requestRanges(app, '0-99');
      await app.renameDocument(app.getDocuments()[0].id, 'Scan A');
      await requestRanges(app, '100-');
    },
  ],
  [
    'a whole GET of a zip that was truncated on disk',
    (app) => {
      app.disk.files.set(app.getShare().zipPath!, new Uint8Array(100));
      return app.requestZip();
    },
  ],
])('neither prompts nor auto-clears after %s', async (_name, runScenario) => {
  const app = await startServing({ settings: { autoClearAfterTransfer: true } });

  await runScenario(app);

  expect(app.getShare().clearPrompt).toBeNull();
  await advanceTime(60_000);
  expect(app.getDocuments()).toHaveLength(2);
  expect(app.batchStore.getState().batch.lastTransferCompletedAt).toBeNull();
});

describe('two consecutive GETs', () => {
  test('give identical bytes', async () => {
    const app = await startServing();

    const [first, second] = [await app.requestZip(), await app.requestZip()];

    expect(Buffer.compare(first.body, second.body)).toBe(0);
  });

  test('open one prompt', async () => {
    const app = await startServing();
    let promptCount = 0;
    app.shareStore.subscribe((state, previousState) => {
      if (state.clearPrompt && !previousState.clearPrompt) promptCount++;
    });

    await app.requestZip();
    await app.requestZip();

    expect(promptCount).toBe(1);
  });
});

test.each([
  ['0-0', false],
  ['-1', false],
  ['0-99', false],
  ['100-', true],
  ['0-', true],
])('after a complete download and Keep, range %s prompts: %s', async (range, isPromptExpected) => {
  const app = await startServing();
  await app.requestZip();
  app.getShare().keepTransferred();

  await app.requestZipRange(range);

  expect(app.getShare().clearPrompt !== null).toBe(isPromptExpected);
});
