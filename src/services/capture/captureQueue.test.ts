import { encodeFakePhoto } from '../../../test/fakes/fakePhoto';
import { extractPdfText } from '../../../test/support/pdfTools';
import { listContentFiles } from '../../../test/support/storageAssertions';
import { suspendNextCall } from '../../../test/support/suspendNextCall';
import { cloneStorage, restartTestApp, startTestApp } from '../../../test/support/testApp';

let app;
const getCapture = () => app.captureStore.getState();

beforeEach(async () => {
  app = await startTestApp();
});

describe('a captured photo', () => {
  test('becomes a document with the fields of the specification', async () => {
    await app.capturePhoto('Invoice for paper');
    await app.waitUntilIdle();

    const [document] = app.getDocuments();
    expect(document).toMatchObject({
      title: 'Scan 1',
      createdAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/),
      pdfBytes: (await app.adapters.fileSystem.readBytes(document.pdfPath)).length,
      ocrStatus: 'done',
      fullText: 'Invoice for paper',
      pages: [{ documentId: document.id, text: 'Invoice for paper' }],
    });
  });

  test('takes the next scan number, also after a deletion', async () => {
    const first = await app.scanDocument('Invoice for paper');
    await app.batchStore.getState().deleteDocuments([first.id]);

    expect((await app.scanDocument('Letter from the bank')).title).toBe('Scan 2');
  });

  test('gets a PDF without a text layer when OCR throws', async () => {
    jest
      .spyOn(app.adapters.textRecognizer, 'recognizeText')
      .mockRejectedValue(new Error('OCR failed'));

    const document = await app.scanDocument('Invoice for paper');

    expect(document.ocrStatus).toBe('failed');
    expect(extractPdfText(await app.adapters.fileSystem.readBytes(document.pdfPath)).trim()).toBe(
      '',
    );
  });

  test('is resized according to the scan quality', async () => {
    const standard = await app.scanDocument('Invoice for paper');
    await app.settingsStore.getState().updateSettings({ scanQuality: 'compact' });

    const compact = await app.scanDocument('Invoice for paper');

    expect(compact.pages[0].width).toBeLessThan(standard.pages[0].width);
  });

  test('leaves no temporary file', async () => {
    app.adapters.photoSources.createTemporaryFile('A copy that the picker left');

    await app.scanDocument('Invoice for paper');

    expect(app.adapters.fileSystem.disk.temporaryFiles.size).toBe(0);
  });
});

describe('a page for an existing document', () => {
  let lease;

  beforeEach(async () => {
    lease = await app.scanDocument('Lease first page', 'Lease second page');
  });

  async function appendPage() {
    await app.capturePhoto('Lease third page', { kind: 'appendPage', documentId: lease.id });
    await app.waitUntilIdle();
    return app.getDocuments()[0];
  }

  test('is appended to the rebuilt PDF', async () => {
    const document = await appendPage();

    const pdfBytes = await app.adapters.fileSystem.readBytes(document.pdfPath);
    expect(extractPdfText(pdfBytes)).toMatch(/first[^]*second[^]*third/);
    expect(document.pdfBytes).toBe(pdfBytes.length);
  });

  test('costs one OCR call and leaves the other pages as they are', async () => {
    const recognizeText = jest.spyOn(app.adapters.textRecognizer, 'recognizeText');

    const document = await appendPage();

    expect(recognizeText).toHaveBeenCalledTimes(1);
    expect(document.pages.slice(0, 2)).toEqual(lease.pages);
  });

  test('replaces the retaken page, also with a second retake behind the first', async () => {
    const target = { kind: 'replacePage', documentId: lease.id, pageId: lease.pages[0].id };

    await app.capturePhoto('Lease blurred page', target);
    await app.capturePhoto('Lease sharper page', target);
    await app.waitUntilIdle();

    expect(app.getPageTexts()).toEqual([['Lease sharper page', 'Lease second page']]);
  });
});

