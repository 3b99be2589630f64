import type { Mutex } from 'async-mutex';

import { sumPdfBytes, type DocumentRecord } from '../../model/document';
import type { Unsubscribe } from '../../platform/subscription';
import type { TransferServerEvent } from '../../platform/transferServer';
import { createClearFlow } from './clearFlow';
import type { ShareDependencies } from './shareDependencies';
import type { SharePhase, UpdateStatus } from './shareStatus';
import { createSnapshotServer } from './snapshotServer';
import { getNextPhase, getPhaseStatus, NETWORK_PHASES, type ShareEvent } from './stateMachine';
import { createTransferMonitor } from './transferMonitor';
import { watchWifiAddress } from './watchWifiAddress';

interface SessionOptions {
  /** Undefined for the whole batch. */
  documentIds: readonly string[] | undefined;
  /** Guards the transfer server, keep-awake and the snapshot files. */
  serverMutex: Mutex;
  updateStatus: UpdateStatus;
}

export interface SessionController {
  start(): void;
  retry(): void;
  stop(): Promise<void>;
  clearTransferred(): Promise<void>;
  keepTransferred(): void;
}

/** Runs the state machine for one visit to the Share screen: feeds it events and acts on phases. */
export function createSessionController(
  dependencies: ShareDependencies,
  { documentIds, serverMutex, updateStatus }: SessionOptions,
): SessionController {
  const { adapters, batchStore } = dependencies;
  const selectedIds = documentIds && new Set(documentIds);
  let documents: readonly DocumentRecord[] = [];
  let hasFoundDocuments = false;
  let phase: SharePhase = { kind: 'idle' };
  /** Aborted when the phase ends, which cancels whatever the phase started. */
  let phaseController = new AbortController();
  let lastTask = Promise.resolve();
  const subscriptions: Unsubscribe[] = [];

  const clearFlow = createClearFlow(dependencies, updateStatus);
  const monitor = createTransferMonitor(dependencies, clearFlow, updateStatus);
  const getDocuments = () => documents;
  const server = createSnapshotServer(dependencies, { getDocuments, monitor, updateStatus });

  function dispatchEvent(event: ShareEvent): void {
    const nextPhase = getNextPhase(phase, event);
    if (!nextPhase) return;
    phase = nextPhase;
    phaseController.abort();
    phaseController = new AbortController();

    enqueueTask((signal) => enterPhase(nextPhase, signal));
    if (NETWORK_PHASES.includes(phase.kind)) {
      watchWifiAddress(adapters.network, phaseController.signal, (ip) =>
        dispatchEvent(ip === null ? { type: 'addressMissing' } : { type: 'addressFound', ip }),
      );
    }
    monitor.handlePhaseChange(phase);
    updateStatus(getPhaseStatus(phase));
    checkDocuments();
  }

  /** Tasks run one at a time. The outcome of a task whose phase has ended is discarded. */
  function enqueueTask(task: (signal: AbortSignal) => Promise<ShareEvent | null>): void {
    const { signal } = phaseController;
    lastTask = serverMutex.runExclusive(async () => {
      const outcome = await task(signal);
      if (outcome && !signal.aborted) dispatchEvent(outcome);
    });
  }

  async function enterPhase(target: SharePhase, signal: AbortSignal): Promise<ShareEvent | null> {
    if (target.kind === 'serving') return null;
    await server.stop();
    if (target.kind === 'preparing') {
      await adapters.keepAwake.activate();
      return server.start(target.ip, signal);
    }
    await adapters.keepAwake.deactivate();
    if (target.kind === 'stopped') {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      await server.deleteSnapshot();
      await clearFlow.closePrompt();
    }
    return null;
  }

  /** Repeatable: the state machine ignores the events that do not apply to the current phase. */
  function checkDocuments(): void {
    if (!hasFoundDocuments) {
      dispatchEvent({ type: 'documentsMissing' });
    } else if (documents.length === 0) {
      const isDownloading = phase.kind === 'serving' && monitor.hasDownloadInFlight();
      if (!isDownloading) dispatchEvent({ type: 'documentsCleared' });
    } else if (phase.kind === 'serving') {
      const { ip, port } = phase;
      enqueueTask((signal) => server.refresh({ ip, port }, signal));
    } else {
      dispatchEvent({ type: 'documentsFound' });
    }
  }

  function handleBatchChange(): void {
    documents = batchStore.getState().documents.filter(({ id }) => selectedIds?.has(id) ?? true);
    hasFoundDocuments ||= documents.length > 0;
    updateStatus({ fileCount: documents.length, totalBytes: sumPdfBytes(documents) });
    checkDocuments();
  }

  function handleServerEvent(event: TransferServerEvent): void {
    const snapshot = server.getSnapshot();
    // Without a snapshot, the event belongs to the previous session, which is still stopping.
    if (!snapshot) return;
    if (event.type === 'crash') return dispatchEvent({ type: 'serverCrashed' });
    monitor.handleResponse(event, snapshot);
    if (event.phase === 'end') checkDocuments();
  }

  return {
    start() {
      subscriptions.push(
        batchStore.subscribe(handleBatchChange),
        adapters.transferServer.onEvent(handleServerEvent),
        adapters.appLifecycle.onForegroundChange((isForeground) =>
          dispatchEvent({ type: isForeground ? 'enteredForeground' : 'enteredBackground' }),
        ),
      );
      handleBatchChange();
      dispatchEvent({ type: 'startRequested' });
    },
    retry: () => dispatchEvent({ type: 'retryRequested' }),
    stop() {
      dispatchEvent({ type: 'stopRequested' });
      return lastTask;
    },
    clearTransferred: clearFlow.clearDocuments,
    keepTransferred: clearFlow.keepDocuments,
  };
}
