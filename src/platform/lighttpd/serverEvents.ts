import type { TransferServer, TransferServerEvent } from '../transferServer';

interface ServerEvents extends Pick<TransferServer, 'onEvent'> {
  emitEvent(event: TransferServerEvent): void;
}

export function createServerEvents(): ServerEvents {
  const listeners = new Set<(event: TransferServerEvent) => void>();
  return {
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
