import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BatchContents } from '../model/batch';
import { createDocumentEditor, type DocumentEditor } from '../services/documents/documentEditor';
import type { DocumentServices } from '../services/documents/documentServices';
import { createPageEditor, type PageEditor } from '../services/documents/pageEditor';

export type BatchState = BatchContents & DocumentEditor & PageEditor;

export function createBatchStore(services: DocumentServices): StoreApi<BatchState> {
  return createStore<BatchState>(() => ({
    batch: {
      id: services.adapters.createId(),
      documentIds: [],
      nextScanNumber: 1,
      lastTransferCompletedAt: null,
    },
    documents: [],
    ...createDocumentEditor(services),
    ...createPageEditor(services),
  }));
}
