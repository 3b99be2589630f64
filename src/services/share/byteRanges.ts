/** `end` is exclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Returns the same bytes as sorted ranges that neither overlap nor touch. */
export function mergeRanges(ranges: readonly ByteRange[]): ByteRange[] {
  const mergedRanges: ByteRange[] = [];
  for (const range of [...ranges].sort((left, right) => left.start - right.start)) {
    const lastRange = mergedRanges[mergedRanges.length - 1];
    if (lastRange && range.start <= lastRange.end) {
      lastRange.end = Math.max(lastRange.end, range.end);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

export function countCoveredBytes(ranges: readonly ByteRange[]): number {
  return mergeRanges(ranges).reduce((total, { start, end }) => total + end - start, 0);
}
