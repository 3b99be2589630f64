import type { DocumentRecord } from '../../model/document';
import { MAX_PORT } from '../../model/limits';
import type { ServerOptions } from '../../platform/transferServer';
import type { ShareDependencies } from './shareDependencies';
import type { SnapshotFailure, UpdateStatus } from './shareStatus';
import { buildSnapshot, deleteSite, isSnapshotCurrent, type Snapshot } from './snapshot';
import type { ShareEvent } from './stateMachine';
import type { TransferMonitor } from './transferMonitor';
import { waitForTimeout } from './waitForTimeout';

const FALLBACK_PORT_COUNT = 10;
/** A restart refuses connections for about a second, so a queue of scans must not chain them. */
const MIN_REFRESH_INTERVAL_MS = 5000;

type Address = Pick<ServerOptions, 'ip' | 'port'>;

interface SnapshotServerOptions {
  getDocuments(): readonly DocumentRecord[];
  monitor: TransferMonitor;
  updateStatus: UpdateStatus;
}

/** Calls must not overlap. None rejects: `start` and `refresh` resolve with their outcome. */
interface SnapshotServer {
  getSnapshot(): Snapshot | null;
  /** Reuses the snapshot and the port of the last run if it can, so that a browser can resume. */
  start(ip: string, signal: AbortSignal): Promise<ShareEvent>;
  /** Replaces an outdated snapshot, unless a download is in flight. */
  refresh(address: Address, signal: AbortSignal): Promise<ShareEvent | null>;
  stop(): Promise<void>;
  deleteSnapshot(): Promise<void>;
}

function listPorts(firstPort: number): number[] {
  const ports = Array.from({ length: FALLBACK_PORT_COUNT + 1 }, (_, index) => firstPort + index);
  return ports.filter((port) => port <= MAX_PORT);
}

export function createSnapshotServer(
  dependencies: ShareDependencies,
  { getDocuments, monitor, updateStatus }: SnapshotServerOptions,
): SnapshotServer {
  const { fileSystem, transferServer } = dependencies.adapters;
  let snapshot: Snapshot | null = null;
  let lastPort: number | undefined;

  async function replaceSnapshot(nextSnapshot: Snapshot | null): Promise<void> {
    if (snapshot) await deleteSite(fileSystem, snapshot.site);
    snapshot = nextSnapshot;
    updateStatus({ zipPath: snapshot?.site.zip.path ?? null, zipBytes: snapshot?.zipBytes ?? 0 });
  }

  async function tryListening({ ip, port }: Address): Promise<boolean> {
    if (!snapshot) return false;
    try {
      await transferServer.start({ ip, port, site: snapshot.site });
      lastPort = port;
      return true;
    } catch {
      return false;
    }
  }

  async function prepareSnapshot(signal: AbortSignal): Promise<SnapshotFailure | null> {
    const documents = getDocuments();
    if (signal.aborted || (snapshot && isSnapshotCurrent(snapshot, documents))) return null;
    // Deleting first needs space for one zip only.
    await replaceSnapshot(null);
    const onProgress = (zipProgress: number) => updateStatus({ zipProgress });
    const result = await buildSnapshot(dependencies, { documents, signal, onProgress });
    if (result.kind === 'built') {
      await replaceSnapshot(result.snapshot);
      return null;
    }
    // A change to the batch may have deleted a PDF that the build was about to read.
    return documents === getDocuments() ? result : prepareSnapshot(signal);
  }

  async function start(ip: string, signal: AbortSignal): Promise<ShareEvent> {
    const failure = await prepareSnapshot(signal);
    if (failure) return { type: 'preparationFailed', failure };

    const { port: configuredPort } = dependencies.settingsStore.getState().settings;
    for (const port of new Set([lastPort ?? configuredPort, ...listPorts(configuredPort)])) {
      if (signal.aborted) break;
      if (await tryListening({ ip, port })) return { type: 'serverStarted', port };
    }
    return { type: 'preparationFailed', failure: { kind: 'noPort' } };
  }

  async function stop(): Promise<void> {
    // A failed stop must not prevent releasing the screen and deleting the zip.
    await transferServer.stop().catch(() => {});
    if (snapshot) monitor.handleServerStop(snapshot);
  }

  /**
   * Stops the server as soon as `signal` aborts. Android suspends timers in the background, so the
   * build, and the stop that is queued behind it, could otherwise wait until the app returns.
   */
  async function buildWhileServing(signal: AbortSignal): ReturnType<typeof buildSnapshot> {
    let stopped = Promise.resolve();
    const handleAbort = () => (stopped = stop());
    signal.addEventListener('abort', handleAbort);
    const result = await buildSnapshot(dependencies, { documents: getDocuments(), signal });
    signal.removeEventListener('abort', handleAbort);
    await stopped;
    return result;
  }

  async function refresh(address: Address, signal: AbortSignal): Promise<ShareEvent | null> {
    const isBlocked = () => signal.aborted || monitor.hasDownloadInFlight();
    if (isBlocked() || !snapshot || isSnapshotCurrent(snapshot, getDocuments())) return null;

    // The outdated snapshot is served during the build, so a download may start meanwhile.
    const result = await buildWhileServing(signal);
    if (result.kind !== 'built') return isBlocked() ? null : { type: 'refreshFailed' };
    if (isBlocked()) {
      await deleteSite(fileSystem, result.snapshot.site);
      return null;
    }

    await stop();
    await replaceSnapshot(result.snapshot);
    if (signal.aborted || !(await tryListening(address))) return { type: 'refreshFailed' };
    await waitForTimeout(MIN_REFRESH_INTERVAL_MS, signal);
    return null;
  }

  return {
    start,
    refresh,
    stop,
    getSnapshot: () => snapshot,
    deleteSnapshot: () => replaceSnapshot(null),
  };
}
