import type { Server } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { createLighttpdTransferServer } from '../../dev/server/lighttpdTransferServer';
import { createNodeTransferServer } from '../../dev/server/nodeTransferServer';
import type { FileSystem } from '../../src/platform/fileSystem';
import type { TransferServer } from '../../src/platform/transferServer';
import { createFakeTransferServer } from '../fakes/fakeTransferServer';
import { isPortInUse, listenOnPort, LOOPBACK_IP, openHttpResponse } from '../support/httpClient';
import type { HttpRequestOptions, HttpResponse } from '../support/httpTypes';

/** A response whose client has stopped reading. */
export interface HeldDownload {
  headers: HttpResponse['headers'];
  finish(): HttpResponse | Promise<HttpResponse>;
  abort(): void;
}

/** A server, with the network through which a test reaches it. */
export interface Implementation {
  server: TransferServer;
  holdDownload(port: number, target: string, options?: HttpRequestOptions): Promise<HeldDownload>;
  occupyPort(port: number): Promise<Pick<Server, 'close'> | void>;
  isPortInUse(port: number, ip: string): Promise<boolean>;
  /** Absent for the express server, which has no process or thread of its own. */
  crash?(): void;
}

const loopbackNetwork: Omit<Implementation, 'server'> = {
  async holdDownload(port, target, options) {
    const response = await openHttpResponse({ port, path: target, ...options });
    const headers = response.headers as HttpResponse['headers'];
    return {
      headers,
      finish: async () => ({
        status: Number(response.statusCode),
        headers,
        body: await buffer(response),
      }),
      abort: () => response.destroy(),
    };
  },
  occupyPort: listenOnPort,
  isPortInUse,
};

function createLighttpd(fileSystem: FileSystem): Implementation {
  const server = createLighttpdTransferServer(fileSystem);
  const crash = () => process.kill(Number(server.getProcessId()), 'SIGKILL');
  return { ...loopbackNetwork, server, crash };
}

function createExpress(fileSystem: FileSystem): Implementation {
  return { ...loopbackNetwork, server: createNodeTransferServer(fileSystem) };
}

function createFake(fileSystem: FileSystem): Implementation {
  const server = createFakeTransferServer(fileSystem);
  return {
    server,
    async holdDownload(_port, target, options) {
      const download = await server.startDownload(target, { ...options, clientIp: LOOPBACK_IP });
      // A real socket buffers some bytes although its client reads none.
      download.advance(1);
      return download;
    },
    occupyPort: async (port) => void server.busyPorts.add(port),
    isPortInUse: async (port, ip) =>
      server.getAddress()?.port === port && server.getAddress()?.ip === ip,
    crash: server.crash,
  };
}

export const IMPLEMENTATIONS = {
  lighttpd: createLighttpd,
  express: createExpress,
  fake: createFake,
};

export type ImplementationName = keyof typeof IMPLEMENTATIONS;

export const IMPLEMENTATION_NAMES = Object.keys(IMPLEMENTATIONS) as ImplementationName[];
