import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

const UUID_BYTES = 16;

/** By default uuid reads the global `crypto`, which Hermes lacks. */
export function createId(): string {
  return createUuid({ random: getRandomValues(new Uint8Array(UUID_BYTES)) });
}
