import type { ScanDocument } from '../../model/document';
import { indexDocuments, searchDocuments } from './searchDocuments';

const documents = [
  { title: 'Scan 3', pages: [{ text: 'Café Łódź' }, { text: 'Total\ndue' }] },
  { title: 'Café receipt', pages: [{ text: '' }] },
  { title: 'Scan 1', pages: [{ text: 'Invoice (copy)\nTotal' }] },
] as ScanDocument[];

describe('searchDocuments', () => {
  test.each([
    ['text', 'invoice', ['Scan 1']],
    ['a title', 'RECEIPT', ['Café receipt']],
    ['text or title, in the given order', 'cafe', ['Scan 3', 'Café receipt']],
    ['a phrase on a later page', 'total due', ['Scan 3']],
    ['a trimmed query', '  lodz\n', ['Scan 3']],
    ['a literal parenthesis', '(', ['Scan 1']],
    ['no phrase across two pages', 'lodz total', []],
    ['everything for an empty query', '', ['Scan 3', 'Café receipt', 'Scan 1']],
    ['everything for a blank query', '  ', ['Scan 3', 'Café receipt', 'Scan 1']],
  ])('matches %s', (_description, query, expectedTitles) => {
    expect(searchDocuments(documents, query).map(({ title }) => title)).toEqual(expectedTitles);
  });
});

describe('the search cache', () => {
  const createDocument = () => ({ title: 'Scan 1', pages: [{ text: 'Rent' }] }) as ScanDocument;

  /** Folding starts with `normalize`, so its receivers are the texts that `action` folded. */
  function listFoldedTexts(action: () => void): string[] {
    const normalize = jest.spyOn(String.prototype, 'normalize');
    action();
    const texts = normalize.mock.contexts.map(String);
    normalize.mockRestore();
    return texts;
  }

  test('folds a page that is not indexed', () => {
    expect(listFoldedTexts(() => searchDocuments([createDocument()], 'tax'))).toContain('Rent');
  });

  test('does not fold an indexed page again, even after a rename', async () => {
    const document = createDocument();
    await indexDocuments([document]);

    const renamedDocument = { ...document, title: 'Lease' };

    expect(listFoldedTexts(() => searchDocuments([renamedDocument], 'tax'))).not.toContain('Rent');
  });

  test('matches the new title after a rename', async () => {
    const document = createDocument();
    await indexDocuments([document]);

    expect(searchDocuments([{ ...document, title: 'Lease' }], 'lease')).toHaveLength(1);
  });
});
