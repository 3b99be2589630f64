import type { FileSystem } from '../../src/platform/fileSystem';
import type { ImageProcessor } from '../../src/platform/imageProcessor';
import type { KeyValueStorage } from '../../src/platform/keyValueStorage';
import type { Network } from '../../src/platform/network';
import type { PhotoSources } from '../../src/platform/photoSources';
import type { TextRecognizer } from '../../src/platform/textRecognizer';
import type { ServerOptions, TransferServerEvent } from '../../src/platform/transferServer';
import type { NodeAdapters } from '../node/createNodeAdapters';

// A page cannot write files or listen on a port, so the companion server does both for it:
//   POST /rpc/METHOD   MessagePack: the arguments in, an RpcResponse out
//   GET  /events       CompanionEvent, as server-sent events
//   GET  /files/PATH   a file of the app's private directory
//   GET  /samples/NAME a sample page

export interface BrowserOptions {
  /** Whether a dialog supplies photos, in place of the companion's photo sources. */
  hasPhotoDialog?: boolean;
  /** The system text size: 2 is 200%. */
  fontScale?: number;
  /** Makes every component that shows a page image throw while it renders. */
  hasRenderError?: boolean;
}

export interface Session extends BrowserOptions {
  /** The absolute path of the app's private directory. */
  rootPath: string;
}

export interface CompanionMethods
  extends
    Omit<FileSystem, 'resolveUri' | 'resolveAbsolutePath' | 'openReader' | 'openWriter'>,
    ImageProcessor,
    KeyValueStorage,
    PhotoSources,
    TextRecognizer,
    Pick<Network, 'getWifiAddress'>,
    Pick<NodeAdapters, 'writeTemporaryPhoto'> {
  getSession(): Promise<Session>;
  /** Both resolve with a handle. */
  openReader(path: string): Promise<string>;
  openWriter(path: string): Promise<string>;
  readChunk(handle: string, maxBytes: number): Promise<Uint8Array>;
  writeChunk(handle: string, bytes: Uint8Array): Promise<void>;
  closeFile(handle: string): Promise<void>;
  startServer(options: ServerOptions): Promise<void>;
  stopServer(): Promise<void>;
}

export interface RpcResponse {
  result?: unknown;
  errorMessage?: string;
}

export type CompanionEvent =
  | { type: 'server'; serverEvent: TransferServerEvent }
  /** Follows the last event of a server run. */
  | { type: 'serverStopped' }
  | { type: 'foreground'; isForeground: boolean };

export const RENDER_ERROR_MESSAGE = 'Render error injected by hasRenderError';
