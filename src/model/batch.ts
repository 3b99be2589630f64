import { z } from 'zod';

import type { ScanDocument } from './document';

export const batchSchema = z.object({
  id: z.uuid(),
  /** In scan order, oldest first. */
  documentIds: z.array(z.uuid()),
  nextScanNumber: z.int().positive(),
  lastTransferCompletedAt: z.iso.datetime().nullable(),
});

export type Batch = z.infer<typeof batchSchema>;

export interface BatchContents {
  batch: Batch;
  /** One for each of `batch.documentIds`, in order. An unchanged document keeps its identity. */
  documents: readonly ScanDocument[];
}

export function findDocument(
  contents: Pick<BatchContents, 'documents'>,
  documentId: string,
): ScanDocument | undefined {
  return contents.documents.find(({ id }) => id === documentId);
}
