import { decodeFakePhoto } from '../../../test/fakes/fakePhoto';
import { extractPdfText } from '../../../test/support/pdfTools';
import { suspendNextCall } from '../../../test/support/suspendNextCall';
import { restartTestApp, startTestApp } from '../../../test/support/testApp';

let app, editor, lease, recognizeText;

beforeEach(async () => {
  app = await startTestApp();
  editor = app.batchStore.getState();
  lease = await app.scanDocument('First page', 'Second page', 'Third page');
  recognizeText = jest.spyOn(app.adapters.textRecognizer, 'recognizeText');
});

const getDocument = () => app.getDocuments()[0];
const readFile = (path) => app.adapters.fileSystem.readBytes(path);

describe('rotatePage', () => {
  async function rotateFirstPage(turnCount) {
    for (let turn = 0; turn < turnCount; turn++)
      await editor.rotatePage(lease.id, lease.pages[0].id);
    return getDocument().pages[0];
  }

  test('swaps the width and the height', async () => {
    expect(await rotateFirstPage(1)).toMatchObject({
      width: lease.pages[0].height,
      height: lease.pages[0].width,
    });
  });

  test('recognises only the rotated image', async () => {
    const page = await rotateFirstPage(1);

    expect(recognizeText.mock.calls).toEqual([[page.imagePath, 'latin']]);
  });

  test('starts each rotation from the unrotated image', async () => {
    const afterOneTurn = decodeFakePhoto(await readFile((await rotateFirstPage(1)).imagePath));

    const afterThreeTurns = decodeFakePhoto(await readFile((await rotateFirstPage(2)).imagePath));

    expect(afterThreeTurns.encodingCount).toBe(afterOneTurn.encodingCount);
  });

  test('restores the original image after four turns', async () => {
    const { imagePath, width, height } = lease.pages[0];

    expect(await rotateFirstPage(4)).toMatchObject({ imagePath, width, height });
  });

  test('keeps the script that the user chose', async () => {
    await editor.recognizeInScript(lease.id, 'japanese');

    const page = await rotateFirstPage(1);

    expect(recognizeText).toHaveBeenLastCalledWith(page.imagePath, 'japanese');
  });
});

describe('retryOcr', () => {
  beforeEach(async () => {
    recognizeText.mockRejectedValue(new Error('OCR failed'));
    await app.capturePhoto('Fourth page', { kind: 'appendPage', documentId: lease.id });
    await app.waitUntilIdle();
    recognizeText.mockRestore();
  });

  test('regenerates the PDF with the text', async () => {
    await editor.retryOcr(lease.id);

    expect(getDocument().ocrStatus).toBe('done');
    expect(extractPdfText(await readFile(getDocument().pdfPath))).toContain('Fourth page');
  });

  test('reruns only the failed page', async () => {
    recognizeText = jest.spyOn(app.adapters.textRecognizer, 'recognizeText');

    await editor.retryOcr(lease.id);

    expect(recognizeText.mock.calls).toEqual([[getDocument().pages[3].imagePath, 'latin']]);
  });

  test('is pending only for as long as its process lives', async () => {
    const ocr = suspendNextCall(app.adapters.textRecognizer, 'recognizeText');
    void editor.retryOcr(lease.id);
    await ocr.started;

    expect(getDocument().ocrStatus).toBe('pending');
    expect((await restartTestApp(app)).getDocuments()[0].ocrStatus).toBe('failed');
  });
});

describe('recognizeInScript', () => {
  test('reruns every page in that script', async () => {
    await editor.recognizeInScript(lease.id, 'korean');

    expect(recognizeText.mock.calls).toEqual(lease.pages.map((page) => [page.imagePath, 'korean']));
  });

  test('keeps the text when the script finds none', async () => {
    recognizeText.mockResolvedValue({ text: '', blocks: [] });

    expect(await editor.recognizeInScript(lease.id, 'korean')).toBe(false);
    expect(getDocument()).toEqual(lease);
  });
});

test('reorderPages reorders the PDF without recognising anything', async () => {
  const [first, second, third] = lease.pages;

  await editor.reorderPages(lease.id, [third.id, first.id, second.id]);

  expect(extractPdfText(await readFile(getDocument().pdfPath))).toMatch(/Third[^]*First[^]*Second/);
  expect(recognizeText).not.toHaveBeenCalled();
});

test('deletePage never removes the last remaining page', async () => {
  for (const page of lease.pages) await editor.deletePage(lease.id, page.id);

  expect(app.getPageTexts()).toEqual([['Third page']]);
});

test('splitDocument moves the page and those after it into the next scan', async () => {
  await editor.splitDocument(lease.id, lease.pages[1].id);

  expect(app.getDocuments()).toMatchObject([
    { title: 'Scan 1', fullText: 'First page' },
    { title: 'Scan 2', fullText: 'Second page\n\nThird page' },
  ]);
});
