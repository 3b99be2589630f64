import { findDocument } from '../../model/batch';
import type { CaptureTarget } from '../../model/captureJob';
import { countPages } from '../../model/document';
import {
  MAX_PAGES_PER_BATCH,
  MAX_PAGES_PER_DOCUMENT,
  MIN_FREE_BYTES_FOR_CAPTURE,
} from '../../model/limits';
import type { PhotoResult } from '../../platform/photoSources';
import type { DocumentServices } from '../documents/documentServices';
import type { StateAccess } from '../stateAccess';
import type { StoredRecords } from '../storage/recordFormat';
import type { CaptureQueue } from './captureQueue';
import { isAppendingTo, type QueueState } from './queueState';

export type CaptureSource = 'camera' | 'scanner' | 'photoPicker';

/** Why a capture could not start. */
export type CaptureBlocker =
  | 'cameraDenied'
  | `${CaptureSource}Unavailable`
  | 'storageAlmostFull'
  | 'batchFull'
  | 'documentFull';

export interface LauncherState extends QueueState {
  blocker: CaptureBlocker | null;
}

export interface CaptureLauncher {
  /** Checks the limits, opens `source` and queues its photos. Does nothing while one is open. */
  capturePhotos(source: CaptureSource, target?: CaptureTarget): Promise<void>;
  /** Continues the stored jobs, and queues the photos that an earlier launch did not. */
  resumeCapture(records: StoredRecords): Promise<void>;
}

const NEW_DOCUMENT: CaptureTarget = { kind: 'newDocument' };

/** Recovered files may predate `storedTarget`, so they never replace a page. */
function getRecoveryTarget(photoCount: number, storedTarget: CaptureTarget): CaptureTarget {
  // Only the camera adds to a document, and it returns one photo.
  if (photoCount > 1 || storedTarget.kind === 'newDocument') return NEW_DOCUMENT;
  return { kind: 'appendPage', documentId: storedTarget.documentId };
}

export function createCaptureLauncher(
  { adapters, repository, recordStorage }: DocumentServices,
  queue: CaptureQueue,
  { getState, setState }: StateAccess<LauncherState>,
): CaptureLauncher {
  const { photoSources, fileSystem } = adapters;

  function getRemainingPageCount(): number {
    const storedPageCount = countPages(repository.getContents().documents);
    return MAX_PAGES_PER_BATCH - storedPageCount - getState().jobs.length;
  }

  function isDocumentFull(documentId: string): boolean {
    const storedPageCount = findDocument(repository.getContents(), documentId)?.pages.length ?? 0;
    const queuedJobs = getState().jobs.filter((job) => isAppendingTo(job, documentId));
    return storedPageCount + queuedJobs.length >= MAX_PAGES_PER_DOCUMENT;
  }

  async function findBlocker(
    source: CaptureSource,
    target: CaptureTarget,
  ): Promise<CaptureBlocker | null> {
    if (target.kind !== 'replacePage' && getRemainingPageCount() <= 0) return 'batchFull';
    if (target.kind === 'appendPage' && isDocumentFull(target.documentId)) return 'documentFull';
    const freeBytes = await fileSystem.getFreeBytes();
    if (freeBytes !== null && freeBytes < MIN_FREE_BYTES_FOR_CAPTURE) return 'storageAlmostFull';
    if (source === 'photoPicker') return null;
    return (await photoSources.requestCameraPermission()) ? null : 'cameraDenied';
  }

  function launchSource(source: CaptureSource): Promise<PhotoResult> {
    switch (source) {
      case 'camera':
        return photoSources.launchCamera();
      case 'scanner':
        return photoSources.launchScanner(getRemainingPageCount());
      case 'photoPicker':
        return photoSources.launchPhotoPicker(getRemainingPageCount());
    }
  }

  function enqueuePhotos(uris: string[], target: CaptureTarget): Promise<void> {
    const needsGrouping = uris.length > 1 && target.kind === 'newDocument';
    return queue.enqueuePhotos(uris, needsGrouping ? null : target);
  }

  async function runCapture(
    source: CaptureSource,
    target: CaptureTarget,
  ): Promise<CaptureBlocker | null> {
    const blocker = await findBlocker(source, target);
    if (blocker) return blocker;
    try {
      await recordStorage.commitChange({ captureTarget: target });
    } catch {
      // A phone that cannot store this small record cannot store the photo either.
      return 'storageAlmostFull';
    }
    const result = await launchSource(source);
    if (result.status === 'captured') await enqueuePhotos(result.uris, target);
    return result.status === 'unavailable' ? `${source}Unavailable` : null;
  }

  /** While `isPickerOpen` is set, the queue leaves the pickers' temporary files alone. */
  async function runWithPickerOpen(task: () => Promise<void>): Promise<void> {
    if (getState().isPickerOpen) return;
    setState({ isPickerOpen: true, blocker: null });
    try {
      await task();
    } finally {
      setState({ isPickerOpen: false });
      queue.processJobs();
    }
  }

  return {
    capturePhotos: (source, target = NEW_DOCUMENT) =>
      runWithPickerOpen(async () => setState({ blocker: await runCapture(source, target) })),

    resumeCapture: ({ jobs, captureTarget = NEW_DOCUMENT }) =>
      runWithPickerOpen(async () => {
        await queue.resumeJobs(jobs);
        const pendingUris = await photoSources.takePendingPhotoUris();
        const newUris = pendingUris.filter((uri) => !jobs.some((job) => job.sourceUri === uri));
        await enqueuePhotos(newUris, getRecoveryTarget(newUris.length, captureTarget));
      }),
  };
}
