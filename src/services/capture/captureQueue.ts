import { Mutex } from 'async-mutex';

import type { CaptureJob, CaptureTarget } from '../../model/captureJob';
import { MAX_PAGES_PER_DOCUMENT } from '../../model/limits';
import type { DocumentServices } from '../documents/documentServices';
import type { StateAccess } from '../stateAccess';
import {
  failJobs,
  listFailedJobs,
  listUngroupedJobs,
  removeJobs,
  upsertJobs,
  type QueueState,
} from './queueState';
import { createQueueWorker } from './queueWorker';

const QUEUE_DIRECTORY = 'queue';

/** At this count, a job waits for Retry, so that a photo that crashes the app cannot lock it up. */
const MAX_INTERRUPTION_COUNT = 2;

export type Grouping = 'onePdf' | 'pdfPerPage';

export interface CaptureQueue {
  /** Resolves once the photos are stored durably, or are shown as failed. Processing follows. */
  enqueuePhotos(uris: readonly string[], target: CaptureTarget | null): Promise<void>;
  /** Continues the jobs that an earlier launch left. */
  resumeJobs(jobs: readonly CaptureJob[]): Promise<void>;
  /** Gives a target to the jobs that have none. */
  chooseGrouping(grouping: Grouping): Promise<void>;
  /** Without `jobIds`, these two act on every failed job. */
  retryFailedJobs(jobIds?: readonly string[]): Promise<void>;
  discardFailedJobs(jobIds?: readonly string[]): Promise<void>;
  /** Processes the runnable jobs in the background, and then deletes temporary files. */
  processJobs(): void;
  waitUntilIdle(): Promise<void>;
}

function getFileExtension(uri: string): string {
  return /\.\w{1,5}$/.exec(uri)?.[0] ?? '.jpg';
}

export function createCaptureQueue(
  services: DocumentServices,
  { getState, setState }: StateAccess<QueueState>,
): CaptureQueue {
  const { adapters, recordStorage } = services;
  const worker = createQueueWorker(services, { getState, setState });
  const mutex = new Mutex();
  let nextSequenceNumber = 1;

  /**
   * Records the jobs before it moves their photos, so that the next launch can finish the move.
   * `selectJobs` runs under the lock, so a double tap cannot submit a job twice.
   */
  function submitJobs(selectJobs: () => CaptureJob[], { isRecorded = false } = {}): Promise<void> {
    return mutex.runExclusive(async () => {
      const jobs = selectJobs();
      try {
        if (!isRecorded && jobs.length > 0) await recordStorage.commitChange({ jobs });
        for (const job of jobs) await adapters.fileSystem.importFile(job.sourceUri, job.photoPath);
        setState(upsertJobs(getState(), jobs));
      } catch {
        setState(failJobs(getState(), jobs, 'saveFailed'));
      }
      worker.start();
    });
  }

  function createJob(sourceUri: string, target: CaptureTarget | null): CaptureJob {
    const id = adapters.createId();
    return {
      id,
      sequenceNumber: nextSequenceNumber++,
      capturedAt: new Date().toISOString(),
      sourceUri,
      photoPath: `${QUEUE_DIRECTORY}/${id}${getFileExtension(sourceUri)}`,
      target,
      interruptionCount: 0,
    };
  }

  function selectFailedJobs(jobIds?: readonly string[]): CaptureJob[] {
    return listFailedJobs(getState()).filter(({ id }) => jobIds?.includes(id) ?? true);
  }

  function groupIntoDocuments(jobs: CaptureJob[]): CaptureJob[] {
    let documentId = '';
    return jobs.map((job, index) => {
      if (index % MAX_PAGES_PER_DOCUMENT === 0) documentId = adapters.createId();
      return { ...job, target: { kind: 'appendPage', documentId } };
    });
  }

  return {
    processJobs: worker.start,
    waitUntilIdle: worker.waitUntilIdle,

    enqueuePhotos: (uris, target) => submitJobs(() => uris.map((uri) => createJob(uri, target))),

    resumeJobs(storedJobs) {
      nextSequenceNumber = (storedJobs.at(-1)?.sequenceNumber ?? 0) + 1;
      const suspectJobs = storedJobs.filter(
        (job) => job.interruptionCount >= MAX_INTERRUPTION_COUNT,
      );
      setState(failJobs(getState(), suspectJobs, 'interrupted'));
      const jobs = storedJobs.filter((job) => job.interruptionCount < MAX_INTERRUPTION_COUNT);
      return submitJobs(() => jobs.map((job) => ({ ...job, isResumed: true })), {
        isRecorded: true,
      });
    },

    chooseGrouping: (grouping) =>
      submitJobs(() => {
        const jobs = listUngroupedJobs(getState());
        return grouping === 'onePdf'
          ? groupIntoDocuments(jobs)
          : jobs.map((job) => ({ ...job, target: { kind: 'newDocument' } }));
      }),

    retryFailedJobs: (jobIds) => submitJobs(() => selectFailedJobs(jobIds)),

    discardFailedJobs: (jobIds) =>
      mutex.runExclusive(async () => {
        const deletedJobs = selectFailedJobs(jobIds);
        await recordStorage.commitChange({ deletedJobs });
        setState(removeJobs(getState(), deletedJobs));
        worker.start();
      }),
  };
}
