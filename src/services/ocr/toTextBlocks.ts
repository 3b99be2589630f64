import type { Frame, LineLayout, Point, Size, TextBlock, WordLayout } from '../../model/textBlock';
import type {
  RecognitionResult,
  RecognizedElement,
  RecognizedLine,
} from '../../platform/textRecognizer';

/** Converts ML Kit's result. It rounds coordinates, because iOS's floats enlarge the JSON file. */
export function toTextBlocks(result: RecognitionResult, imageSize: Size): TextBlock[] {
  const imageFrame = { x: 0, y: 0, width: imageSize.width, height: imageSize.height };
  return result.blocks.map((block) => {
    const lineLayouts = block.lines.map(toLineLayout);
    const lineFrames = lineLayouts.flatMap((line) => line.frame ?? []);
    return {
      text: block.text,
      frame: toLayout(block).frame ?? getBoundingFrame(lineFrames) ?? imageFrame,
      lines: block.lines.map((line) => line.text),
      lineLayouts,
    };
  });
}

function toLineLayout(line: RecognizedLine): LineLayout {
  return { ...toLayout(line), words: line.elements.map(toLayout) };
}

function toLayout({ text, frame, cornerPoints }: RecognizedElement): WordLayout {
  const layout: WordLayout = { text };
  if (frame) {
    layout.frame = {
      x: Math.round(frame.left),
      y: Math.round(frame.top),
      width: Math.round(frame.width),
      height: Math.round(frame.height),
    };
  }
  // The native modules copy the points without checking their count.
  if (cornerPoints?.length === 4) {
    const [topLeft, topRight, bottomRight, bottomLeft] = cornerPoints;
    layout.cornerPoints = [
      roundPoint(topLeft),
      roundPoint(topRight),
      roundPoint(bottomRight),
      roundPoint(bottomLeft),
    ];
  }
  return layout;
}

function roundPoint({ x, y }: Point): Point {
  return { x: Math.round(x), y: Math.round(y) };
}

function getBoundingFrame(frames: Frame[]): Frame | null {
  if (frames.length === 0) return null;
  const x = Math.min(...frames.map((frame) => frame.x));
  const y = Math.min(...frames.map((frame) => frame.y));
  const right = Math.max(...frames.map((frame) => frame.x + frame.width));
  const bottom = Math.max(...frames.map((frame) => frame.y + frame.height));
  return { x, y, width: right - x, height: bottom - y };
}
