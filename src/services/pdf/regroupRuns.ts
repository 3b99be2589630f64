import type { TextRun } from './measureLine';

// PDFium sorts consecutive runs that start at the same height from left to right, whatever their
// direction. These functions keep it from reordering rotated text.

/** PDFium cannot tell the direction of a run that has a single character. */
const MIN_RUN_LENGTH = 2;

/** Joins consecutive runs that share a baseline and are at most `maxGap` apart. */
export function mergeRuns(runs: TextRun[], maxGap: number): TextRun[] {
  const mergedRuns: TextRun[] = [];
  for (const run of runs) {
    const previousRun = mergedRuns.at(-1);
    if (previousRun?.centerY === run.centerY && run.left - previousRun.right <= maxGap) {
      previousRun.text += previousRun.hasSpaceAfter ? ` ${run.text}` : run.text;
      previousRun.right = run.right;
      previousRun.hasSpaceAfter = run.hasSpaceAfter;
    } else {
      mergedRuns.push({ ...run });
    }
  }
  return mergedRuns;
}

/** Halves a line's only run. Otherwise PDFium reverses the columns of vertical text. */
export function splitSingleRun(runs: TextRun[]): TextRun[] {
  const [run] = runs;
  if (!run || runs.length > 1) return runs;
  const characters = Array.from(run.text);
  const splitIndex = Math.floor(characters.length / 2);
  if (splitIndex < MIN_RUN_LENGTH) return runs;
  const splitX = run.left + ((run.right - run.left) * splitIndex) / characters.length;
  return [
    { ...run, text: characters.slice(0, splitIndex).join(''), right: splitX },
    { ...run, text: characters.slice(splitIndex).join(''), left: splitX },
  ];
}
