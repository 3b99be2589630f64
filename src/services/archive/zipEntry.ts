import type { ZipInputFile } from 'fflate';

import { clamp } from '../clamp';
import { countUtf8Bytes } from './fileNames';

export interface ZipEntry {
  fileName: string;
  sourcePath: string;
  sourceBytes: number;
  sourceCrc32: number;
  modifiedAt: Date;
}

/** fflate writes no Zip64 records, so sizes and offsets must fit in 32 bits. */
export const MAX_ZIP_BYTES = 2 ** 32 - 1;
export const MAX_BLOCK_BYTES = 0xffff;

const BLOCK_HEADER_BYTES = 5;
/** The local header, the data descriptor and the central directory header, without the name. */
const ENTRY_HEADER_BYTES = 30 + 16 + 46;
const END_RECORD_BYTES = 22;

const DEFLATE_METHOD = 8;
const UNIX_HOST = 3;
const REGULAR_FILE_MODE = 0o100644;

/** A wrong device clock can give a date that the zip format cannot store. */
function clampToZipDate(date: Date): number {
  const earliestMs = new Date(1980, 0, 1).getTime();
  const latestMs = new Date(2099, 11, 31).getTime();
  return clamp(date.getTime(), earliestMs, latestMs);
}

export function createZipInput(entry: ZipEntry): ZipInputFile {
  return {
    filename: entry.fileName,
    size: entry.sourceBytes,
    crc: entry.sourceCrc32,
    // A streaming reader finds the end of a deflate stream, but not the end of a stored entry.
    compression: DEFLATE_METHOD,
    mtime: clampToZipDate(entry.modifiedAt),
    // Info-ZIP garbles UTF-8 names from the default host, MS-DOS.
    os: UNIX_HOST,
    attrs: REGULAR_FILE_MODE << 16,
  };
}

/** The header of a deflate block that holds `length` uncompressed bytes (RFC 1951, 3.2.4). */
export function createBlockHeader(length: number, isFinal: boolean): Uint8Array<ArrayBuffer> {
  return Uint8Array.of(Number(isFinal), length, length >> 8, ~length, ~length >> 8);
}

/** Exact, unless a read returns fewer bytes than requested before the end of its file. */
export function estimateZipBytes(entries: readonly ZipEntry[]): number {
  return entries.reduce((total, { fileName, sourceBytes }) => {
    const blockCount = Math.ceil(sourceBytes / MAX_BLOCK_BYTES) + 1;
    const headerBytes = ENTRY_HEADER_BYTES + 2 * countUtf8Bytes(fileName);
    return total + headerBytes + blockCount * BLOCK_HEADER_BYTES + sourceBytes;
  }, END_RECORD_BYTES);
}
