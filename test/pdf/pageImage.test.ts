import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import * as fc from 'fast-check';
import sharp, { type Sharp } from 'sharp';

import { createNodeFileSystem } from '../../dev/node/nodeFileSystem';
import { createSharpImageProcessor } from '../../dev/node/sharpImageProcessor';
import type { Frame } from '../../src/model/textBlock';
import { PAGE_ENCODINGS } from '../../src/services/images/scanQuality';
import { buildPdf, createBlankJpeg, IMAGE_PATH } from '../support/pdfBuilder';
import { createBlock, ENGLISH_LINES, PAGE_SIZE } from '../support/pdfPages';
import { findMisplacedWords, runPdfTool } from '../support/pdfTools';

const PHOTO_SIZE = { width: 400, height: 600 };
/** A black bar stands for a word. It is off-centre, so every rotation and reflection moves it. */
const WORD = { text: 'Invoice', frame: { x: 40, y: 80, width: 112, height: 32 } };
const CAMERA_MAKE = 'ExampleCamera';
const GPS_DATUM = 'ExampleDatum';

/** How a camera stores an upright scene under each EXIF orientation. sharp mirrors, then rotates. */
const ORIENTATIONS: [orientation: number, transformImage: (image: Sharp) => Sharp][] = [
  [1, (image) => image],
  [2, (image) => image.flop()],
  [3, (image) => image.rotate(180)],
  [4, (image) => image.flip()],
  [5, (image) => image.flop().rotate(270)],
  [6, (image) => image.rotate(270)],
  [7, (image) => image.flop().rotate(90)],
  [8, (image) => image.rotate(90)],
];

const dataDirectory = mkdtempSync(path.join(tmpdir(), 'page-image-'));
const fileSystem = createNodeFileSystem(dataDirectory);

afterAll(() => rmSync(dataDirectory, { recursive: true }));

async function createScene(): Promise<Sharp> {
  const { x, y, width, height } = WORD.frame;
  const bar = { create: { width, height, channels: 3, background: 'black' } } as const;
  const scene = sharp(await createBlankJpeg(PHOTO_SIZE)).composite([
    { input: bar, left: x, top: y },
  ]);
  return sharp(await scene.png().toBuffer());
}

/** The bounds of the image's dark pixels. */
async function findBarFrame(image: Uint8Array): Promise<Frame> {
  const { info } = await sharp(image)
    .trim({ background: 'white', threshold: 128 })
    .toBuffer({ resolveWithObject: true });
  const { trimOffsetLeft = 0, trimOffsetTop = 0, width, height } = info;
  return { x: -trimOffsetLeft, y: -trimOffsetTop, width, height };
}

/** Encodes the photo as a capture does, and recognises the word wherever the bar then is. */
async function convertPhotoToPdf(photo: Buffer): Promise<Buffer> {
  await fileSystem.writeFile('photo.jpg', photo);
  await createSharpImageProcessor(fileSystem).writeJpeg({
    sourcePath: 'photo.jpg',
    outputPath: IMAGE_PATH,
    ...PAGE_ENCODINGS.standard,
  });
  const jpeg = await fileSystem.readBytes(IMAGE_PATH);
  const block = createBlock([WORD.text], { origin: await findBarFrame(jpeg) });
  return Buffer.from(await buildPdf([[block]], { jpeg }));
}

function renderPage(pdf: Uint8Array, width: number): Buffer {
  const scaleOptions = ['-scale-to-x', String(width), '-scale-to-y', '-1'];
  return runPdfTool(pdf, (pdfPath) => ['pdftoppm', '-png', ...scaleOptions, pdfPath]);
}

describe.each(ORIENTATIONS)('a photo with EXIF orientation %d', (orientation, transformImage) => {
  let pdf: Buffer;
  beforeAll(async () => {
    const photo = transformImage(await createScene()).withMetadata({ orientation });
    pdf = await convertPhotoToPdf(await photo.jpeg().toBuffer());
  });

  test('is rendered upright over the whole page', async () => {
    const frame = await findBarFrame(renderPage(pdf, PHOTO_SIZE.width));

    expect(Math.hypot(frame.x - WORD.frame.x, frame.y - WORD.frame.y)).toBeLessThan(3);
  });

  test('has its text over the word', () => {
    expect(findMisplacedWords(pdf, [WORD], PHOTO_SIZE.width)).toEqual([]);
  });
});

test.each(['Exif', CAMERA_MAKE, GPS_DATUM])(
  'the metadata %s does not reach the PDF',
  async (text) => {
    const exif = {
      IFD0: { Make: CAMERA_MAKE },
      IFD3: { GPSLatitude: '52/1 13/1 0/1', GPSMapDatum: GPS_DATUM },
    };
    const photo = await (await createScene()).withExif(exif).jpeg().toBuffer();

    const pdf = await convertPhotoToPdf(photo);

    expect(photo.includes(text)).toBe(true);
    expect(pdf.includes(text)).toBe(false);
  },
);

test('the JPEG is embedded byte for byte', async () => {
  const jpeg = await (await createScene()).jpeg().toBuffer();

  const pdf = Buffer.from(await buildPdf([[]], { jpeg }));

  expect(pdf.includes(jpeg)).toBe(true);
});

test('the text layer changes no rendered pixel', async () => {
  const expectedImage = renderPage(await buildPdf([[]]), PHOTO_SIZE.width);

  const image = renderPage(await buildPdf([[createBlock(ENGLISH_LINES)]]), PHOTO_SIZE.width);

  expect(image.equals(expectedImage)).toBe(true);
});

test('a page of 500 words adds at most 15 KB to its JPEG', async () => {
  const line = fc.array(fc.stringMatching(/^[a-z]{2,7}$/), { minLength: 14, maxLength: 14 });
  const lines = fc.sample(line, { seed: 1, numRuns: 36 }).map((words) => words.join(' '));
  const jpeg = await createBlankJpeg(PAGE_SIZE);

  const pdf = await buildPdf([[createBlock(lines, { origin: { x: 0, y: 0 } })]], { jpeg });

  expect(pdf.length - jpeg.length).toBeLessThanOrEqual(15_000);
});
