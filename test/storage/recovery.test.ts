import { expectConsistentStorage, listContentFiles } from '../support/storageAssertions';
import { cloneStorage, restartTestApp, startTestApp, type TestApp } from '../support/testApp';

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
  await app.scanDocument('Invoice for paper');
  await app.scanDocument('Lease first page', 'Lease second page');
  await app.settingsStore.getState().updateSettings({ port: 9000 });
});

async function corruptBothCopies(key: string, value = '{"formatVersion":1,"docum') {
  app.adapters.keyValueStorage.values.set(key, value);
  await app.adapters.fileSystem.writeFile(`records/${key}.json`, value);
}

function expectUnchangedStorage({ adapters }: TestApp) {
  expect(adapters.keyValueStorage.values).toEqual(app.adapters.keyValueStorage.values);
  expect(adapters.fileSystem.disk.files).toEqual(app.adapters.fileSystem.disk.files);
}

test('a restart restores the batch, the documents and the settings', async () => {
  const reopenedApp = await restartTestApp(app);

  expect(reopenedApp.batchStore.getState().batch).toEqual(app.batchStore.getState().batch);
  expect(reopenedApp.getDocuments()).toEqual(app.getDocuments());
  expect(reopenedApp.settingsStore.getState().settings.port).toBe(9000);
});

test('every file resolves after the root directory moves', async () => {
  const adapters = cloneStorage(app.adapters);
  adapters.fileSystem.disk.rootPath = '/another-container/scans';

  const reopenedApp = await startTestApp(adapters);

  expect([...adapters.keyValueStorage.values.values()].join()).not.toContain(
    app.adapters.fileSystem.disk.rootPath,
  );
  await expectConsistentStorage(reopenedApp);
});

describe('when reading storage fails', () => {
  async function startWithFailingRead() {
    const adapters = cloneStorage(app.adapters);
    jest
      .spyOn(adapters.keyValueStorage, 'readValues')
      .mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    return startTestApp(adapters);
  }

  test('the app reports it and writes nothing', async () => {
    const reopenedApp = await startWithFailingRead();

    expect(reopenedApp.startupStore.getState().status).toBe('storageUnreadable');
    expectUnchangedStorage(reopenedApp);
  });

  test('a change is refused, so that it cannot overwrite stored values with defaults', async () => {
    const reopenedApp = await startWithFailingRead();

    await expect(
      reopenedApp.settingsStore.getState().updateSettings({ appearance: 'dark' }),
    ).rejects.toThrow('requires a successful loadRecords');
  });

  test('another attempt opens the documents', async () => {
    const reopenedApp = await startWithFailingRead();

    await reopenedApp.startupStore.getState().start();

    expect(reopenedApp.getDocuments()).toEqual(app.getDocuments());
  });
});

describe('when AsyncStorage resets itself', () => {
  test('everything is recovered from the files', async () => {
    const adapters = cloneStorage(app.adapters);
    adapters.keyValueStorage.values.clear();

    const reopenedApp = await startTestApp(adapters);

    expect(reopenedApp.getDocuments()).toEqual(app.getDocuments());
    expectUnchangedStorage(reopenedApp);
  });

  test('a deleted document does not return', async () => {
    const [invoice, lease] = app.getDocuments();
    await app.batchStore.getState().deleteDocuments([invoice.id]);
    app.adapters.keyValueStorage.values.clear();

    expect((await restartTestApp(app)).getDocuments()).toEqual([lease]);
  });
});

describe('with a corrupt record', () => {
  test.each(['', 'not JSON', '{"formatVersion":1}', '{"formatVersion":1,"document":{"id":7}}'])(
    'the file copy replaces the value %j',
    async (corruptValue) => {
      const adapters = cloneStorage(app.adapters);
      adapters.keyValueStorage.values.set(`document.${app.getDocuments()[0].id}`, corruptValue);

      expect((await startTestApp(adapters)).getDocuments()).toEqual(app.getDocuments());
    },
  );

  test('a missing file copy is written again', async () => {
    const adapters = cloneStorage(app.adapters);
    await adapters.fileSystem.deletePath('records');

    expectUnchangedStorage(await startTestApp(adapters));
  });

  test('a document with no valid copy does not hide the others', async () => {
    const [invoice, lease] = app.getDocuments();
    await corruptBothCopies(`document.${invoice.id}`);

    const reopenedApp = await restartTestApp(app);

    expect(reopenedApp.batchStore.getState()).toMatchObject({
      documents: [lease],
      batch: { documentIds: [lease.id] },
    });
  });

  test('the files of a document with no valid copy are kept', async () => {
    await corruptBothCopies(`document.${app.getDocuments()[0].id}`);

    expect(listContentFiles(await restartTestApp(app))).toEqual(listContentFiles(app));
  });

  test.each(['settings', 'batch'])('defaults are not written over the %s record', async (key) => {
    await corruptBothCopies(key);

    expectUnchangedStorage(await restartTestApp(app));
  });

  test('the order and the next scan number are derived from the documents', async () => {
    await corruptBothCopies('batch');

    expect((await restartTestApp(app)).batchStore.getState().batch).toMatchObject({
      documentIds: app.getDocuments().map(({ id }) => id),
      nextScanNumber: 3,
    });
  });
});

test('a change that AsyncStorage has no room for is visible after a restart', async () => {
  const rejectWrite = () => Promise.reject(new Error('SQLITE_FULL'));
  app.adapters.keyValueStorage.writeValue = rejectWrite;
  await app.batchStore.getState().renameDocument(app.getDocuments()[0].id, 'Paper');
  const adapters = cloneStorage(app.adapters);
  adapters.keyValueStorage.writeValue = rejectWrite;

  expect((await startTestApp(adapters)).getDocuments()[0].title).toBe('Paper');
});

test('the next launch deletes the zip that a crash left', async () => {
  await app.adapters.fileSystem.writeFile('share/snapshot/documents-2027-01-08.zip', 'zip');

  await expectConsistentStorage(await restartTestApp(app));
});

test('no copy of a document remains after it is deleted', async () => {
  await app.batchStore.getState().deleteDocuments([app.getDocuments()[0].id]);

  const { files, temporaryFiles } = app.adapters.fileSystem.disk;
  const storedText = [
    ...files.values(),
    ...temporaryFiles.values(),
    ...app.adapters.keyValueStorage.values.values(),
  ]
    .map((content) => Buffer.from(content).toString())
    .join();
  expect(storedText).toContain('Lease first page');
  expect(storedText).not.toContain('Invoice for paper');
});
