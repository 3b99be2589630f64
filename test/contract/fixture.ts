import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { findFreePort } from '../../dev/node/findFreePort';
import { createNodeFileSystem } from '../../dev/node/nodeFileSystem';
import type {
  ResponseEvent,
  ServerOptions,
  TransferServerEvent,
} from '../../src/platform/transferServer';
import { LOOPBACK_IP } from '../support/httpClient';
import type { HttpRequestOptions } from '../support/httpTypes';
import { IMPLEMENTATIONS, type ImplementationName } from './implementations';
import { writeSite } from './site';
import { waitUntil } from './waitUntil';

/** Has the characters that could break a path in the lighttpd config. */
const DATA_DIRECTORY_PREFIX = `pageferry "contract" 'é' #%20$-`;

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** A stopped server, a site in a temporary directory, a free port and a record of events. */
export async function createFixture(name: ImplementationName, zipBytes: Uint8Array) {
  const dataDirectory = await fs.mkdtemp(path.join(os.tmpdir(), DATA_DIRECTORY_PREFIX));
  const fileSystem = createNodeFileSystem(dataDirectory);
  const implementation = IMPLEMENTATIONS[name](fileSystem);
  const { server } = implementation;
  const site = await writeSite(fileSystem, zipBytes);
  const port = await findFreePort();
  const events: TransferServerEvent[] = [];
  server.onEvent((event) => events.push(event));

  const holdDownload = (target: string, options?: HttpRequestOptions) =>
    implementation.holdDownload(port, target, options);

  const getEvents = (phase: ResponseEvent['phase']) =>
    events.filter((event) => event.type === 'response').filter((event) => event.phase === phase);

  return {
    ...implementation,
    fileSystem,
    site,
    port,
    events,
    getEvents,
    holdDownload,
    sendRequest: async (target: string, options?: HttpRequestOptions) =>
      (await holdDownload(target, options)).finish(),
    startServer: (options?: Partial<ServerOptions>) =>
      server.start({ ip: LOOPBACK_IP, port, site, ...options }),
    async waitForEvents(phase: ResponseEvent['phase'], eventCount = 1) {
      await waitUntil(() => getEvents(phase).length >= eventCount);
      return getEvents(phase);
    },
    async dispose() {
      await server.stop();
      await fs.rm(dataDirectory, { recursive: true });
    },
  };
}
