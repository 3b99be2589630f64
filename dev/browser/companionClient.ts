import { decode, encode } from '@msgpack/msgpack';

import type { Unsubscribe } from '../../src/platform/subscription';
import type { CompanionEvent, CompanionMethods, RpcResponse } from '../companion/protocol';

/** Unset in the static export, which the companion itself serves. */
export const COMPANION_ORIGIN = process.env.EXPO_PUBLIC_COMPANION_ORIGIN ?? location.origin;

const eventSource = new EventSource(`${COMPANION_ORIGIN}/events`);

async function callMethod(name: string, parameters: unknown[]): Promise<unknown> {
  const response = await fetch(`${COMPANION_ORIGIN}/rpc/${name}`, {
    method: 'POST',
    body: encode(parameters, { ignoreUndefined: true }).slice(),
  });
  const { result, errorMessage } = decode(await response.arrayBuffer()) as RpcResponse;
  if (errorMessage) throw new Error(errorMessage);
  return result;
}

/** Returns an object whose methods call the companion's methods of the same names. */
export function bindMethods<Name extends keyof CompanionMethods>(
  ...names: Name[]
): Pick<CompanionMethods, Name> {
  const entries = names.map((name) => [
    name,
    (...parameters: unknown[]) => callMethod(name, parameters),
  ]);
  return Object.fromEntries(entries);
}

export function onCompanionEvent<Type extends CompanionEvent['type']>(
  type: Type,
  listener: (event: Extract<CompanionEvent, { type: Type }>) => void,
): Unsubscribe {
  function handleMessage({ data }: MessageEvent<string>): void {
    const event = JSON.parse(data);
    if (event.type === type) listener(event);
  }
  eventSource.addEventListener('message', handleMessage);
  return () => eventSource.removeEventListener('message', handleMessage);
}
