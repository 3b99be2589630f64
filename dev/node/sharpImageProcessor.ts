import sharp from 'sharp';

import type { FileSystem } from '../../src/platform/fileSystem';
import {
  applySizeLimit,
  type ImageProcessor,
  type JpegRequest,
} from '../../src/platform/imageProcessor';

// libvips caches decoded images by file name, and the app writes new content to earlier paths.
sharp.cache(false);

async function encodeJpeg(sourceFile: string, request: JpegRequest) {
  const { quality, sizeLimit, rotationDegrees = 0 } = request;
  const image = sharp(sourceFile, { autoOrient: true, failOn: 'error' });
  const { width, height } = (await image.metadata()).autoOrient;
  const rotatedSize =
    rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
  const outputSize = sizeLimit ? applySizeLimit(rotatedSize, sizeLimit) : rotatedSize;
  return image
    .rotate(rotationDegrees)
    .resize({ ...outputSize, fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .jpeg({ quality: Math.max(1, Math.round(quality * 100)) })
    .toBuffer({ resolveWithObject: true });
}

export function createSharpImageProcessor(fileSystem: FileSystem): ImageProcessor {
  return {
    async writeJpeg(request) {
      const sourceFile = fileSystem.resolveAbsolutePath(request.sourcePath);
      const jpeg = await encodeJpeg(sourceFile, request).catch(() => null);
      if (!jpeg) return { status: 'unreadable' };
      await fileSystem.writeFile(request.outputPath, jpeg.data);
      return { status: 'written', width: jpeg.info.width, height: jpeg.info.height };
    },
  };
}
