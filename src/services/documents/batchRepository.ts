import { Mutex } from 'async-mutex';

import type { Batch, BatchContents } from '../../model/batch';
import type { CaptureJob } from '../../model/captureJob';
import {
  deriveDocument,
  isSent,
  listFilePaths,
  type DocumentRecord,
  type ScanDocument,
} from '../../model/document';
import type { Adapters } from '../../platform/adapters';
import type { StateAccess } from '../stateAccess';
import {
  createFileDraft,
  listDraftFileNames,
  releaseDraftFiles,
  type FileDraft,
} from '../storage/fileDraft';
import type { StoredRecords } from '../storage/recordFormat';
import type { RecordStorage } from '../storage/recordStorage';

export interface BatchUpdate {
  /** New or changed documents. New ones go to the end of the batch. */
  savedDocuments?: DocumentRecord[];
  deletedDocumentIds?: string[];
  /** The jobs whose pages are in `savedDocuments`. They leave the queue in the same commit. */
  completedJobs?: CaptureJob[];
}

/** Keeps the batch in memory, its records and its files consistent with each other. */
export interface BatchRepository {
  getContents(): BatchContents;
  hydrate(records: StoredRecords): Promise<void>;
  /** Runs `task`, then deletes the files of its draft that were not committed. */
  runWithDraft<Result>(task: (draft: FileDraft) => Promise<Result>): Promise<Result>;
  /** Shows the document as 'pending' until `task` settles. */
  runAsPending<Result>(documentId: string, task: () => Promise<Result>): Promise<Result>;
  /** Commits what `prepareUpdate` returns. No other update runs in between. */
  updateBatch(
    prepareUpdate: (contents: BatchContents, draft: FileDraft) => Promise<BatchUpdate | null>,
  ): Promise<void>;
  /** Commits the time of a transfer, and marks the documents at `revisionIds` as sent. */
  recordTransfer(revisionIds: readonly string[]): Promise<void>;
}

interface Dependencies extends StateAccess<BatchContents> {
  adapters: Pick<Adapters, 'fileSystem' | 'createId'>;
  recordStorage: RecordStorage;
}

/** Returns `batch` with the fields that follow from `documents`, which are in scan order. */
function describeDocuments(batch: Batch, documents: readonly DocumentRecord[]): Batch {
  return {
    ...batch,
    documentIds: documents.map(({ id }) => id),
    nextScanNumber: Math.max(batch.nextScanNumber, (documents.at(-1)?.scanNumber ?? 0) + 1),
  };
}

function replaceDocuments<Document extends DocumentRecord>(
  documents: readonly Document[],
  savedDocuments: readonly Document[],
  deletedIds: readonly string[] = [],
): Document[] {
  const documentsById = new Map(documents.map((document) => [document.id, document]));
  savedDocuments.forEach((document) => documentsById.set(document.id, document));
  deletedIds.forEach((id) => documentsById.delete(id));
  return [...documentsById.values()];
}

function markAsSent(
  documents: readonly ScanDocument[],
  revisionIds: readonly string[],
): ScanDocument[] {
  const sentIds = new Set(revisionIds);
  return documents.map((document) =>
    sentIds.has(document.revisionId)
      ? { ...document, sentRevisionId: document.revisionId }
      : document,
  );
}

export function createBatchRepository({
  adapters,
  recordStorage,
  getState,
  setState,
}: Dependencies): BatchRepository {
  const mutex = new Mutex();
  const committedPaths = new Set<string>();
  /** Has one entry for each unsettled `runAsPending` call. */
  const pendingDocumentIds: string[] = [];

  const toDocument = (record: DocumentRecord) =>
    deriveDocument(record, pendingDocumentIds.includes(record.id));

  function refreshOcrStatus(documentId: string): void {
    const { documents } = getState();
    const refreshed = documents.filter(({ id }) => id === documentId).map(toDocument);
    if (refreshed.length > 0) setState({ documents: replaceDocuments(documents, refreshed) });
  }

  async function commitUpdate({
    savedDocuments = [],
    deletedDocumentIds = [],
    completedJobs,
  }: BatchUpdate): Promise<void> {
    const previous = getState();
    const affectedIds = new Set([...savedDocuments.map(({ id }) => id), ...deletedDocumentIds]);
    const affectedDocuments = previous.documents.filter(({ id }) => affectedIds.has(id));
    const savedPaths = new Set(savedDocuments.flatMap(listFilePaths));
    const obsoletePaths = [...new Set(affectedDocuments.flatMap(listFilePaths))].filter(
      (path) => !savedPaths.has(path),
    );

    const hasNewDocument = affectedDocuments.length < affectedIds.size;
    const batch =
      hasNewDocument || deletedDocumentIds.length > 0
        ? describeDocuments(
            previous.batch,
            replaceDocuments(previous.documents, savedDocuments, deletedDocumentIds),
          )
        : undefined;

    await recordStorage.commitChange(
      {
        batch,
        documents: savedDocuments,
        deletedDocumentIds,
        deletedJobs: completedJobs,
        obsoletePaths,
      },
      () => {
        obsoletePaths.forEach((path) => committedPaths.delete(path));
        savedPaths.forEach((path) => committedPaths.add(path));
        setState({
          batch: batch ?? previous.batch,
          documents: replaceDocuments(
            getState().documents,
            savedDocuments.map(toDocument),
            deletedDocumentIds,
          ),
        });
      },
    );
  }

  function commitTransfer(revisionIds: readonly string[]): Promise<void> {
    const previous = getState();
    const batch = { ...previous.batch, lastTransferCompletedAt: new Date().toISOString() };
    const earlierIds = previous.documents.filter(isSent).map(({ revisionId }) => revisionId);
    const sentRevisionIds = [...new Set([...earlierIds, ...revisionIds])];
    return recordStorage.commitChange({ batch, sentRevisionIds }, () =>
      setState({ batch, documents: markAsSent(getState().documents, revisionIds) }),
    );
  }

  async function runWithDraft<Result>(
    task: (draft: FileDraft) => Promise<Result>,
  ): Promise<Result> {
    const draft = createFileDraft(adapters);
    try {
      return await task(draft);
    } finally {
      await releaseDraftFiles(adapters.fileSystem, draft.fileNames, committedPaths);
    }
  }

  return {
    getContents: getState,
    runWithDraft,

    async hydrate({ batch = getState().batch, documents, sentRevisionIds = [] }) {
      documents.flatMap(listFilePaths).forEach((path) => committedPaths.add(path));
      const abandonedFileNames = await listDraftFileNames(adapters.fileSystem);
      await releaseDraftFiles(adapters.fileSystem, abandonedFileNames, committedPaths);
      setState({
        batch: describeDocuments(batch, documents),
        documents: markAsSent(documents.map(toDocument), sentRevisionIds),
      });
    },

    async runAsPending(documentId, task) {
      pendingDocumentIds.push(documentId);
      refreshOcrStatus(documentId);
      try {
        return await task();
      } finally {
        pendingDocumentIds.splice(pendingDocumentIds.indexOf(documentId), 1);
        refreshOcrStatus(documentId);
      }
    },

    updateBatch: (prepareUpdate) =>
      mutex.runExclusive(() =>
        runWithDraft(async (draft) => {
          const update = await prepareUpdate(getState(), draft);
          if (update) await commitUpdate(update);
        }),
      ),

    recordTransfer: (revisionIds) => mutex.runExclusive(() => commitTransfer(revisionIds)),
  };
}
