import type { ScanDocument } from '../../model/document';
import { createSnippet } from './createSnippet';

function createDocument(...pageTexts: string[]): ScanDocument {
  return { title: 'Scan 1', pages: pageTexts.map((text) => ({ text })) } as ScanDocument;
}

/** Returns the snippet's text with each match in brackets. */
function renderSnippet(pageText: string, query: string): string | undefined {
  const snippet = createSnippet(createDocument(pageText), query);
  return snippet?.matches.reduceRight(
    (text, { start, end }) =>
      `${text.slice(0, start)}[${text.slice(start, end)}]${text.slice(end)}`,
    snippet.text,
  );
}

describe('createSnippet', () => {
  test.each([
    ['keeps a short text whole', 'Your invoice', 'invoice', 'Your [invoice]'],
    ['collapses whitespace', ' Total\n due\t12\n', 'total due', '[Total due] 12'],
    ['highlights every match', 'Café or cafe', 'cafe', '[Café] or [cafe]'],
    ['starts at a word', 'Please pay the attached invoice', 'invoice', '…the attached [invoice]'],
    ['cuts a long word', 'Haftpflichtversicherungsbeitrag', 'beitrag', '…erungs[beitrag]'],
    [
      'cuts text without spaces',
      '北京市朝外大街三丰北里悠唐生活广场',
      '广场',
      '…北里悠唐生活[广场]',
    ],
    ['keeps surrogate pairs whole', `${'𠮷'.repeat(20)}野家`, '家', '…𠮷𠮷𠮷𠮷𠮷野[家]'],
    ['does not highlight its ellipsis', 'Payment within thirty days.', '.', '…thirty days[.]'],
  ])('%s', (_description, pageText, query, expectedText) => {
    expect(renderSnippet(pageText, query)).toBe(expectedText);
  });

  test('ends a long text with an ellipsis', () => {
    expect(renderSnippet(`Tax${' and'.repeat(100)}`, 'tax')).toBe(`[Tax]${' and'.repeat(20)}…`);
  });

  test('uses the first page that matches', () => {
    const snippet = createSnippet(createDocument('Lease', 'Deposit paid', 'Deposit'), 'deposit');

    expect(snippet).toMatchObject({ pageIndex: 1, text: 'Deposit paid' });
  });

  test.each([
    ['matches nothing', 'deposit'],
    ['matches only the title', 'scan'],
    ['is blank', ' '],
  ])('returns null if the query %s', (_description, query) => {
    expect(createSnippet(createDocument('Lease'), query)).toBeNull();
  });
});
