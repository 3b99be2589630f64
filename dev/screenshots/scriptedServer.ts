import { EventEmitter, once } from 'node:events';

import type { FileSystem } from '../../src/platform/fileSystem';
import { createServerEvents } from '../../src/platform/lighttpd/serverEvents';
import type { TransferServer, TransferSite } from '../../src/platform/transferServer';
import type { DeviceBehavior, DeviceControls, ZipDownload } from './scenario';

const START_TIMEOUT_MS = 20_000;

interface ScriptedServer extends Pick<
  DeviceControls,
  'openReceiverPage' | 'downloadZip' | 'crashServer'
> {
  transferServer: TransferServer;
}

/** Opens no socket, and reports the responses that a scenario asks for. */
export function createScriptedServer(
  fileSystem: FileSystem,
  behavior: DeviceBehavior,
): ScriptedServer {
  const { emitEvent, onEvent } = createServerEvents();
  const lifecycle = new EventEmitter();
  let site: TransferSite | null = null;
  let startCount = 0;
  let nextConnectionId = 1;

  async function waitForSite(): Promise<TransferSite> {
    while (!site) await once(lifecycle, 'start', { signal: AbortSignal.timeout(START_TIMEOUT_MS) });
    return site;
  }

  async function emitResponse(kind: 'page' | 'zip', download: ZipDownload = {}): Promise<void> {
    const { clientIp = '192.168.1.40', fraction = 1, isAborted } = download;
    const { zip, indexPagePath } = await waitForSite();
    const fileBytes = (await fileSystem.readBytes(kind === 'zip' ? zip.path : indexPagePath))
      .length;
    const response = {
      type: 'response',
      connectionId: nextConnectionId++,
      clientIp,
      route: { kind },
      fileBytes,
      rangeStart: 0,
      contentLength: fileBytes,
    } as const;
    const phase = fraction === 1 || isAborted ? 'end' : 'progress';
    emitEvent({ ...response, phase: 'start', bytesWritten: 0 });
    emitEvent({ ...response, phase, bytesWritten: Math.ceil(fileBytes * fraction) });
  }

  return {
    transferServer: {
      onEvent,
      async start(options) {
        startCount += 1;
        if (startCount <= (behavior.busyPortCount ?? 0))
          throw new Error(`port ${options.port} is busy`);
        site = options.site;
        lifecycle.emit('start');
      },
      async stop() {
        site = null;
      },
    },
    openReceiverPage: (clientIp) => emitResponse('page', { clientIp }),
    downloadZip: (download) => emitResponse('zip', download),
    async crashServer() {
      await waitForSite();
      emitEvent({ type: 'crash' });
    },
  };
}
