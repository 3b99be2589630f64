import type { Unsubscribe } from './subscription';

export interface SiteFile {
  path: string;
  /** The file name that the browser saves. It may contain any character. */
  downloadName: string;
}

/** What one server run serves. All paths are `FileSystem` paths. */
export interface TransferSite {
  /** Contains the two pages and the zip. The server may add its own working files to it. */
  directoryPath: string;
  indexPagePath: string;
  notFoundPagePath: string;
  zip: SiteFile;
  documents: (SiteFile & { id: string })[];
}

export type TransferRoute =
  { kind: 'page' } | { kind: 'zip' } | { kind: 'document'; documentId: string };

/** Reported for GET responses with status 200 or 206: one 'start', any 'progress', one 'end'. */
export interface ResponseEvent {
  type: 'response';
  phase: 'start' | 'progress' | 'end';
  /** Distinct among responses in flight. It can be reused after an 'end'. */
  connectionId: number;
  clientIp: string;
  route: TransferRoute;
  /** The size of the whole file. */
  fileBytes: number;
  /** The offset in the file of the first byte of the body. */
  rangeStart: number;
  contentLength: number;
  /** Body bytes that the kernel has accepted so far. */
  bytesWritten: number;
}

export type TransferServerEvent = ResponseEvent | { type: 'crash' };

export interface ServerOptions {
  ip: string;
  port: number;
  site: TransferSite;
}

/** Answers `GET /`, `GET /all.zip` and `GET /doc/<id>.pdf`. Callers never overlap start and stop. */
export interface TransferServer {
  /** Rejects if the port cannot be opened, or if the server is already running. */
  start(options: ServerOptions): Promise<void>;
  /** Ends the responses in flight and reports their 'end' before it resolves. Idempotent. */
  stop(): Promise<void>;
  onEvent(listener: (event: TransferServerEvent) => void): Unsubscribe;
}
