import { clamp } from '../clamp';
import { levelRuns } from './levelRuns';
import { type MeasuredLine, RIGHT_ANGLE, type TextRun } from './measureLine';
import { mergeRuns, splitSingleRun } from './regroupRuns';

/** Engines drop a narrower space, and read a wider one as the gap between two columns. */
const MIN_SPACE_EM = 0.2;
const MAX_SPACE_EM = 0.6;

/** Poppler discards a repeated letter as an overprint if the glyphs are much narrower. */
const MIN_ADVANCE_EM = 0.15;
const MIN_MEAN_ADVANCE_EM = 0.3;

/** Poppler keeps words on one line while their baselines differ by less than half an em. */
const BAND_HEIGHT_EM = 0.4;

export interface TextLine extends MeasuredLine {
  fontSize: number;
}

/** The upper quartile of the word heights, because a word without ascenders has a low box. */
function chooseFontSize(runs: TextRun[]): number {
  const heights = runs.map((run) => run.height).sort((first, second) => second - first);
  const height = heights[Math.floor(heights.length / 4)] ?? 0;
  const totalWidth = runs.reduce((total, run) => total + run.right - run.left, 0);
  const meanAdvance = totalWidth / runs.reduce((total, run) => total + run.text.length, 0);
  return Math.max(1, Math.round(Math.min(height, meanAdvance / MIN_MEAN_ADVANCE_EM)));
}

/** Engines infer spaces from distances, so each gap is resized to agree with the line's text. */
function adjustGaps({ runs, thickness }: MeasuredLine, fontSize: number): TextRun[] {
  const getMinRight = ({ left, text }: TextRun) => left + text.length * MIN_ADVANCE_EM * fontSize;
  const adjustedRuns = runs.map((run) => ({ ...run }));
  adjustedRuns.forEach((run, index) => {
    const nextRun = adjustedRuns[index + 1];
    if (nextRun && nextRun.left - run.right <= thickness) {
      const gap = Math.max(0, nextRun.left - run.right);
      const spaceWidth = clamp(gap, MIN_SPACE_EM * fontSize, MAX_SPACE_EM * fontSize);
      const targetGap = run.hasSpaceAfter ? spaceWidth : 0;
      run.right = Math.max(nextRun.left - (gap + targetGap) / 2, getMinRight(run));
      nextRun.left = run.right + targetGap;
    } else {
      run.right = Math.max(run.right, getMinRight(run));
    }
  });
  return adjustedRuns;
}

function arrangeRuns(runs: TextRun[], angle: number, fontSize: number): TextRun[] {
  if (angle === 0) return levelRuns(runs, Math.floor(BAND_HEIGHT_EM * fontSize));
  const levelledRuns = levelRuns(runs, 0);
  if (Math.abs(angle) === RIGHT_ANGLE) return splitSingleRun(mergeRuns(levelledRuns, 0));
  // Upside down or oblique: one run for the whole line, spaces included.
  return mergeRuns(levelledRuns, fontSize);
}

/** Positions the runs so that every engine reads them as one line. `line` needs at least one run. */
export function layOutLine(line: MeasuredLine): TextLine {
  const fontSize = chooseFontSize(line.runs);
  return { ...line, fontSize, runs: arrangeRuns(adjustGaps(line, fontSize), line.angle, fontSize) };
}
