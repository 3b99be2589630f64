import { PageSizes } from 'pdf-lib';

import type { PaperSize } from '../../model/settings';
import type { Size } from '../../model/textBlock';

const PAPER_POINTS = { a4: PageSizes.A4, letter: PageSizes.Letter };

/** The largest page, in points, with the image's aspect ratio that fits the paper either way up. */
export function fitToPaper({ width, height }: Size, paperSize: PaperSize): Size {
  const [shortSide, longSide] = PAPER_POINTS[paperSize];
  const scale = Math.min(shortSide / Math.min(width, height), longSide / Math.max(width, height));
  return { width: width * scale, height: height * scale };
}
