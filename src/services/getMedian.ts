/** The upper of the two middle values for an even count, and 0 for no values. */
export function getMedian(values: readonly number[]): number {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)] ?? 0;
}
