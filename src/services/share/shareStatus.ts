import type { DownloadEvent, ShareSession } from '../../model/shareSession';

export type SnapshotFailure =
  /** The zip needs `requiredBytes`, which is `missingBytes` more than is free. */
  | { kind: 'noSpace'; requiredBytes: number; missingBytes: number }
  /** The zip would reach 4 GiB. A smaller selection can be shared. */
  | { kind: 'tooLarge' }
  /** A PDF could not be read, or the zip could not be written. */
  | { kind: 'zipFailed' };

export type ShareFailure = SnapshotFailure | { kind: 'noPort' } | { kind: 'serverCrashed' };

/** 'cleared' means that the session ended by itself, because no document was left to share. */
type StopReason = 'requested' | 'cleared';

export type SharePhase =
  | { kind: 'idle' }
  | { kind: 'checkingNetwork' }
  | { kind: 'preparing'; ip: string }
  | { kind: 'serving'; ip: string; port: number }
  | { kind: 'paused' }
  | { kind: 'noWifi' }
  | { kind: 'empty' }
  | ShareFailure
  | { kind: 'stopped'; reason: StopReason };

/** `at` is an ISO datetime. An update replaces the row that has the same `id`. */
export type ActivityRow =
  | { kind: 'pageOpened'; id: string; clientIp: string; at: string }
  | { kind: 'download'; id: string; fileName: string; download: DownloadEvent }
  | { kind: 'paused'; id: string; at: string };

/** What follows a complete zip download by `clientIp`. Every kind offers Clear and Keep. */
export type ClearPrompt = { clientIp: string; documentCount: number } & (
  { kind: 'confirm' } | { kind: 'countdown'; remainingSeconds: number } | { kind: 'failed' }
);

export interface ShareStatus extends ShareSession {
  /** Refines `state`. Its identity changes only with a lifecycle transition. */
  phase: SharePhase;
  /** The number of shared PDFs. */
  fileCount: number;
  /** The sum of their sizes. */
  totalBytes: number;
  /** From 0 to 1, while `phase` is 'preparing'. */
  zipProgress: number;
  /** Newest first. `downloads` holds the events of its download rows, oldest first. */
  activity: readonly ActivityRow[];
  isConnectionHelpVisible: boolean;
  clearPrompt: ClearPrompt | null;
}

export type UpdateStatus = (changes: Partial<ShareStatus>) => void;

export function createIdleStatus(port: number): ShareStatus {
  return {
    state: 'idle',
    ip: null,
    port,
    zipPath: null,
    zipBytes: 0,
    downloads: [],
    phase: { kind: 'idle' },
    fileCount: 0,
    totalBytes: 0,
    zipProgress: 0,
    activity: [],
    isConnectionHelpVisible: false,
    clearPrompt: null,
  };
}
