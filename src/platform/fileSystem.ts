export interface FileReader {
  /** Resolves with up to `maxBytes` further bytes, and with an empty array at the end of the file. */
  read(maxBytes: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's private scan directory. Every `path` is relative to it and uses forward slashes.
 *
 * No write is atomic. On the phone most operations block the JavaScript thread although they return
 * a promise, so a long loop must call `yieldToEventLoop`.
 */
export interface FileSystem {
  /** A URI that an image component can load. */
  resolveUri(path: string): string;
  /** A plain absolute path, without a scheme or percent-encoding. */
  resolveAbsolutePath(path: string): string;
  /** The names of the directory's entries. Empty if the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** The returned array starts at offset 0 of its buffer. */
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Creates missing parent directories and replaces an existing file. */
  writeFile(path: string, content: Uint8Array | string): Promise<void>;
  /** A later `read` also returns bytes that were appended after the end had been reached. */
  openReader(path: string): Promise<FileReader>;
  /** Creates missing parent directories and truncates an existing file. */
  openWriter(path: string): Promise<FileWriter>;
  /** Deletes a file, or a directory with its contents. Does nothing if `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /**
   * Moves a picker's temporary file to `path`, replacing any file there. Does nothing if
   * `sourceUri` no longer exists, so an interrupted move can be repeated.
   */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Deletes what the pickers, the scanner and the image libraries left outside this directory. */
  deleteTemporaryFiles(): Promise<void>;
  /** Null when the platform does not report it. */
  getFreeBytes(): Promise<number | null>;
}