describe('several photos', () => {
  async function scanStack(photos, grouping) {
    app.adapters.photoSources.supplyPhotos(...photos);
    await getCapture().capturePhotos('scanner');
    await Promise.all([
      getCapture().chooseGrouping(grouping),
      getCapture().chooseGrouping(grouping),
    ]);
    await app.waitUntilIdle();
  }

  test.each([
    ['onePdf', [['First page', 'Second page']]],
    ['pdfPerPage', [['First page'], ['Second page']]],
  ])('are saved once as %s, even after a double tap', async (grouping, expectedPageTexts) => {
    await scanStack(['First page', 'Second page'], grouping);

    expect(app.getPageTexts()).toEqual(expectedPageTexts);
  });

  test('continue in a second document after 100 pages', async () => {
    await scanStack(Array(103).fill('Page text'), 'onePdf');

    expect(app.getDocuments().map(({ pages }) => pages.length)).toEqual([100, 3]);
  });

  test.each([
    ['an empty file', new Uint8Array()],
    ['a truncated image', encodeFakePhoto({ text: 'Cut off' }).slice(0, 150)],
    ['a text file', Buffer.from('not an image')],
  ])('are not blocked by %s', async (_, bytes) => {
    await scanStack(['First page', bytes, 'Third page'], 'onePdf');

    expect(Object.values(getCapture().failures)).toEqual(['unreadableImage']);
    expect(app.getPageTexts()).toEqual([['First page', 'Third page']]);
  });
});

describe('a failed job', () => {
  async function failCapture(method) {
    jest.spyOn(app.adapters.fileSystem, method).mockRejectedValueOnce(new Error('ENOSPC'));
    await app.scanDocument('Invoice for paper');
    expect(Object.values(getCapture().failures)).toEqual(['saveFailed']);
  }

  test.each(['writeFile', 'importFile', 'openWriter'])(
    'succeeds on retry after %s failed',
    async (method) => {
      await failCapture(method);

      await getCapture().retryFailedJobs();
      await app.waitUntilIdle();

      expect(app.getPageTexts()).toEqual([['Invoice for paper']]);
    },
  );

  test('keeps its position in its document', async () => {
    const ocr = suspendNextCall(app.adapters.textRecognizer, 'recognizeText');
    const scan = app.scanDocument('First page', 'Second page', 'Third page');
    await ocr.started;
    jest.spyOn(app.adapters.imageProcessor, 'writeJpeg').mockRejectedValueOnce(new Error('ENOSPC'));
    ocr.release();
    await scan;

    await getCapture().retryFailedJobs();
    await app.waitUntilIdle();

    expect(app.getPageTexts()).toEqual([['First page', 'Second page', 'Third page']]);
  });

  test('leaves no file when it is discarded', async () => {
    await failCapture('openWriter');

    await getCapture().discardFailedJobs();

    expect(listContentFiles(await restartTestApp(app))).toEqual([]);
  });
});

test('a photo that keeps crashing the app waits for a retry, and the others are saved', async () => {
  function hangOnPhoto({ imageProcessor, fileSystem }) {
    const { writeJpeg } = imageProcessor;
    return new Promise((reportCrash) => {
      imageProcessor.writeJpeg = async (request) =>
        (await fileSystem.readText(request.sourcePath)).includes('Oversized page')
          ? new Promise(reportCrash)
          : writeJpeg(request);
    });
  }
  let crashed = hangOnPhoto(app.adapters);
  void app.scanDocument('First page', 'Oversized page', 'Third page');

  for (let launchIndex = 0; launchIndex < 3; launchIndex++) {
    await crashed;
    const adapters = cloneStorage(app.adapters);
    crashed = hangOnPhoto(adapters);
    app = await startTestApp(adapters);
  }
  await app.waitUntilIdle();

  expect(Object.values(getCapture().failures)).toEqual(['interrupted']);
  expect(app.getPageTexts()).toEqual([['First page', 'Third page']]);
});

describe('an unreadable photo', () => {
  beforeEach(() => app.scanDocument(new Uint8Array()));

  test('keeps its cause over many launches', async () => {
    for (let launchIndex = 0; launchIndex < 4; launchIndex++) app = await restartTestApp(app);

    expect(Object.values(getCapture().failures)).toEqual(['unreadableImage']);
  });

  test('does not prevent the deletion of temporary files', async () => {
    app.adapters.photoSources.createTemporaryFile('A copy that the picker left');

    await app.scanDocument('Invoice for paper');

    expect(app.adapters.fileSystem.disk.temporaryFiles.size).toBe(0);
  });
});

test('a launch does not rewrite the jobs that are waiting', async () => {
  app.adapters.photoSources.supplyPhotos('First page', 'Second page');
  await getCapture().capturePhotos('scanner');
  const adapters = cloneStorage(app.adapters);
  const writeValue = jest.spyOn(adapters.keyValueStorage, 'writeValue');

  await startTestApp(adapters);

  expect(writeValue).not.toHaveBeenCalled();
});
