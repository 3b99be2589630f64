import type { DocumentRevision } from '../../model/document';
import { AUTO_CLEAR_COUNTDOWN_SECONDS } from '../../model/limits';
import type { ShareDependencies } from './shareDependencies';
import type { ClearPrompt, UpdateStatus } from './shareStatus';

interface CompletedTransfer {
  clientIp: string;
  /** What the downloaded zip contained. */
  revisions: DocumentRevision[];
  /** False if the download was reported complete while the server was already stopping. */
  isServing: boolean;
}

export interface ClearFlow {
  offerClear(transfer: CompletedTransfer): void;
  /** Deletes the offered revisions. Does nothing unless a prompt is open. Never rejects. */
  clearDocuments(): Promise<void>;
  keepDocuments(): void;
  cancelCountdown(): void;
  /** Clears now if a countdown is running, and otherwise keeps. */
  closePrompt(): Promise<void>;
}

/** The only code in sharing that deletes documents. */
export function createClearFlow(
  { batchStore, settingsStore }: ShareDependencies,
  updateStatus: UpdateStatus,
): ClearFlow {
  let offer: { prompt: ClearPrompt; revisions: DocumentRevision[] } | null = null;
  let countdownTimer: ReturnType<typeof setTimeout> | undefined;
  let isClearing = false;

  function setOffer(nextOffer: typeof offer): void {
    offer = nextOffer;
    clearTimeout(countdownTimer);
    if (offer?.prompt.kind === 'countdown') countdownTimer = setTimeout(advanceCountdown, 1000);
    updateStatus({ clearPrompt: offer?.prompt ?? null });
  }

  // Counting ticks instead of reading the clock means that a clock change cannot shorten it.
  function advanceCountdown(): void {
    if (offer?.prompt.kind !== 'countdown') return;
    const remainingSeconds = offer.prompt.remainingSeconds - 1;
    if (remainingSeconds === 0) void clearDocuments();
    else setOffer({ ...offer, prompt: { ...offer.prompt, remainingSeconds } });
  }

  async function clearDocuments(): Promise<void> {
    if (!offer) return;
    const { revisions, prompt } = offer;
    isClearing = true;
    setOffer(null);
    try {
      await batchStore.getState().deleteRevisions(revisions);
    } catch {
      const { clientIp, documentCount } = prompt;
      setOffer({ revisions, prompt: { kind: 'failed', clientIp, documentCount } });
    } finally {
      isClearing = false;
    }
  }

  function offerClear({ clientIp, revisions, isServing }: CompletedTransfer): void {
    const currentIds = new Set(batchStore.getState().documents.map((record) => record.revisionId));
    const documentCount = revisions.filter(({ revisionId }) => currentIds.has(revisionId)).length;
    if (isClearing || documentCount === 0) return;

    const remainingSeconds = AUTO_CLEAR_COUNTDOWN_SECONDS;
    const prompt: ClearPrompt =
      isServing && settingsStore.getState().settings.autoClearAfterTransfer
        ? { kind: 'countdown', clientIp, documentCount, remainingSeconds }
        : { kind: 'confirm', clientIp, documentCount };
    setOffer({ prompt, revisions });
  }

  return {
    offerClear,
    clearDocuments,
    keepDocuments: () => setOffer(null),
    cancelCountdown() {
      if (offer?.prompt.kind === 'countdown') setOffer(null);
    },
    async closePrompt() {
      if (offer?.prompt.kind === 'countdown') await clearDocuments();
      else setOffer(null);
    },
  };
}
