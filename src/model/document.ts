import { z } from 'zod';

import { settingsSchema } from './settings';

// Paths are relative to the app's private directory, whose location can change on iOS.

const pageSchema = z.object({
  id: z.uuid(),
  documentId: z.uuid(),
  /** The upright JPEG that is shown, recognised and embedded in the PDF. */
  imagePath: z.string(),
  thumbnailPath: z.string(),
  /** The JPEG before any rotation. Each rotation starts from it, so losses do not accumulate. */
  sourceImagePath: z.string(),
  /** Clockwise rotation from `sourceImagePath` to `imagePath`. */
  rotationDegrees: z.literal([0, 90, 180, 270]),
  width: z.int().positive(),
  height: z.int().positive(),
  /** The script that recognition was asked for. A rotation asks for it again. */
  ocrScript: settingsSchema.shape.ocrScript,
  /** Empty when recognition failed or found nothing. */
  text: z.string(),
  /** The file that holds this page's `TextBlock[]`. */
  blocksPath: z.string(),
});

export const documentRecordSchema = z.object({
  id: z.uuid(),
  scanNumber: z.int().positive(),
  title: z.string().min(1),
  titleSource: z.enum(['default', 'suggested', 'typed']),
  createdAt: z.iso.datetime(),
  pages: z.array(pageSchema).min(1),
  paperSize: settingsSchema.shape.paperSize,
  /** Identifies the content of the PDF. Every rebuild assigns a new one. */
  revisionId: z.uuid(),
  pdfPath: z.string(),
  pdfBytes: z.int().positive(),
  /** Unsigned CRC-32 of the PDF, so that building the zip does not compute it again. */
  pdfCrc32: z.uint32(),
});

export type Page = z.infer<typeof pageSchema>;
/** A page that is not yet assigned to a document. */
export type PageContent = Omit<Page, 'documentId'>;
export type RotationDegrees = Page['rotationDegrees'];
export type DocumentRecord = z.infer<typeof documentRecordSchema>;
export type OcrStatus = 'pending' | 'done' | 'failed';
export type DocumentRevision = Pick<DocumentRecord, 'id' | 'revisionId'>;

/** A stored record with its derived fields. Named apart from the DOM's global `Document`. */
export interface ScanDocument extends DocumentRecord {
  ocrStatus: OcrStatus;
  fullText: string;
  /** The revision that was last transferred in a complete zip download. */
  sentRevisionId?: string;
}

export function hasText(page: Pick<Page, 'text'>): boolean {
  return page.text !== '';
}

/** `ocrStatus` is never stored, so no document is left 'pending' by a terminated process. */
export function deriveDocument(record: DocumentRecord, isRecognizing = false): ScanDocument {
  const settledStatus = record.pages.every(hasText) ? 'done' : 'failed';
  return {
    ...record,
    ocrStatus: isRecognizing ? 'pending' : settledStatus,
    fullText: record.pages.map((page) => page.text).join('\n\n'),
  };
}

/** Whether the document was transferred and has not changed since. */
export function isSent({ sentRevisionId, revisionId }: ScanDocument): boolean {
  return sentRevisionId === revisionId;
}

export function sumPdfBytes(records: readonly Pick<DocumentRecord, 'pdfBytes'>[]): number {
  return records.reduce((total, record) => total + record.pdfBytes, 0);
}

export function countPages(records: readonly Pick<DocumentRecord, 'pages'>[]): number {
  return records.reduce((total, record) => total + record.pages.length, 0);
}

export function listFilePaths(record: DocumentRecord): string[] {
  const pagePaths = record.pages.flatMap((page) => [
    page.imagePath,
    page.sourceImagePath,
    page.thumbnailPath,
    page.blocksPath,
  ]);
  return [record.pdfPath, ...pagePaths];
}
