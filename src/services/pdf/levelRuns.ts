import { clamp } from '../clamp';
import type { TextRun } from './measureLine';

/** How far a run may be moved into a band, as a share of its height. */
const MAX_SHIFT_RATIO = 0.4;

/** Consecutive runs, and the range in which the band's centre may lie. */
interface Band {
  runs: TextRun[];
  minCenterY: number;
  maxCenterY: number;
}

function splitIntoBands(runs: TextRun[], bandHeight: number): Band[] {
  const bands: Band[] = [];
  for (const run of runs) {
    const tolerance = bandHeight / 2 + MAX_SHIFT_RATIO * run.height;
    const minCenterY = run.centerY - tolerance;
    const maxCenterY = run.centerY + tolerance;
    const band = bands.at(-1);
    if (band && minCenterY <= band.maxCenterY && maxCenterY >= band.minCenterY) {
      band.runs.push(run);
      band.minCenterY = Math.max(band.minCenterY, minCenterY);
      band.maxCenterY = Math.min(band.maxCenterY, maxCenterY);
    } else {
      bands.push({ runs: [run], minCenterY, maxCenterY });
    }
  }
  return bands;
}

/**
 * Moves the runs of a skewed or curved line into the fewest level bands that keep each run over its
 * word. Within a band, baselines differ by at most `bandHeight`.
 */
export function levelRuns(runs: TextRun[], bandHeight: number): TextRun[] {
  return splitIntoBands(runs, bandHeight).flatMap((band) => {
    const top = (band.minCenterY + band.maxCenterY - bandHeight) / 2;
    return band.runs.map((run) => ({ ...run, centerY: clamp(run.centerY, top, top + bandHeight) }));
  });
}
