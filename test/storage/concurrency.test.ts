import { expectConsistentStorage } from '../support/storageAssertions';
import { suspendNextCall } from '../support/suspendNextCall';
import { restartTestApp, startTestApp } from '../support/testApp';

let app, batch, lease;

beforeEach(async () => {
  app = await startTestApp();
  batch = app.batchStore.getState();
  lease = await app.scanDocument('Lease first page');
});

afterEach(() => expectConsistentStorage(app));

test('a document deleted during its OCR does not return', async () => {
  const ocr = suspendNextCall(app.adapters.textRecognizer, 'recognizeText');
  const rotation = batch.rotatePage(lease.id, lease.pages[0].id);
  await ocr.started;

  await batch.deleteDocuments([lease.id]);
  ocr.release();
  await rotation;

  expect((await restartTestApp(app)).getDocuments()).toEqual([]);
});

test('a page added to a document that is deleted meanwhile becomes a new document', async () => {
  const ocr = suspendNextCall(app.adapters.textRecognizer, 'recognizeText');
  await app.capturePhoto('Lease second page', { kind: 'appendPage', documentId: lease.id });
  await ocr.started;

  await batch.deleteDocuments([lease.id]);
  ocr.release();
  await app.waitUntilIdle();

  expect(app.getDocuments()).toMatchObject([{ title: 'Scan 2', fullText: 'Lease second page' }]);
});

test('a rename during a rebuild keeps both the new title and the new page', async () => {
  const rebuild = suspendNextCall(app.adapters.fileSystem, 'openWriter');
  await app.capturePhoto('Lease second page', { kind: 'appendPage', documentId: lease.id });
  await rebuild.started;

  const rename = batch.renameDocument(lease.id, 'Lease');
  rebuild.release();
  await Promise.all([rename, app.waitUntilIdle()]);

  expect(app.getDocuments()).toMatchObject([{ title: 'Lease', pages: [{}, {}] }]);
});

test('clearing the batch keeps the photos that are still queued', async () => {
  const ocr = suspendNextCall(app.adapters.textRecognizer, 'recognizeText');
  await app.capturePhoto('Invoice for paper');
  await app.capturePhoto('Letter from the bank');

  await batch.deleteDocuments([lease.id]);
  ocr.release();
  await app.waitUntilIdle();

  expect(app.getPageTexts()).toEqual([['Invoice for paper'], ['Letter from the bank']]);
});

test('two quick rotations add up', async () => {
  const rotatePage = () => batch.rotatePage(lease.id, lease.pages[0].id);

  await Promise.all([rotatePage(), rotatePage()]);

  expect(app.getDocuments()[0].pages[0].rotationDegrees).toBe(180);
});
