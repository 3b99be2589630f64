import { isSent } from '../../src/model/document';
import {
  advanceTime,
  createShareTestApp,
  listZipNames,
  OTHER_CLIENT,
  RELEASED_RESOURCES,
  startServing,
} from './shareTestApp';

describe('Clear', () => {
  test('deletes the documents and their files', async () => {
    const app = await startServing();
    await app.requestZip();

    await app.clearTransferred();

    expect(app.getDocuments()).toEqual([]);
    expect([...app.disk.files.keys()].filter((path) => /\.(pdf|jpg)$/.test(path))).toEqual([]);
  });

  test('ends the session when nothing is left', async () => {
    const app = await startServing();
    await app.requestZip();

    await app.clearTransferred();

    expect(app.getShare()).toMatchObject({ state: 'stopped', phase: { reason: 'cleared' } });
    expect(app.getResources()).toEqual(RELEASED_RESOURCES);
  });

  test('does nothing without a prompt', async () => {
    const app = await startServing();

    await app.clearTransferred();

    expect(app.getDocuments()).toHaveLength(2);
  });

  test('keeps, and goes on serving, what was scanned or changed during the download', async () => {
    const app = await startServing();
    const download = await app.server.startDownload('/all.zip');
    await app.scanDocument('Receipt');
    await app.renameDocument(app.getDocuments()[0].id, 'Lease');
    download.finish();

    await app.clearTransferred();
    await advanceTime(5000);

    expect(app.getTitles()).toEqual(['Lease', 'Scan 3']);
    expect(listZipNames((await app.requestZip()).body)).toEqual(['Lease.pdf', 'Scan 3.pdf']);
  });

  test('deletes only the shared selection', async () => {
    const app = await createShareTestApp();
    await app.startSharing([app.getDocuments()[0].id]);
    await app.requestZip();

    await app.clearTransferred();

    expect(app.getTitles()).toEqual(['Scan 2']);
  });

  test('ends the session only after the download of another client', async () => {
    const app = await startServing();
    const otherDownload = await app.server.startDownload('/all.zip', OTHER_CLIENT);
    await app.requestZip();

    await app.clearTransferred();
    const { body } = otherDownload.finish();

    expect(listZipNames(body)).toHaveLength(2);
    expect(app.getShare()).toMatchObject({ state: 'stopped', clearPrompt: null });
  });

  test('is still offered after Wi-Fi is lost', async () => {
    const app = await startServing();
    await app.requestZip();
    await app.setWifiAddress(null);

    await app.clearTransferred();

    expect(app.getDocuments()).toEqual([]);
  });

  test('is offered although the transfer could not be recorded', async () => {
    const app = await startServing();
    app.batchStore.setState({ recordTransfer: () => Promise.reject(new Error('ENOSPC')) });

    await app.requestZip();

    expect(app.getShare().clearPrompt).toMatchObject({ kind: 'confirm', documentCount: 2 });
  });
});

describe('a failed Clear', () => {
  async function failClear() {
    const app = await startServing();
    await app.requestZip();
    jest
      .spyOn(app.batchStore.getState(), 'deleteRevisions')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await app.clearTransferred();
    return app;
  }

  test('is reported while serving continues', async () => {
    const app = await failClear();

    expect(app.getShare()).toMatchObject({ state: 'serving', clearPrompt: { kind: 'failed' } });
  });

  test('can be repeated', async () => {
    const app = await failClear();

    await app.clearTransferred();

    expect(app.getDocuments()).toEqual([]);
  });
});

describe('Keep', () => {
  test('closes the prompt and goes on serving', async () => {
    const app = await startServing();
    await app.requestZip();

    app.getShare().keepTransferred();

    expect(app.getShare()).toMatchObject({ state: 'serving', clearPrompt: null, fileCount: 2 });
  });

  test('leaves the transfer recorded', async () => {
    const app = await startServing();
    await app.requestZip();

    app.getShare().keepTransferred();

    expect(app.batchStore.getState().batch.lastTransferCompletedAt).toBe(new Date().toISOString());
    expect(app.getDocuments().map(isSent)).toEqual([true, true]);
  });

  test('is the outcome of a prompt that gets no answer before Stop', async () => {
    const app = await startServing();
    await app.requestZip();
    await advanceTime(60_000);

    await app.getShare().stopSharing();

    expect(app.getDocuments()).toHaveLength(2);
    expect(app.getShare().clearPrompt).toBeNull();
  });
});
