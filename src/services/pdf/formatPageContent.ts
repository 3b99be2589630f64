import type { Size, TextBlock } from '../../model/textBlock';
import { yieldToEventLoop } from '../yieldToEventLoop';
import type { GlyphlessFont } from './glyphlessFont';
import { layOutLine, type TextLine } from './layOutLine';
import { measureLine } from './measureLine';

// Operators are formatted as strings: a pdf-lib object for each operand is slow without a JIT.

export const IMAGE_RESOURCE = 'Scan';
export const FONT_RESOURCE = 'Text';

const INVISIBLE_RENDERING_MODE = 3;

function roundTo(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  return Math.round(value * factor) / factor;
}

/** A line without geometry takes an equal share of its block's height. */
function layOutBlock({ frame, lineLayouts }: TextBlock): TextLine[] {
  const height = frame.height / lineLayouts.length;
  return lineLayouts.map((line, index) =>
    layOutLine(measureLine(line, { ...frame, y: frame.y + index * height, height })),
  );
}

/** Tm rotates the axes. For each run, Td moves from the previous run and Tz sets the width. */
function formatTextObject({ angle, fontSize, runs }: TextLine, font: GlyphlessFont): string {
  const cos = roundTo(Math.cos(angle), 5);
  const sin = roundTo(Math.sin(angle), 5);
  const operators = runs.map((run, index) => {
    const origin = runs[index - 1] ?? { left: 0, baselineY: 0 };
    const naturalWidth = Array.from(run.text).length * fontSize;
    const widthPercent = roundTo((100 * (run.right - run.left)) / naturalWidth, 1);
    const cids = font.encodeText(run.hasSpaceAfter ? `${run.text} ` : run.text);
    const offset = `${run.left - origin.left} ${origin.baselineY - run.baselineY}`;
    return `${offset} Td ${widthPercent} Tz<${cids}>Tj`;
  });
  const matrix = `${cos} ${-sin} ${sin} ${cos} 0 0`;
  return `BT/${FONT_RESOURCE} ${fontSize} Tf ${matrix} Tm ${operators.join(' ')} ET`;
}

/** The content stream of a page: the image over the whole page, then the invisible text. */
export async function formatPageContent(
  blocks: readonly TextBlock[],
  imageSize: Size,
  pageSize: Size,
  font: GlyphlessFont,
): Promise<string> {
  const pointsPerPixel = roundTo(pageSize.width / imageSize.width, 6);
  const operators = [
    `q ${pageSize.width} 0 0 ${pageSize.height} 0 0 cm /${IMAGE_RESOURCE} Do Q`,
    // From here on, the unit is the pixel and the origin is the image's top-left corner.
    `q ${pointsPerPixel} 0 0 ${pointsPerPixel} 0 ${pageSize.height} cm`,
    `${INVISIBLE_RENDERING_MODE} Tr`,
  ];
  for (const block of blocks) {
    operators.push(...layOutBlock(block).map((line) => formatTextObject(line, font)));
    await yieldToEventLoop();
  }
  return [...operators, 'Q'].join('\n');
}
