import sharp from 'sharp';

import type { Size, TextBlock } from '../../src/model/textBlock';
import type { FileSystem } from '../../src/platform/fileSystem';
import { writeBlocks } from '../../src/services/ocr/blocksFile';
import { type PdfSource, writeSearchablePdf } from '../../src/services/pdf/writeSearchablePdf';
import { createFakeFileSystem } from '../fakes/fakeFileSystem';
import { PAGE_SIZE } from './pdfPages';

export const IMAGE_PATH = 'document/page.jpg';
export const PDF_PATH = 'document/scan.pdf';

type SourceOptions = Partial<Omit<PdfSource, 'pages'>> & { jpeg?: Uint8Array };

export function createBlankJpeg(size: Size): Promise<Buffer> {
  return sharp({ create: { ...size, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}

/** Writes the files of a document that has a page for each entry of `blocksByPage`. */
export async function writePdfSource(
  fileSystem: FileSystem,
  blocksByPage: TextBlock[][],
  { jpeg, ...overrides }: SourceOptions = {},
): Promise<PdfSource> {
  const image = jpeg ?? (await createBlankJpeg(PAGE_SIZE));
  const { width, height } = await sharp(image).metadata();
  await fileSystem.writeFile(IMAGE_PATH, image);
  const pages = await Promise.all(
    blocksByPage.map(async (blocks, index) => {
      const blocksPath = `document/blocks-${index}.json`;
      await writeBlocks(fileSystem, blocksPath, blocks);
      const text = blocks.map((block) => block.text).join('\n');
      return { width, height, imagePath: IMAGE_PATH, blocksPath, text };
    }),
  );
  const createdAt = '2026-03-14T09:26:53.000Z';
  return { title: 'Scan 1', createdAt, paperSize: 'a4', pages, ...overrides };
}

export async function buildPdfFromSource(
  fileSystem: FileSystem,
  source: PdfSource,
): Promise<Uint8Array> {
  await writeSearchablePdf(fileSystem, PDF_PATH, source);
  return fileSystem.readBytes(PDF_PATH);
}

export async function buildPdf(
  blocksByPage: TextBlock[][],
  options?: SourceOptions,
): Promise<Uint8Array> {
  const fileSystem = createFakeFileSystem();
  return buildPdfFromSource(fileSystem, await writePdfSource(fileSystem, blocksByPage, options));
}
