import type { i18n } from 'i18next';

import type { BatchContents } from '../../model/batch';
import type { DocumentRevision } from '../../model/document';
import type { Settings } from '../../model/settings';
import type { Adapters } from '../../platform/adapters';
import type { Unsubscribe } from '../../platform/subscription';

interface SharedBatch extends Pick<BatchContents, 'documents'> {
  recordTransfer(revisions: DocumentRevision[]): Promise<void>;
  /** Deletes only the documents that are still at the given revision. */
  deleteRevisions(revisions: DocumentRevision[]): Promise<void>;
  repairPdf(pdfPath: string): Promise<void>;
}

export interface ShareDependencies {
  adapters: Pick<
    Adapters,
    'appLifecycle' | 'createId' | 'fileSystem' | 'keepAwake' | 'network' | 'transferServer'
  >;
  batchStore: { getState(): SharedBatch; subscribe(listener: () => void): Unsubscribe };
  settingsStore: { getState(): { settings: Pick<Settings, 'port' | 'autoClearAfterTransfer'> } };
  i18n: i18n;
}
