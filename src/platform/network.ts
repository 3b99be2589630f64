import type { Unsubscribe } from './subscription';

export interface Network {
  /** The Wi-Fi IPv4 address, or null if there is no usable one. Never rejects. */
  getWifiAddress(): Promise<string | null>;
  /** Signals that the address may have changed. Not every change is signalled. */
  onChange(listener: () => void): Unsubscribe;
}
