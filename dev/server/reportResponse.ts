import type { ServerResponse } from 'node:http';
import type { Readable } from 'node:stream';

import { parseBodyRange } from '../../src/platform/lighttpd/bodyRange';
import type { ResponseEvent } from '../../src/platform/transferServer';

const PROGRESS_INTERVAL_MS = 1000;

type ResponseIdentity = Pick<ResponseEvent, 'connectionId' | 'clientIp' | 'route'>;

/** Emits the events of one Node response, from the moment that `body` is piped into it. */
export function reportResponse(
  response: ServerResponse,
  body: Readable,
  identity: ResponseIdentity,
  emitEvent: (event: ResponseEvent) => void,
): void {
  const bodyRange = parseBodyRange(
    Number(response.getHeader('Content-Length')),
    response.getHeader('Content-Range')?.toString(),
  );
  let bytesQueued = 0;
  let bytesWritten = 0;

  function emitPhase(phase: ResponseEvent['phase']): void {
    emitEvent({ type: 'response', phase, ...identity, ...bodyRange, bytesWritten });
  }

  emitPhase('start');
  const progressTimer = setInterval(() => emitPhase('progress'), PROGRESS_INTERVAL_MS);
  body.on('data', (chunk: Buffer) => (bytesQueued += chunk.length));
  response.on('drain', () => (bytesWritten = bytesQueued));
  response.on('finish', () => (bytesWritten = bytesQueued));
  response.on('close', () => {
    clearInterval(progressTimer);
    emitPhase('end');
  });
}
