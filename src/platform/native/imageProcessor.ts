import { Image } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { Image as ReactNativeImage } from 'react-native';

import type { FileSystem } from '../fileSystem';
import {
  applySizeLimit,
  type ImageProcessor,
  type JpegRequest,
  type SizeLimit,
} from '../imageProcessor';
import { isTruncatedImage } from './isTruncatedImage';

/** The manipulator decodes at full size, which takes 64 MiB for a square of this side length. */
const MAX_DECODE_SIDE_LENGTH = 4096;

async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** The side length to downsample to while decoding, or null if the full size fits in memory. */
async function getDecodeSideLength(uri: string, sizeLimit: SizeLimit): Promise<number | null> {
  const size = await ReactNativeImage.getSize(uri).catch(() => null);
  if (!size) return MAX_DECODE_SIDE_LENGTH;
  if (size.width * size.height <= MAX_DECODE_SIDE_LENGTH ** 2) return null;
  const { width, height } = applySizeLimit(size, sizeLimit);
  return Math.max(width, height);
}

async function decodeUprightImage(uri: string, sizeLimit?: SizeLimit): Promise<ImageRef> {
  const sideLength = sizeLimit ? await getDecodeSideLength(uri, sizeLimit) : null;
  if (sideLength === null) return renderImage(ImageManipulator.manipulate(uri));

  // This leaves a copy in expo-image's disk cache until `deleteTemporaryFiles` runs.
  const downsampled = await Image.loadAsync(uri, { maxWidth: sideLength, maxHeight: sideLength });
  try {
    return await renderImage(ImageManipulator.manipulate(downsampled));
  } finally {
    downsampled.release();
  }
}

async function transformImage(source: ImageRef, request: JpegRequest): Promise<ImageRef> {
  const { sizeLimit, rotationDegrees } = request;
  const size = { width: source.width, height: source.height };
  const context = ImageManipulator.manipulate(source);
  // Also at an unchanged size: the redraw is what converts a CMYK source to RGB on iOS.
  context.resize(sizeLimit ? applySizeLimit(size, sizeLimit) : size);
  if (rotationDegrees) context.rotate(rotationDegrees);
  return renderImage(context);
}

/** Transparency becomes white in the JPEG encoder: on Android, through our manipulator patch. */
export function createNativeImageProcessor(fileSystem: FileSystem): ImageProcessor {
  async function readSource({ sourcePath, sizeLimit }: JpegRequest): Promise<ImageRef | null> {
    try {
      if (isTruncatedImage(await fileSystem.readBytes(sourcePath))) return null;
      return await decodeUprightImage(fileSystem.resolveUri(sourcePath), sizeLimit);
    } catch {
      return null;
    }
  }

  return {
    async writeJpeg(request) {
      const source = await readSource(request);
      if (!source) return { status: 'unreadable' };

      const image = await transformImage(source, request).finally(() => source.release());
      const { uri, width, height } = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: request.quality })
        .finally(() => image.release());
      await fileSystem.importFile(uri, request.outputPath);
      return { status: 'written', width, height };
    },
  };
}
