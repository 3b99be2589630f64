import type { ScanQuality } from '../../model/settings';
import type { JpegRequest } from '../../platform/imageProcessor';

type JpegEncoding = Required<Pick<JpegRequest, 'quality' | 'sizeLimit'>>;

const A4_AREA_SQUARE_INCHES = 8.27 * 11.69;

/** Bounds the longer side of an image with an extreme aspect ratio. */
const MAX_PAGE_SIDE_LENGTH = 8000;

/** Limits the pixel count rather than the longer side, so that a long receipt stays legible. */
function createPageEncoding(dotsPerInchOnA4: number, quality: number): JpegEncoding {
  const maxPixelCount = Math.round(A4_AREA_SQUARE_INCHES * dotsPerInchOnA4 ** 2);
  return { quality, sizeLimit: { maxPixelCount, maxSideLength: MAX_PAGE_SIDE_LENGTH } };
}

export const PAGE_ENCODINGS: Record<ScanQuality, JpegEncoding> = {
  compact: createPageEncoding(150, 0.5),
  standard: createPageEncoding(200, 0.7),
  high: createPageEncoding(300, 0.85),
};

export const THUMBNAIL_ENCODING: JpegEncoding = {
  quality: 0.7,
  sizeLimit: { maxPixelCount: 300 * 400, maxSideLength: 1200 },
};
