import type { FileSystem } from '../../src/platform/fileSystem';
import { applySizeLimit, type ImageProcessor } from '../../src/platform/imageProcessor';
import { decodeFakePhoto, encodeFakePhoto } from './fakePhoto';

export function createFakeImageProcessor(fileSystem: FileSystem): ImageProcessor {
  return {
    async writeJpeg({ sourcePath, outputPath, sizeLimit, rotationDegrees = 0 }) {
      const photo = decodeFakePhoto(await fileSystem.readBytes(sourcePath));
      if (!photo) return { status: 'unreadable' };
      const { width, height } = sizeLimit ? applySizeLimit(photo, sizeLimit) : photo;
      const size =
        rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
      const encodingCount = photo.encodingCount + 1;
      await fileSystem.writeFile(outputPath, encodeFakePhoto({ ...photo, ...size, encodingCount }));
      return { status: 'written', ...size };
    },
  };
}
