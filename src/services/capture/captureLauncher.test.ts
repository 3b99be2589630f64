import { suspendNextCall } from '../../../test/support/suspendNextCall';
import { cloneStorage, startTestApp } from '../../../test/support/testApp';

let app, photoSources;
const getCapture = () => app.captureStore.getState();

beforeEach(async () => {
  app = await startTestApp();
  photoSources = app.adapters.photoSources;
});

test('nothing changes when the user cancels', async () => {
  await getCapture().capturePhotos('camera');

  expect(getCapture()).toMatchObject({ jobs: [], blocker: null });
  expect(app.batchStore.getState().batch).toMatchObject({ documentIds: [], nextScanNumber: 1 });
});

test('a double tap opens one camera', async () => {
  await Promise.all([getCapture().capturePhotos('camera'), getCapture().capturePhotos('camera')]);

  expect(photoSources.launchCamera).toHaveBeenCalledTimes(1);
});

test('the photo picker needs no permission', async () => {
  await getCapture().capturePhotos('photoPicker');

  expect(photoSources.launchPhotoPicker).toHaveBeenCalled();
  expect(photoSources.requestCameraPermission).not.toHaveBeenCalled();
});

test.each([
  [49_999_999, 'storageAlmostFull', 0],
  [50_000_000, null, 1],
  [null, null, 1],
])(
  'with %p free bytes the blocker is %p',
  async (freeBytes, expectedBlocker, expectedLaunchCount) => {
    app.adapters.fileSystem.disk.freeBytes = freeBytes;

    await getCapture().capturePhotos('camera');

    expect(getCapture().blocker).toBe(expectedBlocker);
    expect(photoSources.launchCamera).toHaveBeenCalledTimes(expectedLaunchCount);
  },
);

describe('page limits', () => {
  test.each([
    [2000, 'newDocument', 'batchFull'],
    [2000, 'appendPage', 'batchFull'],
    [2000, 'replacePage', null],
    [1999, 'newDocument', null],
    [100, 'appendPage', 'documentFull'],
    [99, 'appendPage', null],
  ])('with %i pages, the blocker for %s is %p', async (pageCount, kind, expectedBlocker) => {
    const { id, pages } = await app.simulateLongDocument(pageCount);

    await getCapture().capturePhotos('camera', { kind, documentId: id, pageId: pages[0].id });

    expect(getCapture().blocker).toBe(expectedBlocker);
  });

  test('queued photos count towards them', async () => {
    const target = { kind: 'appendPage', documentId: (await app.simulateLongDocument(99)).id };
    suspendNextCall(app.adapters.textRecognizer, 'recognizeText');
    await app.capturePhoto('Page one hundred', target);

    await getCapture().capturePhotos('camera', target);

    expect(getCapture().blocker).toBe('documentFull');
  });

  test('scanner pages beyond the batch limit are kept for a retry', async () => {
    await app.simulateLongDocument(1999);
    photoSources.supplyPhotos('Page that fits', 'Page too many');

    await getCapture().capturePhotos('scanner');
    await getCapture().chooseGrouping('pdfPerPage');
    await app.waitUntilIdle();

    expect(Object.values(getCapture().failures)).toEqual(['batchFull']);
  });
});

test.each(['appendPage', 'replacePage'])(
  'a photo for %s, taken while Android had destroyed the app, is added to its document',
  async (kind) => {
    const lease = await app.scanDocument('Lease first page');
    const camera = suspendNextCall(photoSources, 'launchCamera');
    void getCapture().capturePhotos('camera', {
      kind,
      documentId: lease.id,
      pageId: lease.pages[0].id,
    });
    await camera.started;
    const adapters = cloneStorage(app.adapters);
    adapters.photoSources.createTemporaryFile('Lease second page');

    const reopenedApp = await startTestApp(adapters);
    await reopenedApp.waitUntilIdle();

    expect(reopenedApp.getPageTexts()).toEqual([['Lease first page', 'Lease second page']]);
  },
);

test('the file of an open camera survives the end of the queue', async () => {
  const ocr = suspendNextCall(app.adapters.textRecognizer, 'recognizeText');
  await app.capturePhoto('Invoice for paper');
  const camera = suspendNextCall(photoSources, 'launchCamera');
  void getCapture().capturePhotos('camera');
  await camera.started;
  const cameraFileUri = photoSources.createTemporaryFile('Letter from the bank');

  ocr.release();
  await app.waitUntilIdle();

  expect(app.adapters.fileSystem.disk.temporaryFiles.has(cameraFileUri)).toBe(true);
});
