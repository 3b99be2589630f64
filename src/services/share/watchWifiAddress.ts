import type { Network } from '../../platform/network';

const POLL_INTERVAL_MS = 2000;

/**
 * Reports the address now and repeatedly until `signal` aborts, changed or not. It polls because
 * the system signals changes of the default network only, which may be cellular or a VPN.
 */
export function watchWifiAddress(
  network: Network,
  signal: AbortSignal,
  listener: (ip: string | null) => void,
): void {
  function checkAddress(): void {
    void network.getWifiAddress().then((ip) => {
      if (!signal.aborted) listener(ip);
    });
  }

  const timer = setInterval(checkAddress, POLL_INTERVAL_MS);
  const unsubscribe = network.onChange(checkAddress);
  signal.addEventListener('abort', () => {
    clearInterval(timer);
    unsubscribe();
  });
  checkAddress();
}
