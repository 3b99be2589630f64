import type { CornerPoints, Frame, Point, TextBlock, WordLayout } from '../../src/model/textBlock';

export const PAGE_SIZE = { width: 1400, height: 1800 };

export const ENGLISH_LINES = [
  'The committee approved next year’s budget today',
  'Payment follows within thirty days of delivery',
  'Please keep this letter for your records',
];

export const NO_GEOMETRY = { cornerPoints: undefined, frame: undefined };

const LINE_HEIGHT = 32;
const LINE_PITCH = 48;
const WIDE_CHARACTER = /[\u3000-\u{10ffff}]/u;

interface BlockOptions {
  origin?: Point;
  /** Clockwise, about the centre of the page. */
  rotationDegrees?: number;
}

function measureText(text: string): number {
  const widths = Array.from(text, (character) => (WIDE_CHARACTER.test(character) ? 1 : 0.5));
  return widths.reduce((total, width) => total + width, 0) * LINE_HEIGHT;
}

function rotatePoint({ x, y }: Point, degrees: number): Point {
  const center = { x: PAGE_SIZE.width / 2, y: PAGE_SIZE.height / 2 };
  const radius = Math.hypot(x - center.x, y - center.y);
  const angle = Math.atan2(y - center.y, x - center.x) + (degrees * Math.PI) / 180;
  return {
    x: Math.round(center.x + radius * Math.cos(angle)),
    y: Math.round(center.y + radius * Math.sin(angle)),
  };
}

function createLayout(text: string, box: Frame, degrees: number): Required<WordLayout> {
  const cornerPoints: CornerPoints = [
    rotatePoint({ x: box.x, y: box.y }, degrees),
    rotatePoint({ x: box.x + box.width, y: box.y }, degrees),
    rotatePoint({ x: box.x + box.width, y: box.y + box.height }, degrees),
    rotatePoint({ x: box.x, y: box.y + box.height }, degrees),
  ];
  const xValues = cornerPoints.map((point) => point.x);
  const yValues = cornerPoints.map((point) => point.y);
  const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
  const frame = { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
  return { text, frame, cornerPoints };
}

/**
 * Lays out `markedLines` with the geometry that ML Kit would report. A space separates two words,
 * and `|` separates two words that the line's text joins, as in Chinese and Japanese.
 */
export function createBlock(markedLines: string[], options: BlockOptions = {}): TextBlock {
  const { origin = { x: 250, y: 500 }, rotationDegrees = 0 } = options;
  const lines = markedLines.map((line) => line.replaceAll('|', ''));

  const lineLayouts = markedLines.map((markedLine, lineIndex) => {
    const layOutText = (text: string, precedingText: string) => {
      const x = origin.x + measureText(precedingText.replaceAll('|', ''));
      const y = origin.y + lineIndex * LINE_PITCH;
      const box = { x, y, width: measureText(text), height: LINE_HEIGHT };
      return createLayout(text, box, rotationDegrees);
    };
    const words = [...markedLine.matchAll(/[^ |]+/g)].map((match) =>
      layOutText(match[0], markedLine.slice(0, match.index)),
    );
    return { ...layOutText(lines[lineIndex], ''), words };
  });

  const size = { width: Math.max(...lines.map(measureText)), height: lines.length * LINE_PITCH };
  const { text, frame } = createLayout(lines.join('\n'), { ...origin, ...size }, rotationDegrees);
  return { text, frame, lines, lineLayouts };
}

/** Returns `block` with `changes` applied to every line and every word. */
export function overrideLayouts(
  block: TextBlock,
  changes: { line?: Partial<WordLayout>; word?: Partial<WordLayout> },
): TextBlock {
  const lineLayouts = block.lineLayouts.map((line) => ({
    ...line,
    ...changes.line,
    words: line.words.map((word) => ({ ...word, ...changes.word })),
  }));
  return { ...block, lineLayouts };
}
