import sharp from 'sharp';

import { isTruncatedImage } from './isTruncatedImage';

function createImage() {
  const pixels = Uint8Array.from({ length: 32 * 32 * 3 }, (_, index) => (index * index) % 251);
  return sharp(pixels, { raw: { width: 32, height: 32, channels: 3 } });
}

function insertAfterSignature(jpeg: Buffer, inserted: Uint8Array): Buffer {
  return Buffer.concat([jpeg.subarray(0, 2), inserted, jpeg.subarray(2)]);
}

describe.each([
  ['a baseline JPEG', createImage().jpeg()],
  ['a progressive JPEG', createImage().jpeg({ progressive: true })],
  ['a PNG', createImage().png()],
  ['a WebP', createImage().webp()],
  ['a HEIF container', createImage().heif({ compression: 'av1' })],
])('%s', (_format, encoder) => {
  test('is accepted when complete', async () => {
    expect(isTruncatedImage(await encoder.toBuffer())).toBe(false);
  });

  test('is accepted with trailing data, as in a motion photo', async () => {
    const bytes = Buffer.concat([await encoder.toBuffer(), Buffer.alloc(500, 0xff)]);

    expect(isTruncatedImage(bytes)).toBe(false);
  });

  test('is detected as truncated at every shorter length', async () => {
    const bytes = await encoder.toBuffer();

    const acceptedLengths = [...bytes.keys()].filter(
      (length) => !isTruncatedImage(bytes.subarray(0, length)),
    );

    expect(acceptedLengths).toEqual([]);
  });
});

test("does not mistake an EXIF thumbnail's end marker for the JPEG's", async () => {
  const thumbnailSegment = Buffer.from('ffe10008ffd8ffdaffd9', 'hex');
  const jpeg = insertAfterSignature(await createImage().jpeg().toBuffer(), thumbnailSegment);

  expect(isTruncatedImage(jpeg.subarray(0, -10))).toBe(true);
});

test.each([0x00, 0xff])('accepts padding of value %i between JPEG segments', async (value) => {
  const jpeg = insertAfterSignature(await createImage().jpeg().toBuffer(), Buffer.alloc(3, value));

  expect(isTruncatedImage(jpeg)).toBe(false);
});

test('leaves an unknown format to the decoder', () => {
  expect(isTruncatedImage(Buffer.from('This text file is not an image.'))).toBe(false);
});
