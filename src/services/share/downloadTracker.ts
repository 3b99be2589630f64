import type { DownloadEvent } from '../../model/shareSession';
import type { ResponseEvent } from '../../platform/transferServer';
import { countCoveredBytes, mergeRanges, type ByteRange } from './byteRanges';

/** Download managers test for Range support with one byte, and Safari with two. */
const MAX_PROBE_BYTES = 2;

/** One client's attempt to get one file, over any number of responses. */
interface Download extends Pick<DownloadEvent, 'clientIp' | 'file' | 'totalBytes'> {
  id: string;
  snapshotId: string;
  /** Null while the client has only probed. */
  reportedStatus: DownloadEvent['status'] | null;
  /** The bytes written by responses that have ended. */
  endedRanges: ByteRange[];
  /** The bytes written so far by each response in flight, by connection id. */
  activeRanges: Map<number, ByteRange>;
  /** Whether a response has ended short since the last one started. */
  isInterrupted: boolean;
}

interface DownloadSource {
  /** 'zip', or the id of a document. */
  file: string;
  snapshotId: string;
}

export interface DownloadUpdate {
  /** A client keeps its id for a file, unless it downloads that file twice at the same time. */
  id: string;
  download: DownloadEvent;
}

interface DownloadTracker {
  /** Returns null if `event` changes nothing that the user should see. */
  trackResponse(event: ResponseEvent, source: DownloadSource): DownloadUpdate | null;
  /** Call when the server has stopped. Keeps the written ranges, so that a client can resume. */
  abortDownloads(): DownloadUpdate[];
  hasResponseInFlight(): boolean;
}

function reportStatus(download: Download, status: DownloadEvent['status']): DownloadUpdate {
  download.reportedStatus = status;
  const { id, clientIp, file, totalBytes, endedRanges, activeRanges } = download;
  const bytesSent = countCoveredBytes([...endedRanges, ...activeRanges.values()]);
  const at = new Date().toISOString();
  return { id, download: { clientIp, file, bytesSent, totalBytes, status, at } };
}

function getStatus(download: Download): DownloadEvent['status'] {
  if (countCoveredBytes(download.endedRanges) === download.totalBytes) return 'complete';
  // Without an interruption, the client is between two of its ranges.
  return download.isInterrupted && download.activeRanges.size === 0 ? 'aborted' : 'started';
}

function isProbe({ contentLength, fileBytes }: ResponseEvent): boolean {
  return contentLength <= MAX_PROBE_BYTES && contentLength < fileBytes;
}

function applyResponse(download: Download, event: ResponseEvent): void {
  const writtenRange = { start: event.rangeStart, end: event.rangeStart + event.bytesWritten };
  if (event.phase === 'start') download.isInterrupted = false;
  if (event.phase === 'end') {
    download.activeRanges.delete(event.connectionId);
    download.endedRanges = mergeRanges([...download.endedRanges, writtenRange]);
    download.isInterrupted ||= event.bytesWritten < event.contentLength;
  } else {
    download.activeRanges.set(event.connectionId, writtenRange);
  }
}

export function createDownloadTracker(createId: () => string): DownloadTracker {
  const latestDownloads = new Map<string, Download>();
  const downloadsByConnection = new Map<number, Download>();

  /** A Range response continues the client's download. A whole-file response starts another. */
  function assignDownload(event: ResponseEvent, source: DownloadSource): Download {
    const { clientIp, rangeStart, contentLength, fileBytes } = event;
    const key = `${clientIp} ${source.file}`;
    const latest = latestDownloads.get(key);
    const isContinuation = latest?.snapshotId === source.snapshotId && contentLength < fileBytes;
    if (isContinuation && (latest.reportedStatus !== 'complete' || isProbe(event))) return latest;

    // The kernel accepts bytes that the client never gets, so a client may resume after 'complete'.
    const isResume = isContinuation && rangeStart + contentLength === fileBytes;
    const download: Download = {
      ...source,
      id: latest?.activeRanges.size === 0 ? latest.id : createId(),
      clientIp,
      totalBytes: fileBytes,
      reportedStatus: null,
      endedRanges: isResume ? [{ start: 0, end: rangeStart }] : [],
      activeRanges: new Map(),
      isInterrupted: false,
    };
    latestDownloads.set(key, download);
    return download;
  }

  return {
    trackResponse(event, source) {
      const { phase, connectionId } = event;
      if (phase === 'start') downloadsByConnection.set(connectionId, assignDownload(event, source));
      const download = downloadsByConnection.get(connectionId);
      if (!download) return null;
      if (phase === 'end') downloadsByConnection.delete(connectionId);

      applyResponse(download, event);
      if (download.reportedStatus === 'complete') return null;
      const status = getStatus(download);
      return isProbe(event) && status !== 'complete' ? null : reportStatus(download, status);
    },
    abortDownloads() {
      const downloads = new Set([...downloadsByConnection.values(), ...latestDownloads.values()]);
      downloadsByConnection.clear();
      for (const download of downloads) {
        // After a crash, the responses in flight report no 'end'.
        download.endedRanges.push(...download.activeRanges.values());
        download.activeRanges.clear();
      }
      return [...downloads]
        .filter(({ reportedStatus }) => reportedStatus === 'started')
        .map((download) => reportStatus(download, 'aborted'));
    },
    hasResponseInFlight: () => downloadsByConnection.size > 0,
  };
}
