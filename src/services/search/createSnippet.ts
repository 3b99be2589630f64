import type { ScanDocument } from '../../model/document';
import { findMatches, type TextRange } from './findMatches';
import { foldText } from './foldText';
import { findMatchingPageIndex } from './searchDocuments';

export interface Snippet {
  pageIndex: number;
  text: string;
  /** Ranges of `text`. */
  matches: TextRange[];
}

// The context before the match is short, so that the match is visible in a narrow row.
const LAST_WORDS = /(?<=^| ).{0,13}$/u;
const LAST_CHARACTERS = /(?!\p{M}).{0,6}$/u;
const FIRST_CHARACTERS = /^.{0,80}\p{M}*/u;

/** Returns one line around the first match in the text, or null if no page matches `query`. */
export function createSnippet(document: ScanDocument, query: string): Snippet | null {
  const pageIndex = findMatchingPageIndex(document, foldText(query));
  const pageText = (document.pages[pageIndex]?.text ?? '').replace(/\s+/g, ' ').trim();
  const [firstMatch] = findMatches(pageText, query, 1);
  if (!firstMatch) return null;

  const textBefore = pageText.slice(0, firstMatch.start);
  const wordStart = textBefore.search(LAST_WORDS);
  const start = wordStart === -1 ? textBefore.search(LAST_CHARACTERS) : wordStart;
  const omittedText = pageText.slice(firstMatch.end).replace(FIRST_CHARACTERS, '');
  const excerpt = pageText.slice(start, pageText.length - omittedText.length).trimEnd();

  const prefix = start > 0 ? '…' : '';
  const suffix = omittedText === '' ? '' : '…';
  return {
    pageIndex,
    text: prefix + excerpt + suffix,
    matches: findMatches(excerpt, query).map((match) => ({
      start: prefix.length + match.start,
      end: prefix.length + match.end,
    })),
  };
}
