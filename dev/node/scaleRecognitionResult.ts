import type { CornerPoints, Point } from '../../src/model/textBlock';
import type { RecognitionResult, RecognizedElement } from '../../src/platform/textRecognizer';

function scaleCornerPoints(points: CornerPoints, scale: number): CornerPoints {
  const scalePoint = ({ x, y }: Point) => ({ x: x * scale, y: y * scale });
  return [
    scalePoint(points[0]),
    scalePoint(points[1]),
    scalePoint(points[2]),
    scalePoint(points[3]),
  ];
}

function scaleElement(element: RecognizedElement, scale: number): RecognizedElement {
  const { text, frame, cornerPoints } = element;
  return {
    text,
    frame: frame && {
      left: frame.left * scale,
      top: frame.top * scale,
      width: frame.width * scale,
      height: frame.height * scale,
    },
    cornerPoints: cornerPoints && scaleCornerPoints(cornerPoints, scale),
  };
}

/** Converts a recorded result to the coordinates of the same image resized by `scale`. */
export function scaleRecognitionResult(
  result: RecognitionResult,
  scale: number,
): RecognitionResult {
  return {
    text: result.text,
    blocks: result.blocks.map((block) => ({
      ...scaleElement(block, scale),
      lines: block.lines.map((line) => ({
        ...scaleElement(line, scale),
        elements: line.elements.map((element) => scaleElement(element, scale)),
      })),
    })),
  };
}
