import type { UpdateStatus } from './shareStatus';

const HELP_DELAY_MS = 30_000;

interface ConnectionHelp {
  /** Shows the help after a delay, unless a request has already reached `address`. */
  schedule(address: string): void;
  cancel(): void;
  recordRequest(): void;
}

export function createConnectionHelp(updateStatus: UpdateStatus): ConnectionHelp {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let currentAddress: string | undefined;
  let reachedAddress: string | undefined;

  function cancel(): void {
    clearTimeout(timer);
    updateStatus({ isConnectionHelpVisible: false });
  }

  return {
    cancel,
    schedule(address) {
      currentAddress = address;
      if (address === reachedAddress) return;
      timer = setTimeout(() => updateStatus({ isConnectionHelpVisible: true }), HELP_DELAY_MS);
    },
    recordRequest() {
      if (reachedAddress === currentAddress) return;
      reachedAddress = currentAddress;
      cancel();
    },
  };
}
