import { advanceTime, createShareTestApp, listZipNames, startServing } from './shareTestApp';
import type { ShareTestApp } from './shareTestApp';

const listServedNames = async (app: ShareTestApp) => listZipNames((await app.requestZip()).body);

describe('the served zip', () => {
  test('is named after the day', async () => {
    const { headers } = await (await startServing()).requestZip();

    expect(headers['content-disposition']).toContain('"documents-2027-01-08.zip"');
  });

  test('numbers equal titles', async () => {
    const app = await createShareTestApp();
    for (const { id } of app.getDocuments()) await app.renameDocument(id, 'Receipt');

    await app.startSharing();

    expect(await listServedNames(app)).toEqual(['Receipt.pdf', 'Receipt (2).pdf']);
  });

  test('holds only the selection, also after a further scan', async () => {
    const app = await createShareTestApp();
    await app.startSharing([app.getDocuments()[1].id]);

    await app.scanDocument('Receipt');

    expect(await listServedNames(app)).toEqual(['Scan 2.pdf']);
  });

  test('is built again when a new revision replaces a PDF during the first build', async () => {
    const app = await createShareTestApp();
    const resumeBuild = app.suspendNextBuild();
    await app.startSharing();

    await app.renameDocument(app.getDocuments()[0].id, 'Lease');
    await resumeBuild();

    expect(await listServedNames(app)).toEqual(['Lease.pdf', 'Scan 2.pdf']);
  });

  test('is not rebuilt when its documents are marked as sent', async () => {
    const app = await startServing();
    const { zipPath } = app.getShare();

    await app.requestZip();

    expect(app.getShare().zipPath).toBe(zipPath);
  });
});

describe('when the batch changes while serving', () => {
  test('replaces the zip', async () => {
    const app = await startServing();

    await app.scanDocument('Receipt');

    expect(await listServedNames(app)).toEqual(['Scan 1.pdf', 'Scan 2.pdf', 'Scan 3.pdf']);
    expect(app.getResources().zipCount).toBe(1);
  });

  test('keeps the phase and the port', async () => {
    const app = await startServing();
    const { phase } = app.getShare();

    await app.scanDocument('Receipt');

    expect(app.getShare().phase).toBe(phase);
    expect(app.server.getAddress()?.port).toBe(8080);
  });

  test('answers 404 for a deleted document', async () => {
    const app = await startServing();
    const { id } = app.getDocuments()[0];

    await app.batchStore.getState().deleteDocuments([id]);
    await advanceTime();

    expect((await app.server.sendRequest(`/doc/${id}.pdf`)).status).toBe(404);
  });

  test('lets a download in flight finish with its bytes, and switches afterwards', async () => {
    const app = await startServing();
    const download = await app.server.startDownload('/all.zip');

    await app.scanDocument('Receipt');
    const { body } = download.finish();
    await advanceTime();

    expect(listZipNames(body)).toHaveLength(2);
    expect(await listServedNames(app)).toHaveLength(3);
  });

  test('does not cut off a download that starts during the rebuild', async () => {
    const app = await startServing();
    const resumeBuild = app.suspendNextBuild();
    await app.scanDocument('Receipt');

    const download = await app.server.startDownload('/all.zip');
    await resumeBuild();

    expect(listZipNames(download.finish().body)).toHaveLength(2);
  });

  test('combines the changes of 5 seconds into one restart', async () => {
    const app = await startServing();
    await app.scanDocument('First');
    const start = jest.spyOn(app.server, 'start');

    await app.scanDocument('Second');
    await app.scanDocument('Third');
    await advanceTime(5000);

    expect(start).toHaveBeenCalledTimes(1);
    expect(await listServedNames(app)).toHaveLength(5);
  });

  test('deletes the old zip first if two do not fit', async () => {
    const app = await startServing();
    jest
      .spyOn(app.adapters.fileSystem, 'getFreeBytes')
      .mockImplementation(async () => (app.getResources().zipCount === 0 ? 1e9 : 0));

    await app.renameDocument(app.getDocuments()[0].id, 'Lease');

    expect(await listServedNames(app)).toEqual(['Lease.pdf', 'Scan 2.pdf']);
  });

  test('falls back to another port if its port is taken during the restart', async () => {
    const app = await startServing();
    app.server.busyPorts.add(8080);

    await app.scanDocument('Receipt');

    expect(app.getShare()).toMatchObject({ state: 'serving', port: 8081 });
  });
});

test('backgrounding stops the server even while a rebuild is suspended', async () => {
  const app = await startServing();
  app.suspendNextBuild();
  await app.scanDocument('Receipt from the bakery');

  await app.setForeground(false);

  expect(app.getResources().isListening).toBe(false);
});
