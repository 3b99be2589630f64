import type { RotationDegrees } from '../model/document';
import type { Size } from '../model/textBlock';

/** Bounds for an image. Applying them keeps the aspect ratio and never enlarges. */
export interface SizeLimit {
  maxPixelCount: number;
  maxSideLength: number;
}

export interface JpegRequest {
  /** A JPEG, PNG, HEIC or WebP file. Both paths are `FileSystem` paths. */
  sourcePath: string;
  outputPath: string;
  /** From 0 to 1. */
  quality: number;
  sizeLimit?: SizeLimit;
  /** Clockwise, applied after the EXIF orientation. */
  rotationDegrees?: RotationDegrees;
}

export type JpegResult = ({ status: 'written' } & Size) | { status: 'unreadable' };

export interface ImageProcessor {
  /**
   * Writes an upright three-channel JPEG without metadata, with transparency as white. Resolves as
   * 'unreadable' for a missing, empty, truncated or non-image source, and rejects if writing fails.
   */
  writeJpeg(request: JpegRequest): Promise<JpegResult>;
}

export function applySizeLimit({ width, height }: Size, limit: SizeLimit): Size {
  const scale = Math.min(
    1,
    Math.sqrt(limit.maxPixelCount / (width * height)),
    limit.maxSideLength / Math.max(width, height),
  );
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
