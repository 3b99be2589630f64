import { createRouter, type FindResource } from '../../dev/server/router';
import type { FileSystem } from '../../src/platform/fileSystem';
import { parseBodyRange } from '../../src/platform/lighttpd/bodyRange';
import { COMMON_HEADERS, HTML_CONTENT_TYPE } from '../../src/platform/lighttpd/headers';
import { createServerEvents } from '../../src/platform/lighttpd/serverEvents';
import type {
  ResponseEvent,
  ServerOptions,
  TransferRoute,
  TransferServer,
} from '../../src/platform/transferServer';
import { createFileResponse } from '../support/httpFileResponse';
import type { HttpRequestOptions, HttpResponse } from '../support/httpTypes';

export const DEFAULT_CLIENT_IP = '192.168.1.40';

export type FakeRequestOptions = HttpRequestOptions & { clientIp?: string };

/** A response in flight. After it has ended, its methods write and emit nothing. */
export interface FakeDownload extends Omit<HttpResponse, 'body'> {
  /** Writes `byteCount` further bytes and emits 'progress'. */
  advance(byteCount: number): void;
  /** Writes the remaining bytes, emits 'end' and returns what the client received. */
  finish(): HttpResponse;
  /** Emits 'end' and returns what the client received. */
  abort(): HttpResponse;
}

export interface FakeTransferServer extends TransferServer {
  /** `start` rejects for these ports. */
  busyPorts: Set<number>;
  /** Null unless the server is listening. */
  getAddress(): { ip: string; port: number } | null;
  /** Receives a whole response. Rejects unless the server is listening. */
  sendRequest(target: string, options?: FakeRequestOptions): Promise<HttpResponse>;
  /** Emits 'start' and holds the response before its first body byte. */
  startDownload(target: string, options?: FakeRequestOptions): Promise<FakeDownload>;
  /** Stops listening and emits 'crash'. As with lighttpd, responses in flight get no 'end'. */
  crash(): void;
}

function lowercaseNames(headers: HttpResponse['headers']): HttpResponse['headers'] {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
}

export function createFakeTransferServer(fileSystem: FileSystem): FakeTransferServer {
  const { emitEvent, onEvent } = createServerEvents();
  const busyPorts = new Set<number>();
  const downloads = new Map<number, FakeDownload>();
  let run: (ServerOptions & { findResource: FindResource }) | null = null;

  /** Emits no events when `route` is null. */
  function openDownload(response: HttpResponse, clientIp: string, route: TransferRoute | null) {
    const { status, headers, body } = response;
    const bodyRange = parseBodyRange(body.length, headers['content-range']);
    let bytesWritten = 0;
    // Like a file descriptor, the lowest unused id is reused.
    let connectionId = 1;
    while (downloads.has(connectionId)) connectionId++;

    function writeBytes(byteCount: number, phase: ResponseEvent['phase']): HttpResponse {
      if (downloads.get(connectionId) === download) {
        if (phase === 'end') downloads.delete(connectionId);
        bytesWritten = Math.min(bytesWritten + byteCount, body.length);
        const fields = { phase, connectionId, clientIp, bytesWritten, ...bodyRange };
        if (route) emitEvent({ type: 'response', route, ...fields });
      }
      return { status, headers, body: body.subarray(0, bytesWritten) };
    }

    const download: FakeDownload = {
      status,
      headers,
      advance: (byteCount) => void writeBytes(byteCount, 'progress'),
      finish: () => writeBytes(body.length, 'end'),
      abort: () => writeBytes(0, 'end'),
    };
    downloads.set(connectionId, download);
    writeBytes(0, 'start');
    return download;
  }

  async function startDownload(target: string, options: FakeRequestOptions = {}) {
    const initialRun = run;
    if (!initialRun) throw new Error(`ECONNREFUSED: not listening, target '${target}'`);
    const { ip, port, site, findResource } = initialRun;
    const { method = 'GET', clientIp = DEFAULT_CLIENT_IP } = options;
    const requestHeaders = lowercaseNames({ host: `${ip}:${port}`, ...options.headers });

    const resource = findResource({ method, target, host: requestHeaders.host });
    const file = resource && (await fileSystem.readBytes(resource.filePath).catch(() => null));
    const response = file
      ? createFileResponse(file, requestHeaders)
      : { status: 404, headers: {}, body: await fileSystem.readBytes(site.notFoundPagePath) };
    if (run !== initialRun) throw new Error(`ECONNRESET: server stopped, target '${target}'`);

    const headers = lowercaseNames({
      ...COMMON_HEADERS,
      ...response.headers,
      ...(file && resource.headers),
      'content-type': file ? resource.contentType : HTML_CONTENT_TYPE,
      'content-length': String(response.body.length),
    });
    const body = method === 'HEAD' ? new Uint8Array() : response.body;
    const isReported = file && method === 'GET' && [200, 206].includes(response.status);
    const route = isReported ? resource.route : null;
    return openDownload({ status: response.status, headers, body }, clientIp, route);
  }

  return {
    busyPorts,
    onEvent,
    startDownload,
    sendRequest: async (target, options) => (await startDownload(target, options)).finish(),
    getAddress: () => run && { ip: run.ip, port: run.port },
    async start(options) {
      if (run) throw new Error('The transfer server is already running');
      if (busyPorts.has(options.port)) throw new Error(`EADDRINUSE: port ${options.port}`);
      run = { ...options, findResource: createRouter(options) };
    },
    async stop() {
      run = null;
      downloads.forEach((download) => download.abort());
    },
    crash() {
      if (!run) return;
      run = null;
      downloads.clear();
      emitEvent({ type: 'crash' });
    },
  };
}
