import CRC32 from 'crc-32';

import type { HttpResponse } from './httpTypes';

/** Returns null unless `header` is one byte range. `end` is exclusive. */
function parseRangeHeader(header: string, fileBytes: number) {
  const [, first, last] = header.match(/^bytes=(\d*)-(\d*)$/) ?? [];
  if (!first && !last) return null;
  if (!first) return { start: Math.max(fileBytes - Number(last), 0), end: fileBytes };
  return { start: Number(first), end: last ? Math.min(Number(last) + 1, fileBytes) : fileBytes };
}

/** Applies a request's `If-None-Match`, `If-Range` and `Range` headers to a file in memory. */
export function createFileResponse(
  file: Uint8Array,
  requestHeaders: HttpResponse['headers'],
): HttpResponse {
  const etag = `"${file.length}-${CRC32.buf(file) >>> 0}"`;
  const headers = { etag, 'accept-ranges': 'bytes' };
  if (requestHeaders['if-none-match'] === etag) {
    return { status: 304, headers, body: new Uint8Array() };
  }

  const range = parseRangeHeader(requestHeaders.range ?? '', file.length);
  const isStale = (requestHeaders['if-range'] ?? etag) !== etag;
  if (!range || isStale) return { status: 200, headers, body: file };
  if (range.start >= range.end) return { status: 416, headers, body: new Uint8Array() };

  const contentRange = `bytes ${range.start}-${range.end - 1}/${file.length}`;
  return {
    status: 206,
    headers: { ...headers, 'content-range': contentRange },
    body: file.slice(range.start, range.end),
  };
}
