import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import {
  expectBadgeCount,
  openApp,
  pressButtons,
  runAndSettle,
} from '../../../test/support/renderApp';
import { suspendNextCall } from '../../../test/support/suspendNextCall';

let app;

beforeEach(async () => {
  app = await openApp();
});

async function takePhoto(photo = 'Invoice for paper', button = 'Take a photo') {
  app.adapters.photoSources.supplyPhotos(photo);
  await pressButtons(button);
}

test('the first launch shows the hint', () => {
  expect(screen.getByText('Take a photo of a document')).toBeOnTheScreen();
});

test('a double tap opens one screen', async () => {
  const buttons = ['Batch', 'Settings'].map((name) => screen.getByRole('button', { name }));
  for (const button of buttons) await runAndSettle(() => fireEvent.press(button), 0);

  await runAndSettle(() => router.back());

  expect(screen).toHavePathname('/');
});

describe('while a photo is processed', () => {
  test('the count goes up only after "Recognising text…" and "Creating PDF…"', async () => {
    const ocr = suspendNextCall(app.adapters.textRecognizer, 'recognizeText');
    const pdfWrite = suspendNextCall(app.adapters.fileSystem, 'openWriter');

    await takePhoto();
    expect(screen.getByText('Recognising text…')).toBeOnTheScreen();

    await runAndSettle(ocr.release);
    expect(screen.getByText('Creating PDF…')).toBeOnTheScreen();
    expectBadgeCount(0);

    await runAndSettle(pdfWrite.release);
    expectBadgeCount(1);
  });

  test('more photos can be taken', async () => {
    suspendNextCall(app.adapters.textRecognizer, 'recognizeText');

    await takePhoto();
    await takePhoto();
    await takePhoto();

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  test('the stage is announced', async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    suspendNextCall(app.adapters.textRecognizer, 'recognizeText');

    await takePhoto();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Recognising text…');
  });
});

test('a saved PDF gives one haptic', async () => {
  await takePhoto();

  expect(app.adapters.haptics.notifySuccess).toHaveBeenCalledTimes(1);
});

test('a page without text is saved, with a way to open it', async () => {
  await takePhoto('');
  expect(screen.getByText('Saved without text')).toBeOnTheScreen();

  await pressButtons('Open');

  expect(screen).toHavePathname(`/document/${app.getDocuments()[0].id}`);
});

test('a photo that could not be saved can be retried', async () => {
  jest.spyOn(app.adapters.fileSystem, 'openWriter').mockRejectedValueOnce(new Error('ENOSPC'));
  await takePhoto();
  expect(screen.getByText('1 photo was not saved as a PDF')).toBeOnTheScreen();

  await pressButtons('Retry');

  expectBadgeCount(1);
});

test.each([
  ['batchFull', /^The batch is full/],
  ['interrupted', /^The app closed several times/],
])('the failure %s is explained', async (failure, expectedMessage) => {
  await takePhoto(new Uint8Array());
  const [job] = app.captureStore.getState().jobs;

  await runAndSettle(() => app.captureStore.setState({ failures: { [job.id]: failure } }));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('"See all" opens Batch', async () => {
  await takePhoto();

  await pressButtons('See all');

  expect(screen).toHavePathname('/batch');
});

test('an unreadable file is explained, and discarded after a confirmation', async () => {
  await takePhoto(new Uint8Array(), 'Import');
  expect(screen.getByText('The file is empty, damaged or not a picture.')).toBeOnTheScreen();

  await pressButtons('Discard', 'Discard');

  expect(app.captureStore.getState().jobs).toEqual([]);
});

test('"Add a page to Scan 1" appends to the latest document', async () => {
  await takePhoto('First page');

  await takePhoto('Second page', 'Add a page to Scan 1');

  expect(app.getPageTexts()).toEqual([['First page', 'Second page']]);
});

test.each([
  ['Scan a stack', 'One PDF', [['First page', 'Second page']]],
  ['Import', 'A PDF per page', [['First page'], ['Second page']]],
  ['Scan a stack', 'Close', [['First page'], ['Second page']]],
])('%s, answered with %s, keeps every page in order', async (source, answer, expectedPageTexts) => {
  app.adapters.photoSources.supplyPhotos('First page', 'Second page');

  await pressButtons(source, answer);

  expect(app.getPageTexts()).toEqual(expectedPageTexts);
});

test('a stack of one page needs no answer', async () => {
  await takePhoto('Only page', 'Scan a stack');

  expectBadgeCount(1);
});
