import { findDocument } from '../../model/batch';
import type { DocumentRecord, DocumentRevision, ScanDocument } from '../../model/document';
import { MAX_PAGES_PER_DOCUMENT, MAX_TITLE_LENGTH } from '../../model/limits';
import { getTitleLength, normalizeTitle, validateTitle } from '../../model/title';
import { buildRevision } from './documentBuilder';
import type { DocumentServices } from './documentServices';

/** Operations on whole documents. Each is atomic, and ignores documents that no longer exist. */
export interface DocumentEditor {
  renameDocument(documentId: string, title: string): Promise<void>;
  /** Like `renameDocument`, but leaves a title that the user typed. */
  applySuggestedTitle(documentId: string, title: string): Promise<void>;
  /** Moves all pages, in scan order, into the oldest of the documents. */
  mergeDocuments(documentIds: readonly string[]): Promise<void>;
  /** Rebuilds a damaged PDF from its pages, at most once for each document in one launch. */
  repairPdf(pdfPath: string): Promise<void>;
  deleteDocuments(documentIds: readonly string[]): Promise<void>;
  /** Deletes the documents that are still at the given revisions. */
  deleteRevisions(revisions: readonly DocumentRevision[]): Promise<void>;
  /** Records a complete download of a zip that contained `revisions`. */
  recordTransfer(revisions: readonly DocumentRevision[]): Promise<void>;
}

function filterByRevision(
  documents: readonly ScanDocument[],
  revisions: readonly DocumentRevision[],
): ScanDocument[] {
  const revisionIds = new Set(revisions.map(({ revisionId }) => revisionId));
  return documents.filter(({ revisionId }) => revisionIds.has(revisionId));
}

export function createDocumentEditor({ adapters, repository }: DocumentServices): DocumentEditor {
  const repairedDocumentIds = new Set<string>();

  async function setTitle(
    documentId: string,
    input: string,
    titleSource: DocumentRecord['titleSource'],
  ): Promise<void> {
    if (validateTitle(input)) {
      throw new RangeError(
        `title must have 1 to ${MAX_TITLE_LENGTH} characters, received ${getTitleLength(input)}`,
      );
    }
    const title = normalizeTitle(input);
    await repository.updateBatch(async (contents, draft) => {
      const document = findDocument(contents, documentId);
      if (!document || document.title === title) return null;
      if (titleSource === 'suggested' && document.titleSource === 'typed') return null;
      // The title is also in the PDF's metadata.
      const renamed = await buildRevision(adapters, draft, { ...document, title, titleSource });
      return { savedDocuments: [renamed] };
    });
  }

  return {
    renameDocument: (documentId, title) => setTitle(documentId, title, 'typed'),

    applySuggestedTitle: (documentId, title) => setTitle(documentId, title, 'suggested'),

    mergeDocuments: (documentIds) =>
      repository.updateBatch(async ({ documents }, draft) => {
        const [oldest, ...others] = documents.filter(({ id }) => documentIds.includes(id));
        if (!oldest || others.length === 0) return null;
        const pages = [oldest, ...others].flatMap((document) => document.pages);
        if (pages.length > MAX_PAGES_PER_DOCUMENT) {
          throw new RangeError(
            `merged page count must be at most ${MAX_PAGES_PER_DOCUMENT}, received ${pages.length}`,
          );
        }
        return {
          savedDocuments: [await buildRevision(adapters, draft, { ...oldest, pages })],
          deletedDocumentIds: others.map(({ id }) => id),
        };
      }),

    repairPdf: (pdfPath) =>
      repository.updateBatch(async ({ documents }, draft) => {
        const document = documents.find((candidate) => candidate.pdfPath === pdfPath);
        if (!document || repairedDocumentIds.has(document.id)) return null;
        const repaired = await buildRevision(adapters, draft, document);
        repairedDocumentIds.add(document.id);
        return { savedDocuments: [repaired] };
      }),

    deleteDocuments: (documentIds) =>
      repository.updateBatch(async () => ({ deletedDocumentIds: [...documentIds] })),

    deleteRevisions: (revisions) =>
      repository.updateBatch(async ({ documents }) => ({
        deletedDocumentIds: filterByRevision(documents, revisions).map(({ id }) => id),
      })),

    recordTransfer: (revisions) =>
      repository.recordTransfer(revisions.map(({ revisionId }) => revisionId)),
  };
}
