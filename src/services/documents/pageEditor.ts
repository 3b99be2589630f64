import { Mutex } from 'async-mutex';

import { findDocument } from '../../model/batch';
import { hasText, type Page, type PageContent } from '../../model/document';
import type { Settings } from '../../model/settings';
import type { FileDraft } from '../storage/fileDraft';
import { buildRevision, createDocumentContent } from './documentBuilder';
import type { DocumentServices } from './documentServices';

/** Operations on a document's pages. Each is atomic, and ignores pages that no longer exist. */
export interface PageEditor {
  rotatePage(documentId: string, pageId: string): Promise<void>;
  /** Pages that are not in `pageIds` go last. */
  reorderPages(documentId: string, pageIds: readonly string[]): Promise<void>;
  /** Does nothing for a document's only page. */
  deletePage(documentId: string, pageId: string): Promise<void>;
  /** Moves the page and those after it into a new document. */
  splitDocument(documentId: string, pageId: string): Promise<void>;
  /** Recognises the pages without text. Resolves with whether text was found. */
  retryOcr(documentId: string): Promise<boolean>;
  /** Recognises every page in `script`. A page where that finds nothing keeps its text. */
  recognizeInScript(documentId: string, script: Settings['ocrScript']): Promise<boolean>;
}

export function createPageEditor({
  adapters,
  repository,
  pageProcessor,
  getSettings,
}: DocumentServices): PageEditor {
  // Reprocessing is serial, so that a second rotation starts from the result of the first.
  const reprocessingMutex = new Mutex();

  function editPages(documentId: string, edit: (pages: Page[]) => PageContent[]): Promise<void> {
    return repository.updateBatch(async (contents, draft) => {
      const document = findDocument(contents, documentId);
      if (!document) return null;
      const pages = edit(document.pages);
      if (pages.length === 0) return null;
      return { savedDocuments: [await buildRevision(adapters, draft, { ...document, pages })] };
    });
  }

  function getPages(documentId: string): Page[] {
    return findDocument(repository.getContents(), documentId)?.pages ?? [];
  }

  /**
   * Replaces each page for which `processPage` returns a result, and resolves with whether there
   * was one. The batch is locked only for the commit, so a rename or delete does not wait for OCR.
   */
  function reprocessPages(
    documentId: string,
    processPage: (draft: FileDraft, page: Page) => Promise<PageContent | null>,
  ): Promise<boolean> {
    async function reprocess(draft: FileDraft): Promise<boolean> {
      // By image, so that a result does not overwrite a page that was retaken meanwhile.
      const resultsByImagePath = new Map<string, PageContent>();
      for (const page of getPages(documentId)) {
        const isDeleted = !getPages(documentId).some(({ id }) => id === page.id);
        const result = isDeleted ? null : await processPage(draft, page);
        if (result) resultsByImagePath.set(page.imagePath, result);
      }
      if (resultsByImagePath.size === 0) return false;
      await editPages(documentId, (pages) =>
        pages.map((page) => resultsByImagePath.get(page.imagePath) ?? page),
      );
      return true;
    }

    return repository.runAsPending(documentId, () =>
      reprocessingMutex.runExclusive(() => repository.runWithDraft(reprocess)),
    );
  }

  async function recognizeAgain(
    draft: FileDraft,
    page: Page,
    ocrScript: Settings['ocrScript'],
  ): Promise<PageContent | null> {
    const result = await pageProcessor.recognizeText(draft, { ...page, ocrScript });
    return hasText(result) ? result : null;
  }

  return {
    async rotatePage(documentId, pageId) {
      await reprocessPages(documentId, async (draft, page) =>
        page.id === pageId ? pageProcessor.rotatePage(draft, page) : null,
      );
    },

    retryOcr: (documentId) =>
      reprocessPages(documentId, async (draft, page) =>
        hasText(page) ? null : recognizeAgain(draft, page, getSettings().ocrScript),
      ),

    recognizeInScript: (documentId, script) =>
      reprocessPages(documentId, (draft, page) => recognizeAgain(draft, page, script)),

    reorderPages: (documentId, pageIds) =>
      editPages(documentId, (pages) => [
        ...pageIds.flatMap((pageId) => pages.filter(({ id }) => id === pageId)),
        ...pages.filter(({ id }) => !pageIds.includes(id)),
      ]),

    deletePage: (documentId, pageId) =>
      editPages(documentId, (pages) => pages.filter(({ id }) => id !== pageId)),

    splitDocument: (documentId, pageId) =>
      repository.updateBatch(async (contents, draft) => {
        const document = findDocument(contents, documentId);
        const splitIndex = document?.pages.findIndex(({ id }) => id === pageId) ?? -1;
        if (!document || splitIndex < 1) return null;
        const firstPart = { ...document, pages: document.pages.slice(0, splitIndex) };
        const secondPart = createDocumentContent({
          id: adapters.createId(),
          scanNumber: contents.batch.nextScanNumber,
          createdAt: new Date().toISOString(),
          paperSize: document.paperSize,
          pages: document.pages.slice(splitIndex),
        });
        return {
          savedDocuments: [
            await buildRevision(adapters, draft, firstPart),
            await buildRevision(adapters, draft, secondPart),
          ],
        };
      }),
  };
}
