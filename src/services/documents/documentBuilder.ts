import type { DocumentRecord, PageContent } from '../../model/document';
import { formatDefaultTitle } from '../../model/title';
import type { Adapters } from '../../platform/adapters';
import { writeSearchablePdf } from '../pdf/writeSearchablePdf';
import type { FileDraft } from '../storage/fileDraft';

/** A document without the fields that building its PDF determines. */
export interface DocumentContent extends Omit<
  DocumentRecord,
  'pages' | 'revisionId' | 'pdfPath' | 'pdfBytes' | 'pdfCrc32'
> {
  pages: PageContent[];
}

export function createDocumentContent(
  fields: Pick<DocumentContent, 'id' | 'scanNumber' | 'createdAt' | 'paperSize' | 'pages'>,
): DocumentContent {
  return {
    ...fields,
    title: formatDefaultTitle(fields.scanNumber),
    titleSource: 'default',
  };
}

/** Writes the PDF for `content` under a new name, and returns the record that would commit it. */
export async function buildRevision(
  { fileSystem, createId }: Pick<Adapters, 'fileSystem' | 'createId'>,
  draft: FileDraft,
  content: DocumentContent,
): Promise<DocumentRecord> {
  const pdfPath = await draft.allocatePath('pdf');
  const { pdfBytes, pdfCrc32 } = await writeSearchablePdf(fileSystem, pdfPath, content);
  return {
    ...content,
    pages: content.pages.map((page) => ({ ...page, documentId: content.id })),
    revisionId: createId(),
    pdfPath,
    pdfBytes,
    pdfCrc32,
  };
}
