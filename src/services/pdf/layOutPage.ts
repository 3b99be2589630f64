import type { TextBlock } from '../../model/textBlock';
import { layOutLine, type TextLine } from './layOutLine';
import { measureLine } from './measureLine';

/** pdf.js and PDFium see no line break where the baseline moves by less than this. */
const MIN_LINE_STEP_EM = 0.6;

/** A line without geometry takes an equal share of its block's height. */
function layOutBlock({ frame, lineLayouts }: TextBlock): TextLine[] {
  const height = frame.height / lineLayouts.length;
  return lineLayouts
    .map((line, index) => measureLine(line, { ...frame, y: frame.y + index * height, height }))
    .filter((line) => line.runs.length > 0)
    .map(layOutLine);
}

/** On a skewed page a line can end at the height where the next starts. Moves both runs apart. */
function separateLines(line: TextLine, nextLine: TextLine): void {
  const endRun = line.runs.at(-1);
  const startRun = nextLine.runs[0];
  if (!endRun || !startRun || line.angle !== nextLine.angle || startRun.left > endRun.left) return;
  const minStep = MIN_LINE_STEP_EM * Math.min(line.fontSize, nextLine.fontSize);
  if (Math.abs(startRun.centerY - endRun.centerY) >= minStep) return;

  const isDescending = endRun.measuredCenterY <= startRun.measuredCenterY;
  const [upperRun, lowerRun] = isDescending ? [endRun, startRun] : [startRun, endRun];
  const middleY = (upperRun.measuredCenterY + lowerRun.measuredCenterY) / 2;
  upperRun.centerY = Math.min(upperRun.measuredCenterY, middleY - minStep / 2);
  lowerRun.centerY = Math.max(lowerRun.measuredCenterY, middleY + minStep / 2);
}

export function layOutPage(blocks: readonly TextBlock[]): TextLine[] {
  const lines = blocks.flatMap(layOutBlock);
  lines.forEach((line, index) => {
    const nextLine = lines[index + 1];
    if (nextLine) separateLines(line, nextLine);
  });
  return lines;
}
