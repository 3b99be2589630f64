import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform, TextInput } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';

import {
  enterText,
  expectBadgeCount,
  openApp,
  pressButtons,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../test/support/renderApp';
import { suspendNextCall } from '../../../test/support/suspendNextCall';
import { startTestApp } from '../../../test/support/testApp';

let app;

test('a missing document leads back to Scan', async () => {
  await openApp('/document/missing');
  expect(screen.getByText('Document not found')).toBeOnTheScreen();

  await pressButtons('Back to Scan');

  expect(screen).toHavePathname('/');
});

describe('with one page', () => {
  beforeEach(async () => {
    app = await openApp('/document/[id]', ['Invoice for paper']);
  });

  test('a range of the text can be selected', () => {
    const text = screen.getByText('Invoice for paper');

    if (Platform.OS === 'ios')
      expect(screen.UNSAFE_getByType(TextInput).props).toMatchObject({
        readOnly: true,
        multiline: true,
      });
    else expect(text.props.selectable).toBe(true);
  });

  test('Retry is not offered', () => {
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('the only page cannot be deleted or split off', async () => {
    await pressButtons('More');

    expect(screen.queryByText(/Delete this page|Split from this page/)).toBeNull();
  });

  test('Copy puts the text on the clipboard and says so', async () => {
    await pressButtons('Copy text');

    expect(app.adapters.clipboard.copyText).toHaveBeenCalledWith('Invoice for paper');
    expect(screen.getByText('Text copied')).toBeOnTheScreen();
  });

  test('the title renames the document', async () => {
    await pressButtons('Rename Scan 1');
    await enterText('Title', 'Paper');
    await pressButtons('Save');

    expect(screen.getByRole('button', { name: 'Rename Paper' })).toBeOnTheScreen();
  });

  test('deleting the document leaves the screen', async () => {
    await pressButtons('Delete document', 'Delete');

    expectBadgeCount(0);
  });

  test('adding a page shows its progress', async () => {
    suspendNextCall(app.adapters.textRecognizer, 'recognizeText');
    app.adapters.photoSources.supplyPhotos('Second page');

    await pressButtons('Add page');

    expect(screen.getByText('Adding a page…')).toBeOnTheScreen();
  });

  test('an added page becomes the visible one', async () => {
    app.adapters.photoSources.supplyPhotos('Second page');

    await pressButtons('Add page');

    expect(screen.getByText('Second page')).toBeOnTheScreen();
  });

  test('a page that could not be added is reported here', async () => {
    app.adapters.photoSources.supplyPhotos(new Uint8Array());

    await pressButtons('Add page');

    expect(screen.getByText('1 photo was not saved as a PDF')).toBeOnTheScreen();
  });

  test('Rotate shows that recognition is running', async () => {
    suspendNextCall(app.adapters.textRecognizer, 'recognizeText');

    await pressButtons('Rotate');

    expect(screen.getByText('Recognising text…')).toBeOnTheScreen();
  });

  test('a rotation that cannot be saved is reported', async () => {
    jest.spyOn(app.adapters.fileSystem, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButtons('Rotate');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  test('Language repeats recognition in the chosen script', async () => {
    const recognizeText = jest.spyOn(app.adapters.textRecognizer, 'recognizeText');

    await pressButtons('Language');
    await pressControl('Japanese', 'radio');

    expect(recognizeText).toHaveBeenCalledWith(expect.any(String), 'japanese');
  });

  test('the text panel expands over the page, and collapses again', async () => {
    await pressButtons('Show more text');
    expect(screen.queryByLabelText('Page 1 of 1')).toBeNull();

    await pressButtons('Show the page');
    expect(screen.getByLabelText('Page 1 of 1')).toBeOnTheScreen();
  });
});

describe('with failed OCR', () => {
  let recognizeText;

  beforeEach(async () => {
    app = await startTestApp();
    recognizeText = jest
      .spyOn(app.adapters.textRecognizer, 'recognizeText')
      .mockRejectedValue(new Error('OCR failed'));
    const { id } = await app.scanDocument('Invoice for paper');
    await renderApp(app, `/document/${id}`);
  });

  test('Retry shows the text', async () => {
    recognizeText.mockRestore();

    await pressButtons('Retry');

    expect(screen.getByText('Invoice for paper')).toBeOnTheScreen();
  });

  test('a retry that fails again says so', async () => {
    await pressButtons('Retry');

    expect(screen.getByText('No text was found this time.')).toBeOnTheScreen();
  });
});

describe('on the second of three pages', () => {
  beforeEach(async () => {
    app = await openApp('/document/[id]', [['First page', 'Second page', 'Third page']]);
    await pressButtons('Page 2 of 3');
  });

  test('the panel shows the text of that page', () => {
    expect(screen.getByText('Second page')).toBeOnTheScreen();
  });

  test('the panel follows a swipe to another page', async () => {
    await runAndSettle(() => fireEvent(screen.UNSAFE_getByType(Gallery), 'indexChange', 2));

    expect(screen.getByText('Third page')).toBeOnTheScreen();
  });

  test('the text of all pages can be copied', async () => {
    await pressButtons('More', 'Copy the document’s text');

    expect(app.adapters.clipboard.copyText).toHaveBeenCalledWith(
      'First page\n\nSecond page\n\nThird page',
    );
  });

  test.each([
    [['Reorder', 'Move later', 'Save'], [['First page', 'Third page', 'Second page']]],
    [
      ['Reorder', 'Page 3 of 3', 'Move to the start', 'Save'],
      [['Third page', 'First page', 'Second page']],
    ],
    [['Reorder', 'Move earlier', 'Save'], [['Second page', 'First page', 'Third page']]],
    [['Reorder', 'Move later', 'Cancel'], [['First page', 'Second page', 'Third page']]],
    [['More', 'Retake this page'], [['First page', 'Sharper page', 'Third page']]],
    [['More', 'Delete this page', 'Delete'], [['First page', 'Third page']]],
    [
      ['More', 'Split from this page'],
      [['First page'], ['Second page', 'Third page']],
    ],
  ])('%j gives the pages %j', async (buttons, expectedPageTexts) => {
    app.adapters.photoSources.supplyPhotos('Sharper page');

    await pressButtons(...buttons);

    expect(app.getPageTexts()).toEqual(expectedPageTexts);
  });
});
