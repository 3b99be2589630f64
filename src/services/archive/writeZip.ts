import { Zip, type ZipInputFile } from 'fflate';
import { mergeUint8Arrays } from 'pdf-lib';

import type { FileSystem } from '../../platform/fileSystem';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { createBlockHeader, createZipInput, MAX_BLOCK_BYTES, type ZipEntry } from './zipEntry';

const READ_CHUNK_BYTES = 4 * MAX_BLOCK_BYTES;

interface ZipOptions {
  entries: readonly ZipEntry[];
  signal: AbortSignal;
  onProgress(bytesWritten: number): void;
}

export class DamagedSourceError extends Error {
  constructor(
    readonly entry: ZipEntry,
    bytesRead: number,
  ) {
    super(
      `sourcePath '${entry.sourcePath}' must have ${entry.sourceBytes} bytes, read ${bytesRead}`,
    );
  }
}

/** Rejects if the file's size is not `sourceBytes`, because its stored CRC-32 is then wrong too. */
async function readChunks(
  fileSystem: FileSystem,
  entry: ZipEntry,
  consumeChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const reader = await fileSystem.openReader(entry.sourcePath).catch(() => {
    throw new DamagedSourceError(entry, 0);
  });
  let bytesRead = 0;
  try {
    let chunk = await reader.read(READ_CHUNK_BYTES);
    while (chunk.length > 0) {
      bytesRead += chunk.length;
      await consumeChunk(chunk);
      chunk = await reader.read(READ_CHUNK_BYTES);
    }
  } finally {
    await reader.close();
  }
  if (bytesRead !== entry.sourceBytes) throw new DamagedSourceError(entry, bytesRead);
}

function pushBlocks(input: ZipInputFile, chunk: Uint8Array): void {
  for (let offset = 0; offset < chunk.length; offset += MAX_BLOCK_BYTES) {
    const block = chunk.subarray(offset, offset + MAX_BLOCK_BYTES) as Uint8Array<ArrayBuffer>;
    input.ondata?.(null, createBlockHeader(block.length, false), false);
    input.ondata?.(null, block, false);
  }
}

/**
 * Streams `entries` to `outputPath` and resolves with the size of the zip. No JavaScript reads the
 * content: it is framed as uncompressed deflate blocks, and each entry supplies its CRC-32.
 * Rejects when `signal` aborts. After a rejection, the caller deletes the partial file.
 */
export async function writeZip(
  fileSystem: FileSystem,
  outputPath: string,
  { entries, signal, onProgress }: ZipOptions,
): Promise<number> {
  const writer = await fileSystem.openWriter(outputPath);
  const pendingParts: Uint8Array[] = [];
  const zip = new Zip((error, part) => {
    if (error) throw error;
    pendingParts.push(part);
  });
  let bytesWritten = 0;

  async function flushParts(): Promise<void> {
    await yieldToEventLoop();
    if (signal.aborted) throw new Error(`signal aborted while writing '${outputPath}'`);
    const bytes = mergeUint8Arrays(pendingParts.splice(0));
    await writer.write(bytes);
    bytesWritten += bytes.length;
    onProgress(bytesWritten);
  }

  try {
    for (const entry of entries) {
      const input = createZipInput(entry);
      zip.add(input);
      await readChunks(fileSystem, entry, async (chunk) => {
        pushBlocks(input, chunk);
        await flushParts();
      });
      input.ondata?.(null, createBlockHeader(0, true), true);
    }
    await yieldToEventLoop();
    zip.end();
    await flushParts();
  } finally {
    await writer.close();
  }
  return bytesWritten;
}
