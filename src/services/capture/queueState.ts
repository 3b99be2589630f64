import type { CaptureJob, CaptureTarget } from '../../model/captureJob';
import { MAX_PAGES_PER_DOCUMENT } from '../../model/limits';

export type JobFailure = 'unreadableImage' | 'saveFailed' | 'batchFull' | 'interrupted';

export interface QueueProgress {
  stage: 'recognizing' | 'creatingPdf';
  job: CaptureJob;
  /** 1-based, among the jobs since the queue was last idle. */
  position: number;
  /** Null until the thumbnail is written. */
  thumbnailPath: string | null;
}

export interface QueueState {
  /** In queue order. */
  jobs: readonly CaptureJob[];
  /** By job id. A failed job keeps its photo until the user retries or discards it. */
  failures: Readonly<Record<string, JobFailure>>;
  progress: QueueProgress | null;
  /** True from a tap on a capture button until its photos are in the queue. */
  isPickerOpen: boolean;
}

export type RunnableJob = CaptureJob & { target: CaptureTarget };

/** Jobs that go into one document with one rebuild of its PDF. */
export type JobGroup = [RunnableJob, ...RunnableJob[]];

export function listRunnableJobs({ jobs, failures }: QueueState): RunnableJob[] {
  return jobs.filter((job): job is RunnableJob => job.target !== null && !failures[job.id]);
}

export function listFailedJobs({ jobs, failures }: QueueState): CaptureJob[] {
  return jobs.filter((job) => failures[job.id]);
}

/** The jobs that wait for the choice between one PDF and a PDF per page. */
export function listUngroupedJobs({ jobs, failures }: QueueState): CaptureJob[] {
  return jobs.filter((job) => job.target === null && !failures[job.id]);
}

export function isAppendingTo(job: CaptureJob, documentId: string): boolean {
  return job.target?.kind === 'appendPage' && job.target.documentId === documentId;
}

export function selectNextGroup(state: QueueState): JobGroup | null {
  const [first, ...others] = listRunnableJobs(state);
  if (!first) return null;
  const { target } = first;
  // Resumed jobs are committed one by one, which isolates a photo that crashes the app.
  if (target.kind !== 'appendPage' || first.isResumed) return [first];
  const siblings = others.filter((job) => isAppendingTo(job, target.documentId));
  return [first, ...siblings.slice(0, MAX_PAGES_PER_DOCUMENT - 1)];
}

type JobsUpdate = Pick<QueueState, 'jobs' | 'failures'>;

export function removeJobs(
  { jobs, failures }: JobsUpdate,
  removedJobs: readonly CaptureJob[],
): JobsUpdate {
  const removedIds = new Set(removedJobs.map(({ id }) => id));
  return {
    jobs: jobs.filter(({ id }) => !removedIds.has(id)),
    failures: Object.fromEntries(Object.entries(failures).filter(([id]) => !removedIds.has(id))),
  };
}

/** Adds or replaces `savedJobs`, and clears their failures. */
export function upsertJobs(state: JobsUpdate, savedJobs: readonly CaptureJob[]): JobsUpdate {
  const { jobs, failures } = removeJobs(state, savedJobs);
  return {
    jobs: [...jobs, ...savedJobs].sort((left, right) => left.sequenceNumber - right.sequenceNumber),
    failures,
  };
}

export function failJobs(
  state: JobsUpdate,
  failedJobs: readonly CaptureJob[],
  failure: JobFailure,
): JobsUpdate {
  const { jobs, failures } = upsertJobs(state, failedJobs);
  return {
    jobs,
    failures: { ...failures, ...Object.fromEntries(failedJobs.map(({ id }) => [id, failure])) },
  };
}

/** The number of runnable jobs behind the one in progress. */
export function countWaitingJobs(state: QueueState): number {
  const currentSequenceNumber = state.progress?.job.sequenceNumber ?? 0;
  return listRunnableJobs(state).filter((job) => job.sequenceNumber > currentSequenceNumber).length;
}
