import { ASCENT, DESCENT, UNITS_PER_EM } from './fontMetrics';
import type { MeasuredLine, WordBox } from './measureLine';

/** Engines drop a narrower space, and read a wider one as the gap between two columns. */
const MIN_SPACE_EM = 0.2;
const MAX_SPACE_EM = 0.6;

/** How far the text's centre may lie from a word's centre, as a share of the word's height. */
const MAX_CENTER_OFFSET = 0.4;

const CENTER_TO_BASELINE_EM = (ASCENT + DESCENT) / 2 / UNITS_PER_EM;

/** Text and its position in the line's axes, in pixels. */
export interface TextRun extends Pick<WordBox, 'text' | 'hasSpaceAfter' | 'left' | 'right'> {
  baselineY: number;
}

export interface TextLine {
  angle: number;
  fontSize: number;
  runs: TextRun[];
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function chooseFontSize(words: WordBox[]): number {
  const heights = words.map((word) => word.height).sort((first, second) => second - first);
  return Math.max(1, Math.round(heights[Math.floor(heights.length / 4)] ?? 0));
}

/** Engines infer spaces from distances, so each gap is resized to agree with the line's text. */
function adjustGaps({ words, thickness }: MeasuredLine, fontSize: number): WordBox[] {
  const adjustedWords = words.map((word) => ({ ...word }));
  adjustedWords.forEach((word, index) => {
    const nextWord = adjustedWords[index + 1];
    if (!nextWord) return;
    const gap = nextWord.left - word.right;
    if (gap > thickness) return;
    const targetGap = word.hasSpaceAfter
      ? clamp(gap, MIN_SPACE_EM * fontSize, MAX_SPACE_EM * fontSize)
      : 0;
    word.right = Math.max(word.right + (gap - targetGap) / 2, word.left + 1);
    nextWord.left = word.right + targetGap;
    nextWord.right = Math.max(nextWord.right, nextWord.left + 1);
  });
  return adjustedWords;
}

interface Segment {
  words: WordBox[];
  minCenterY: number;
  maxCenterY: number;
}

/** Splits the words into the fewest segments that can each share one level baseline. */
function splitIntoSegments(words: WordBox[]): Segment[] {
  const segments: Segment[] = [];
  for (const word of words) {
    const minCenterY = word.centerY - MAX_CENTER_OFFSET * word.height;
    const maxCenterY = word.centerY + MAX_CENTER_OFFSET * word.height;
    const segment = segments.at(-1);
    if (segment && minCenterY <= segment.maxCenterY && maxCenterY >= segment.minCenterY) {
      segment.words.push(word);
      segment.minCenterY = Math.max(segment.minCenterY, minCenterY);
      segment.maxCenterY = Math.min(segment.maxCenterY, maxCenterY);
    } else if (segment && !segment.words.at(-1)?.hasSpaceAfter) {
      segment.words.push(word);
    } else {
      segments.push({ words: [word], minCenterY, maxCenterY });
    }
  }
  return segments;
}

export function layOutLine(line: MeasuredLine): TextLine {
  const fontSize = chooseFontSize(line.words);
  const runs = splitIntoSegments(adjustGaps(line, fontSize)).flatMap((segment) => {
    const centerY = (segment.minCenterY + segment.maxCenterY) / 2;
    return segment.words.map(({ text, hasSpaceAfter, left, right }) => ({
      text,
      hasSpaceAfter,
      left: Math.round(left),
      right: Math.round(right),
      baselineY: Math.round(centerY + CENTER_TO_BASELINE_EM * fontSize),
    }));
  });
  return { angle: line.angle, fontSize, runs };
}
