import { Mutex } from 'async-mutex';

import type { DocumentServices } from '../documents/documentServices';
import type { StateAccess } from '../stateAccess';
import { processJobGroup, type JobListener } from './processJobGroup';
import { failJobs, removeJobs, selectNextGroup, type QueueState } from './queueState';

export interface QueueWorker {
  /** Processes the runnable jobs in the background. */
  start(): void;
  waitUntilIdle(): Promise<void>;
}

export function createQueueWorker(
  services: DocumentServices,
  { getState, setState }: StateAccess<QueueState>,
): QueueWorker {
  const mutex = new Mutex();

  const listener: JobListener = {
    onJobStarted(job) {
      const position = (getState().progress?.position ?? 0) + 1;
      setState({ progress: { stage: 'recognizing', job, position, thumbnailPath: null } });
    },
    onProgress(update) {
      const { progress } = getState();
      if (progress) setState({ progress: { ...progress, ...update } });
    },
    onJobsCompleted: (jobs) => setState(removeJobs(getState(), jobs)),
    onJobsFailed: (jobs, failure) => setState(failJobs(getState(), jobs, failure)),
  };

  async function deleteTemporaryFiles(): Promise<void> {
    // An open picker or a failed job may still have its only copy of a photo there.
    const { jobs, isPickerOpen } = getState();
    if (jobs.length > 0 || isPickerOpen) return;
    await services.adapters.fileSystem.deleteTemporaryFiles().catch(() => {});
  }

  async function drainQueue(): Promise<void> {
    for (let group = selectNextGroup(getState()); group; group = selectNextGroup(getState())) {
      await processJobGroup(services, group, listener);
    }
    setState({ progress: null });
    await services.pageProcessor.runExclusive(deleteTemporaryFiles);
  }

  return {
    start: () => void mutex.runExclusive(drainQueue),
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
