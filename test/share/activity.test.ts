import { DEFAULT_CLIENT_IP } from '../fakes/fakeTransferServer';
import { advanceTime, OTHER_CLIENT, startServing } from './shareTestApp';

describe('the activity log', () => {
  test('has one row for each client that opened the page, newest first', async () => {
    const app = await startServing();

    await app.server.sendRequest('/');
    await app.server.sendRequest('/');
    await app.server.sendRequest('/', OTHER_CLIENT);

    expect(app.getShare().activity).toMatchObject([
      { kind: 'pageOpened', ...OTHER_CLIENT },
      { kind: 'pageOpened', clientIp: DEFAULT_CLIENT_IP },
    ]);
  });

  test('updates the row of a download in place', async () => {
    const app = await startServing();
    const download = await app.server.startDownload('/all.zip');
    const [{ id }] = app.getShare().activity;

    download.advance(450);

    expect(app.getShare().activity).toEqual([
      {
        kind: 'download',
        id,
        fileName: 'documents-2027-01-08.zip',
        download: {
          clientIp: DEFAULT_CLIENT_IP,
          file: 'zip',
          bytesSent: 450,
          totalBytes: app.getShare().zipBytes,
          status: 'started',
          at: new Date().toISOString(),
        },
      },
    ]);
  });

  test.each([
    ['two clients', OTHER_CLIENT],
    ['two simultaneous downloads from one address', { clientIp: DEFAULT_CLIENT_IP }],
  ])('logs the outcomes of %s separately', async (_name, secondClient) => {
    const app = await startServing();
    const first = await app.server.startDownload('/all.zip');
    const second = await app.server.startDownload('/all.zip', secondClient);

    second.finish();
    first.abort();

    expect(app.getShare().downloads).toMatchObject([
      { clientIp: DEFAULT_CLIENT_IP, status: 'aborted' },
      { ...secondClient, status: 'complete' },
    ]);
  });

  test('reuses the row when a client downloads again', async () => {
    const app = await startServing();
    await app.requestZip();

    await app.server.startDownload('/all.zip');

    expect(app.getShare().downloads).toMatchObject([{ status: 'started', bytesSent: 0 }]);
  });

  test('does not log an abort between the ranges of one download', async () => {
    const app = await startServing();

    await app.requestZipRange('0-99');

    expect(app.getShare().downloads).toMatchObject([{ status: 'started', bytesSent: 100 }]);
  });

  test('has no row for a probe', async () => {
    const app = await startServing();

    await app.requestZipRange('0-0');
    await app.getShare().stopSharing();

    expect(app.getShare().activity).toEqual([]);
  });

  test('names a single PDF', async () => {
    const app = await startServing();
    const { id } = app.getDocuments()[1];

    await app.server.sendRequest(`/doc/${id}.pdf`);

    expect(app.getShare().activity).toMatchObject([
      { fileName: 'Scan 2.pdf', download: { file: id, status: 'complete' } },
    ]);
  });

  test('keeps the newest 50 rows', async () => {
    const app = await startServing();

    for (let index = 1; index <= 60; index++) await app.requestZip({ clientIp: `10.0.0.${index}` });

    expect(app.getShare().activity).toHaveLength(50);
    expect(app.getShare().downloads[0].clientIp).toBe('10.0.0.11');
  });

  test('is the only state that download progress changes', async () => {
    const app = await startServing();
    const download = await app.server.startDownload('/all.zip');
    const previousFields = new Map(Object.entries(app.getShare()));

    download.advance(100);

    const changedFields = Object.entries(app.getShare())
      .filter(([name, value]) => previousFields.get(name) !== value)
      .map(([name]) => name);
    expect(changedFields).toEqual(['downloads', 'activity']);
  });
});

describe('connection help', () => {
  test.each([
    [29_999, false],
    [30_000, true],
  ])('after %i ms without a request is visible: %s', async (durationMs, isVisible) => {
    const app = await startServing();

    await advanceTime(durationMs);

    expect(app.getShare().isConnectionHelpVisible).toBe(isVisible);
  });

  test.each(['/', '/all.zip'])('disappears at a request for %s', async (target) => {
    const app = await startServing();
    await advanceTime(30_000);

    await app.server.sendRequest(target);

    expect(app.getShare().isConnectionHelpVisible).toBe(false);
  });

  test('does not appear after a pause once a client has connected', async () => {
    const app = await startServing();
    await app.server.sendRequest('/');
    await app.setForeground(false);
    await app.setForeground(true);

    await advanceTime(60_000);

    expect(app.getShare().isConnectionHelpVisible).toBe(false);
  });

  test('appears for a new address that no client has reached', async () => {
    const app = await startServing();
    await app.server.sendRequest('/');
    await app.setWifiAddress('10.0.0.7');

    await advanceTime(30_000);

    expect(app.getShare().isConnectionHelpVisible).toBe(true);
  });
});
