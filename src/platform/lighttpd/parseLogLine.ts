import type { ResponseEvent } from '../transferServer';
import { parseBodyRange } from './bodyRange';
import type { ResourceTable } from './resources';

/** What `connection_log_transfer` writes. The function is in the static server's patch. */
const TRANSFER_LINE_PATTERN =
  /connections\.c\.\d+\) transfer (start|progress|end) (\d+) (\S+) (\S+) (200|206) (\d+) (\d+) (-|bytes \d+-\d+\/\d+)$/;

/** Returns null for a line of lighttpd's log that reports no response event. */
export function parseLogLine(line: string, resources: ResourceTable): ResponseEvent | null {
  const [
    ,
    phase,
    descriptor,
    clientIp,
    urlPath,
    status,
    bytesWritten,
    contentLength,
    contentRange,
  ] = TRANSFER_LINE_PATTERN.exec(line) ?? [];
  const resource = urlPath && resources.get(urlPath);
  if (!resource || !clientIp) return null;

  // A multipart body has several ranges with headers between them, so its length covers no range.
  const isMultipart = status === '206' && contentRange === '-';
  if (isMultipart) return null;

  return {
    type: 'response',
    phase: phase as ResponseEvent['phase'],
    connectionId: Number(descriptor),
    clientIp,
    route: resource.route,
    bytesWritten: Number(bytesWritten),
    ...parseBodyRange(Number(contentLength), contentRange),
  };
}
