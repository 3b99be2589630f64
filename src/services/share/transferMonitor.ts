import type { ResponseEvent } from '../../platform/transferServer';
import { listDownloads, upsertRow } from './activityLog';
import type { ClearFlow } from './clearFlow';
import { createConnectionHelp } from './connectionHelp';
import { createDownloadTracker, type DownloadUpdate } from './downloadTracker';
import type { ShareDependencies } from './shareDependencies';
import type { ActivityRow, SharePhase, UpdateStatus } from './shareStatus';
import type { Snapshot } from './snapshot';

export interface TransferMonitor {
  /** `snapshot` is the one that the server was started with. */
  handleResponse(event: ResponseEvent, snapshot: Snapshot): void;
  handleServerStop(snapshot: Snapshot): void;
  handlePhaseChange(phase: SharePhase): void;
  hasDownloadInFlight(): boolean;
}

/** Turns server responses into the activity log, the connection help and the clear prompt. */
export function createTransferMonitor(
  { adapters: { createId }, batchStore }: ShareDependencies,
  clearFlow: ClearFlow,
  updateStatus: UpdateStatus,
): TransferMonitor {
  const downloadTracker = createDownloadTracker(createId);
  const connectionHelp = createConnectionHelp(updateStatus);
  let activity: ActivityRow[] = [];
  let isServing = false;

  function logRow(row: ActivityRow): void {
    activity = upsertRow(activity, row);
    updateStatus({ activity, downloads: listDownloads(activity) });
  }

  function logDownload(update: DownloadUpdate, { site }: Snapshot): void {
    const siteFile = site.documents.find(({ id }) => id === update.download.file) ?? site.zip;
    logRow({ kind: 'download', fileName: siteFile.downloadName, ...update });
  }

  function completeTransfer(clientIp: string, snapshot: Snapshot): void {
    const revisions = snapshot.documents.map(({ id, revisionId }) => ({ id, revisionId }));
    // A failure loses only the "Sent" marks, and must not withhold the Clear that frees space.
    batchStore
      .getState()
      .recordTransfer(revisions)
      .catch(() => {});
    clearFlow.offerClear({ clientIp, revisions, isServing });
  }

  function handleResponse(event: ResponseEvent, snapshot: Snapshot): void {
    const { route, phase, clientIp } = event;
    connectionHelp.recordRequest();
    if (route.kind === 'page') {
      const at = new Date().toISOString();
      if (phase === 'start') logRow({ kind: 'pageOpened', id: `page ${clientIp}`, clientIp, at });
      return;
    }

    const file = route.kind === 'zip' ? 'zip' : route.documentId;
    const update = downloadTracker.trackResponse(event, { file, snapshotId: snapshot.id });
    if (!update) return;
    if (phase === 'start') clearFlow.cancelCountdown();
    logDownload(update, snapshot);
    const { status, totalBytes } = update.download;
    // A size mismatch means that the zip was damaged on disk after it was built.
    if (route.kind === 'zip' && status === 'complete' && totalBytes === snapshot.zipBytes) {
      completeTransfer(clientIp, snapshot);
    }
  }

  function handlePhaseChange(phase: SharePhase): void {
    const wasServing = isServing;
    isServing = phase.kind === 'serving';
    if (phase.kind === 'serving') connectionHelp.schedule(`${phase.ip}:${phase.port}`);
    if (!wasServing) return;

    connectionHelp.cancel();
    if (phase.kind !== 'stopped') clearFlow.cancelCountdown();
    if (phase.kind === 'paused') {
      logRow({ kind: 'paused', id: createId(), at: new Date().toISOString() });
    }
  }

  return {
    handleResponse,
    handlePhaseChange,
    handleServerStop(snapshot) {
      downloadTracker.abortDownloads().forEach((update) => logDownload(update, snapshot));
    },
    hasDownloadInFlight: downloadTracker.hasResponseInFlight,
  };
}
