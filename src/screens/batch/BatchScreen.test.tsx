import { Image } from 'expo-image';
import { fireEvent, screen } from 'expo-router/testing-library';

import { enterText, openApp, pressButtons, runAndSettle } from '../../../test/support/renderApp';
import { suspendNextCall } from '../../../test/support/suspendNextCall';
import { DocumentSummary } from '../../components/documents/DocumentSummary';

jest.mock('../../components/documents/DocumentSummary', () => ({
  DocumentSummary: jest.fn(
    jest.requireActual('../../components/documents/DocumentSummary').DocumentSummary,
  ),
}));

const DOCUMENTS = [
  'Northwind Supplies\n5 January 2024\nInvoice for paper',
  ['Lease first page', 'Rent for the Café'],
  '',
];

const listTitles = () =>
  screen
    .queryAllByLabelText(/^Actions for /)
    .map(({ props }) => props.accessibilityLabel.replace('Actions for ', ''));

test('an empty batch leads back to Scan', async () => {
  await openApp('/batch');

  await pressButtons('Back to Scan');

  expect(screen).toHavePathname('/');
});

describe('with documents', () => {
  let app;

  beforeEach(async () => {
    app = await openApp('/batch', DOCUMENTS);
  });

  test('the newest is first', () => {
    expect(listTitles()).toEqual(['Scan 3', 'Scan 2', 'Scan 1']);
  });

  test('a row shows the time taken, the page count and the OCR status', () => {
    expect(screen.getByRole('button', { name: 'Scan 2' })).toHaveTextContent(
      /Today, \d\d:\d\d · 2 pages.*Searchable/,
    );
  });

  test('a row shows that no text was found', () => {
    expect(screen.getByRole('button', { name: 'Scan 3' })).toHaveTextContent(/No text found/);
  });

  test('a row shows that only some pages have text', async () => {
    await runAndSettle(() => app.scanDocument('First page', ''));

    expect(screen.getByRole('button', { name: 'Scan 4' })).toHaveTextContent(/Partly searchable/);
  });

  test.each([
    [7, /Yesterday, 09:38/],
    [6, /6 Jan 2027, 09:38/],
  ])('on 8 January, a row from %i January shows %s', async (day, expectedText) => {
    jest.setSystemTime(new Date(2027, 0, 8));
    const createdAt = new Date(2027, 0, day, 9, 38).toISOString();

    await runAndSettle(() =>
      app.batchStore.setState({ documents: [{ ...app.getDocuments()[0], createdAt }] }),
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a row shows that recognition is running', async () => {
    suspendNextCall(app.adapters.textRecognizer, 'recognizeText');
    app.adapters.photoSources.supplyPhotos('Another page');

    await pressButtons('Actions for Scan 1', 'Add page');

    expect(screen.getByRole('button', { name: 'Scan 1' })).toHaveTextContent(/Recognising text…/);
  });

  test('rows load thumbnails, and never page images', () => {
    const uris = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);

    expect(uris).toEqual(uris.map(() => expect.stringMatching(/thumbnail\.jpg$/)));
  });

  test('search ignores case, accents and surrounding spaces', async () => {
    await enterText('Search titles and text', ' CAFE ');

    expect(listTitles()).toEqual(['Scan 2']);
    expect(screen.getByTestId('search-match')).toHaveTextContent('Café');
  });

  test('search highlights a match in the title', async () => {
    await enterText('Search titles and text', 'scan 3');

    expect(screen.getByTestId('search-match')).toHaveTextContent('Scan 3');
  });

  test.each(['Show all documents', 'Clear search'])(
    '%s leaves a search without matches',
    async (button) => {
      await enterText('Search titles and text', 'passport');
      expect(screen.getByText('No matches')).toBeOnTheScreen();

      await pressButtons(button);

      expect(listTitles()).toHaveLength(3);
    },
  );

  test('a result opens at the matching page, highlighted in the text and on the image', async () => {
    await enterText('Search titles and text', 'cafe');

    await pressButtons('Scan 2');

    expect(screen.getByText('Text · page 2 of 2')).toBeOnTheScreen();
    expect(screen.getByTestId('search-match')).toHaveTextContent('Café');
    expect(screen.getAllByTestId('page-match')).toHaveLength(1);
  });

  test.each([
    ['Rename', 'Rename document'],
    ['Delete', 'Delete “Scan 3”?'],
  ])('a swipe reveals %s', async (action, expectedTitle) => {
    await runAndSettle(() => fireEvent(screen.getByText('Scan 3'), 'swipeableOpenStartDrag'));

    await pressButtons(action);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  describe('the rename dialog', () => {
    beforeEach(() => pressButtons('Actions for Scan 1', 'Rename'));

    test('applies a suggestion with one tap', async () => {
      await pressButtons('2024-01-05 Northwind Supplies');

      expect(listTitles()).toContain('2024-01-05 Northwind Supplies');
    });

    test.each([
      ['  ', 'Enter a title.'],
      ['x'.repeat(81), 'Use 80 characters or fewer.'],
    ])('refuses %j', async (title, expectedMessage) => {
      await enterText('Title', title);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    });

    test('keeps the typed title when saving fails', async () => {
      jest.spyOn(app.adapters.fileSystem, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
      await enterText('Title', 'Paper');

      await pressButtons('Save');

      expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Paper');
    });

    test('re-renders only the renamed row', async () => {
      await enterText('Title', 'Paper');
      jest.mocked(DocumentSummary).mockClear();

      await pressButtons('Save');

      const renderedTitles = jest
        .mocked(DocumentSummary)
        .mock.calls.map(([props]) => props.document.title);
      expect(new Set(renderedTitles)).toEqual(new Set(['Paper']));
    });
  });

  test.each([
    ['Delete', ['Scan 3', 'Scan 1']],
    ['Cancel', ['Scan 3', 'Scan 2', 'Scan 1']],
  ])('deleting asks for confirmation, answered with %s', async (answer, expectedTitles) => {
    await pressButtons('Actions for Scan 2', 'Delete', answer);

    expect(listTitles()).toEqual(expectedTitles);
  });

  test('"Clear batch" warns about documents that were not sent', async () => {
    await pressButtons('Clear batch');

    expect(screen.getByText('3 documents have not been sent')).toBeOnTheScreen();
  });

  test('"Clear batch" keeps a scan that finished after the question was asked', async () => {
    await pressButtons('Clear batch');
    await runAndSettle(() => app.scanDocument('Letter from the bank'));

    await pressButtons('Clear');

    expect(listTitles()).toEqual(['Scan 4']);
  });
});
