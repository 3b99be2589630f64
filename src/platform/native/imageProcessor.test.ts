import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Image as ReactNativeImage } from 'react-native';

import { clearMockDisk, createMockFile } from '../../../test/support/nativeMocks';
import type { Size } from '../../model/textBlock';
import type { JpegRequest } from '../imageProcessor';
import { fileSystem } from './fileSystem';
import { createNativeImageProcessor } from './imageProcessor';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const JPEG_BYTES = Buffer.from(`ffd8ffda${'00'.repeat(20)}ffd9`, 'hex');
const REQUEST: JpegRequest = {
  sourcePath: 'queue/photo',
  outputPath: 'pages/page.jpg',
  quality: 0.7,
  sizeLimit: { maxPixelCount: 3_000_000, maxSideLength: 3000 },
};

const { writeJpeg } = createNativeImageProcessor(fileSystem);
const decodeFile = jest.fn<Promise<Size>, [uri: string]>();
const saveFile = jest.fn<string, [options: object]>();
const unreleasedObjects = new Set<object>();

function createSharedObject<Members extends object>(members: Members) {
  const sharedObject = { ...members, release: () => void unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

function createImageRef({ width, height }: Size) {
  const saveAsync = async (options: object) => ({ uri: saveFile(options), width, height });
  return createSharedObject({ width, height, saveAsync });
}

/** Like the library, it queues transformations and reports a decoding error from `renderAsync`. */
function createContext(source: string | Size) {
  let size = typeof source === 'string' ? decodeFile(source) : Promise.resolve(source);
  return createSharedObject({
    resize(targetSize: Size) {
      size = size.then(() => targetSize);
    },
    rotate(degrees: number) {
      if (degrees !== 180)
        size = size.then(({ width, height }) => ({ width: height, height: width }));
    },
    renderAsync: async () => createImageRef(await size),
  });
}

function setSourceSize(width: number, height: number): void {
  decodeFile.mockResolvedValue({ width, height });
  jest.spyOn(ReactNativeImage, 'getSize').mockImplementation(async () => ({ width, height }));
  (Image.loadAsync as jest.Mock).mockImplementation(async (_uri, { maxWidth, maxHeight }) => {
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    return createSharedObject({ width: width * scale, height: height * scale });
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  unreleasedObjects.clear();
  clearMockDisk();
  (ImageManipulator.manipulate as jest.Mock).mockImplementation(createContext);
  saveFile.mockImplementation(
    () => createMockFile('file:///mock/cache/ImageManipulator/output.jpg', 'encoded').uri,
  );
  setSourceSize(3000, 4000);
  await fileSystem.writeFile(REQUEST.sourcePath, JPEG_BYTES);
});

test('moves the encoded file to outputPath', async () => {
  await writeJpeg(REQUEST);

  expect(await fileSystem.readText(REQUEST.outputPath)).toBe('encoded');
});

test('encodes a JPEG at the requested quality', async () => {
  await writeJpeg(REQUEST);

  expect(saveFile).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test.each([
  ['shrinks to maxPixelCount', 3000, 4000, { width: 1500, height: 2000 }],
  ['shrinks to maxSideLength', 1000, 6000, { width: 500, height: 3000 }],
  ['shrinks a 192-megapixel photo', 12000, 16000, { width: 1500, height: 2000 }],
  ['never enlarges', 300, 400, { width: 300, height: 400 }],
])('%s', async (_rule, width, height, expectedSize) => {
  setSourceSize(width, height);

  expect(await writeJpeg(REQUEST)).toEqual({ status: 'written', ...expectedSize });
});

test('rotates at full size without a sizeLimit', async () => {
  const result = await writeJpeg({ ...REQUEST, sizeLimit: undefined, rotationDegrees: 90 });

  expect(result).toEqual({ status: 'written', width: 4000, height: 3000 });
});

test("keeps an ordinary photo out of expo-image's disk cache", async () => {
  await writeJpeg(REQUEST);

  expect(Image.loadAsync).not.toHaveBeenCalled();
});

test('never decodes a 48-megapixel photo at full size', async () => {
  setSourceSize(6000, 8000);

  await writeJpeg(REQUEST);

  expect(decodeFile).not.toHaveBeenCalled();
});

test('bounds the decoding of a photo whose size cannot be read', async () => {
  jest.spyOn(ReactNativeImage, 'getSize').mockImplementation(() => Promise.reject(new Error()));

  expect(await writeJpeg(REQUEST)).toMatchObject({ status: 'written' });
  expect(decodeFile).not.toHaveBeenCalled();
});

test.each([
  ['missing', () => fileSystem.deletePath(REQUEST.sourcePath)],
  ['empty', () => fileSystem.writeFile(REQUEST.sourcePath, '')],
  ['truncated', () => fileSystem.writeFile(REQUEST.sourcePath, JPEG_BYTES.subarray(0, -2))],
  ['not an image', () => decodeFile.mockRejectedValue(new Error('Loading bitmap failed'))],
])('reports a source that is %s as unreadable', async (_problem, corruptSource) => {
  await corruptSource();

  expect(await writeJpeg(REQUEST)).toEqual({ status: 'unreadable' });
});

test.each([4000, 16000])('releases every native object for a side of %i pixels', async (length) => {
  setSourceSize(length, length);

  await writeJpeg(REQUEST);

  expect(unreleasedObjects.size).toBe(0);
});

describe('when the disk is full', () => {
  beforeEach(() => {
    saveFile.mockImplementation(() => {
      throw new Error('Writing image data to the file has failed');
    });
  });

  test('rejects', async () => {
    await expect(writeJpeg(REQUEST)).rejects.toThrow('Writing image data');
  });

  test('releases every native object', async () => {
    await Promise.allSettled([writeJpeg(REQUEST)]);

    expect(unreleasedObjects.size).toBe(0);
  });
});
