import type { Frame, LineLayout, Size, TextBlock } from '../../model/textBlock';
import { normalizeTitle } from '../../model/title';
import { getMedian } from '../getMedian';

export interface PageLine {
  text: string;
  frame: Frame;
  blockIndex: number;
  /** The font size, where 1 is the median of the page. */
  relativeSize: number;
}

/** Kana, Han and Hangul are about twice as wide as Latin letters of the same font size. */
const WIDE_CHARACTER = /[\u3001-\u9fff\uac00-\ud7a3]/g;

/** Returns the lines of a page from top to bottom. */
export function listPageLines(blocks: readonly TextBlock[]): PageLine[] {
  const lines = blocks.flatMap((block, blockIndex) =>
    block.lineLayouts.map((line, lineIndex) => {
      const height = block.frame.height / block.lineLayouts.length;
      const frame = line.frame ?? { ...block.frame, y: block.frame.y + lineIndex * height, height };
      return { text: line.text, frame, blockIndex, size: measureCharacter(line, frame) };
    }),
  );
  const medianWidth = getMedian(lines.map(({ size }) => size.width));
  const medianHeight = getMedian(lines.map(({ size }) => size.height));
  return lines
    .map(({ text, frame, blockIndex, size }) => ({
      text: normalizeTitle(text),
      frame,
      blockIndex,
      // Descenders add height and capitals add width, but only a larger font adds both.
      relativeSize: Math.min(size.width / medianWidth, size.height / medianHeight),
    }))
    .sort((a, b) => a.frame.y - b.frame.y);
}

/** Returns the line that would label `line`: the nearest one to its left, or else above it. */
export function findLabelLine(lines: PageLine[], line: PageLine): PageLine | undefined {
  const { x, y, width, height } = line.frame;
  const [leftLine] = lines
    .filter(({ frame }) => frame.x < x && Math.abs(frame.y - y) < height / 2)
    .sort((a, b) => b.frame.x - a.frame.x);
  // A line with digits is the value of another column, not a label.
  if (leftLine && !/\d/.test(leftLine.text)) return leftLine;
  return lines
    .filter(({ frame }) => frame.y < y && frame.y > y - 3 * height)
    .filter(({ frame }) => frame.x < x + width && frame.x + frame.width > x)
    .filter(({ text }) => !/\d/.test(text))
    .pop();
}

/** Measures the words, because the frame of a skewed line is much taller than its characters. */
function measureCharacter(line: LineLayout, lineFrame: Frame): Size {
  const words = line.words.flatMap(({ text, frame }) => (frame ? { text, frame } : []));
  if (words.length === 0) words.push({ text: line.text, frame: lineFrame });
  const characters = words.map(({ text }) => text).join('');
  const columnCount = characters.length + (characters.match(WIDE_CHARACTER)?.length ?? 0);
  return {
    width: words.reduce((total, { frame }) => total + frame.width, 0) / Math.max(1, columnCount),
    height: getMedian(words.map(({ frame }) => frame.height)),
  };
}
