import { Mutex } from 'async-mutex';

import type { CaptureJob } from '../../model/captureJob';
import type { DocumentServices } from '../documents/documentServices';
import type { StateAccess } from '../stateAccess';
import { processJobGroup, type JobListener } from './processJobGroup';
import {
  failJobs,
  listRunnableJobs,
  removeJobs,
  selectNextGroup,
  type JobGroup,
  type QueueState,
} from './queueState';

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
    onJobFailed: (job, failure) => setState(failJobs(getState(), [job], failure)),
  };

  async function deleteTemporaryFiles(): Promise<void> {
    // An open picker, or a job that could not be stored, may have its only copy of a photo there.
    const { failures, isPickerOpen } = getState();
    if (isPickerOpen || Object.values(failures).includes('saveFailed')) return;
    await services.adapters.fileSystem.deleteTemporaryFiles().catch(() => {});
  }

  /** Stores the attempt as an interruption first, because a crash would leave no chance to. */
  async function runResumedJob(job: CaptureJob, processJob: () => Promise<void>): Promise<void> {
    const { commitChange } = services.recordStorage;
    await commitChange({ jobs: [{ ...job, interruptionCount: job.interruptionCount + 1 }] });
    try {
      await processJob();
    } finally {
      if (getState().jobs.includes(job)) await commitChange({ jobs: [job] });
    }
  }

  async function runGroup(group: JobGroup): Promise<void> {
    const processGroup = () => processJobGroup(services, group, listener);
    try {
      await (group[0].isResumed ? runResumedJob(group[0], processGroup) : processGroup());
    } catch {
      // The later jobs also wait for Retry, so that the pages keep their order.
      setState(failJobs(getState(), listRunnableJobs(getState()), 'saveFailed'));
    }
  }

  async function drainQueue(): Promise<void> {
    for (let group = selectNextGroup(getState()); group; group = selectNextGroup(getState())) {
      await runGroup(group);
    }
    setState({ progress: null });
    await services.pageProcessor.runExclusive(deleteTemporaryFiles);
  }

  return {
    start: () => void mutex.runExclusive(drainQueue),
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
