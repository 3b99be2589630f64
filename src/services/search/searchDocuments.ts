import type { Page, ScanDocument } from '../../model/document';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { foldText } from './foldText';

/** Each document's folded title and each page's folded text. Both records are immutable. */
const foldedTexts = new WeakMap<ScanDocument | Page, string>();

/** Keeps the order of `documents`. An empty `query` matches every document. */
export function searchDocuments(documents: readonly ScanDocument[], query: string): ScanDocument[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return [...documents];
  return documents.filter(
    (document) =>
      getFoldedText(document, document.title).includes(foldedQuery) ||
      findMatchingPageIndex(document, foldedQuery) !== -1,
  );
}

/** Returns the index of the first page that contains `foldedQuery`, or -1. */
export function findMatchingPageIndex(document: ScanDocument, foldedQuery: string): number {
  return document.pages.findIndex((page) => getFoldedText(page, page.text).includes(foldedQuery));
}

/** Fills the cache in short time slices, so that the first keystroke does not have to. */
export async function indexDocuments(documents: readonly ScanDocument[]): Promise<void> {
  for (const document of documents) {
    getFoldedText(document, document.title);
    for (const page of document.pages) {
      if (foldedTexts.has(page)) continue;
      getFoldedText(page, page.text);
      await yieldToEventLoop();
    }
  }
}

function getFoldedText(record: ScanDocument | Page, text: string): string {
  let foldedText = foldedTexts.get(record);
  if (foldedText === undefined) {
    foldedText = foldText(text);
    foldedTexts.set(record, foldedText);
  }
  return foldedText;
}
