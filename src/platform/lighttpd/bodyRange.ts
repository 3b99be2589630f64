import type { ResponseEvent } from '../transferServer';

type BodyRange = Pick<ResponseEvent, 'fileBytes' | 'rangeStart' | 'contentLength'>;

/** Locates a response body in its file. Without `contentRange`, the body is the whole file. */
export function parseBodyRange(contentLength: number, contentRange: string | undefined): BodyRange {
  const match = contentRange?.match(/^bytes (\d+)-\d+\/(\d+)$/);
  return match
    ? { contentLength, rangeStart: Number(match[1]), fileBytes: Number(match[2]) }
    : { contentLength, rangeStart: 0, fileBytes: contentLength };
}
