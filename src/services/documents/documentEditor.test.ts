import { PDFDocument } from 'pdf-lib';

import { listContentFiles } from '../../../test/support/storageAssertions';
import { restartTestApp, startTestApp } from '../../../test/support/testApp';
import { isSent } from '../../model/document';

let app, editor, invoice, letter;

beforeEach(async () => {
  app = await startTestApp();
  editor = app.batchStore.getState();
  invoice = await app.scanDocument('Invoice for paper');
  letter = await app.scanDocument('Letter first page', 'Letter second page');
});

const getTitles = () => app.getDocuments().map(({ title }) => title);

describe('renameDocument', () => {
  test('puts the new title into the PDF', async () => {
    await editor.renameDocument(invoice.id, '  Łódź   office ');

    const pdf = await PDFDocument.load(
      await app.adapters.fileSystem.readBytes(app.getDocuments()[0].pdfPath),
    );
    expect(pdf.getTitle()).toBe('Łódź office');
  });

  test('allows a duplicate title', async () => {
    await editor.renameDocument(letter.id, 'Scan 1');

    expect(getTitles()).toEqual(['Scan 1', 'Scan 1']);
  });

  test('writes one AsyncStorage key', async () => {
    const writeValue = jest.spyOn(app.adapters.keyValueStorage, 'writeValue');

    await editor.renameDocument(invoice.id, 'Paper');

    expect(writeValue.mock.calls.map(([key]) => key)).toEqual([`document.${invoice.id}`]);
  });

  test('rejects a title of 81 characters', async () => {
    await expect(editor.renameDocument(invoice.id, 'x'.repeat(81))).rejects.toThrow(
      'title must have 1 to 80 characters, received 81',
    );
  });
});

test('applySuggestedTitle leaves a title that the user typed', async () => {
  await editor.renameDocument(invoice.id, 'Paper');

  await editor.applySuggestedTitle(invoice.id, 'Invoice');
  await editor.applySuggestedTitle(letter.id, 'Letter');

  expect(getTitles()).toEqual(['Paper', 'Letter']);
});

describe('mergeDocuments', () => {
  test('joins the pages in scan order, whatever the order of selection', async () => {
    await editor.mergeDocuments([letter.id, invoice.id]);

    expect(app.getPageTexts()).toEqual([
      ['Invoice for paper', 'Letter first page', 'Letter second page'],
    ]);
  });

  test('rejects a result of more than 100 pages', async () => {
    const longDocument = await app.simulateLongDocument(100);

    await expect(editor.mergeDocuments([invoice.id, longDocument.id])).rejects.toThrow(
      'at most 100, received 101',
    );
  });
});

test('deleteDocuments removes the files from disk', async () => {
  await editor.deleteDocuments([invoice.id, letter.id]);

  expect(listContentFiles(app)).toEqual([]);
});

test('deleteRevisions keeps a document that has changed', async () => {
  await editor.renameDocument(letter.id, 'Bank');

  await editor.deleteRevisions([invoice, letter]);

  expect(getTitles()).toEqual(['Bank']);
});

describe('recordTransfer', () => {
  test('marks only the transferred documents as sent', async () => {
    await editor.recordTransfer([invoice]);

    expect(app.getDocuments().map(isSent)).toEqual([true, false]);
  });

  test('keeps the marks of an earlier transfer after a restart', async () => {
    await editor.recordTransfer([invoice]);

    await editor.recordTransfer([letter]);

    expect((await restartTestApp(app)).getDocuments().map(isSent)).toEqual([true, true]);
  });

  test('rewrites no document record', async () => {
    const writeValue = jest.spyOn(app.adapters.keyValueStorage, 'writeValue');

    await editor.recordTransfer([invoice, letter]);

    expect(writeValue.mock.calls.map(([key]) => key)).toEqual(['batch', 'sentRevisionIds']);
  });

  test('does not cover a change made during the download', async () => {
    await editor.renameDocument(letter.id, 'Bank');

    await editor.recordTransfer([invoice, letter]);

    expect((await restartTestApp(app)).getDocuments().map(isSent)).toEqual([true, false]);
  });

  test('does not cover a later change', async () => {
    await editor.recordTransfer([invoice, letter]);

    await editor.deletePage(letter.id, letter.pages[0].id);

    expect(app.getDocuments().map(isSent)).toEqual([true, false]);
  });
});
