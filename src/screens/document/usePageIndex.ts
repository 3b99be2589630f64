import { useState } from 'react';

import { hasText, type ScanDocument } from '../../model/document';
import { createSnippet } from '../../services/search/createSnippet';

function findInitialPageIndex(document: ScanDocument, query: string): number {
  const failedPageIndex = document.pages.findIndex((page) => !hasText(page));
  return createSnippet(document, query)?.pageIndex ?? Math.max(0, failedPageIndex);
}

/**
 * The index of the visible page. It starts at the first match of `query`, or else at the first page
 * without text, and moves to a page when one is added.
 */
export function usePageIndex(
  document: ScanDocument,
  query: string,
): [number, (index: number) => void] {
  const pageCount = document.pages.length;
  const [pageIndex, setPageIndex] = useState(() => findInitialPageIndex(document, query));
  const [previousPageCount, setPreviousPageCount] = useState(pageCount);

  if (pageCount !== previousPageCount) {
    setPreviousPageCount(pageCount);
    if (pageCount > previousPageCount) setPageIndex(pageCount - 1);
  }

  return [Math.min(pageIndex, pageCount - 1), setPageIndex];
}
