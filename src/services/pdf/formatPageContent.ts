import type { Size } from '../../model/textBlock';
import { ASCENT, DESCENT, UNITS_PER_EM } from './fontMetrics';
import { type GlyphlessFont, SPACE_CODE } from './glyphlessFont';
import type { TextLine } from './layOutLine';

// Operators are formatted as strings: a pdf-lib object for each operand is slow without a JIT.

export const IMAGE_RESOURCE = 'Scan';
export const FONT_RESOURCE = 'Text';

const INVISIBLE_RENDERING_MODE = 3;
const CENTER_TO_BASELINE_EM = (ASCENT + DESCENT) / 2 / UNITS_PER_EM;

/** On a wider run, the error of a scale in whole percent could be read as a space. */
const MAX_SHORT_RUN_WIDTH_EM = 10;

function roundTo(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  return Math.round(value * factor) / factor;
}

/** Tm rotates the axes. For each run, Td moves from the previous run and Tz sets the width. */
function formatTextObject({ angle, fontSize, runs }: TextLine, font: GlyphlessFont): string {
  const cos = roundTo(Math.cos(angle), 5);
  const sin = roundTo(Math.sin(angle), 5);
  const operators = [`BT/${FONT_RESOURCE} ${fontSize} Tf`, `${cos} ${-sin} ${sin} ${cos} 0 0 Tm`];
  let origin = { x: 0, y: 0 };
  for (const run of runs) {
    const x = Math.round(run.left);
    const y = Math.round(run.centerY + CENTER_TO_BASELINE_EM * fontSize);
    const { codes, widthEm } = font.encodeText(run.text);
    const scalePercent = (100 * (Math.round(run.right) - x)) / (widthEm * fontSize);
    const scale = roundTo(Math.max(1, scalePercent), widthEm > MAX_SHORT_RUN_WIDTH_EM ? 2 : 0);
    const space = run.hasSpaceAfter ? SPACE_CODE : '';
    operators.push(`${x - origin.x} ${origin.y - y} Td ${scale} Tz(${codes}${space})Tj`);
    origin = { x, y };
  }
  return `${operators.join(' ')} ET`;
}

/** The content stream of a page: the image over the whole page, then the invisible text. */
export function formatPageContent(
  lines: TextLine[],
  imageSize: Size,
  pageSize: Size,
  font: GlyphlessFont,
): string {
  const pointsPerPixel = roundTo(pageSize.width / imageSize.width, 6);
  return [
    `q ${pageSize.width} 0 0 ${pageSize.height} 0 0 cm /${IMAGE_RESOURCE} Do Q`,
    // From here on, the unit is the pixel and the origin is the image's top-left corner.
    `q ${pointsPerPixel} 0 0 ${pointsPerPixel} 0 ${pageSize.height} cm`,
    `${INVISIBLE_RENDERING_MODE} Tr`,
    ...lines.map((line) => formatTextObject(line, font)),
    'Q',
  ].join('\n');
}
