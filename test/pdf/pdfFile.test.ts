import { crc32 } from 'node:zlib';

import * as fc from 'fast-check';

import { MAX_PAGES_PER_DOCUMENT } from '../../src/model/limits';
import { writeSearchablePdf } from '../../src/services/pdf/writeSearchablePdf';
import { createFakeFileSystem } from '../fakes/fakeFileSystem';
import {
  buildPdf,
  buildPdfFromSource,
  createBlankJpeg,
  IMAGE_PATH,
  PDF_PATH,
  writePdfSource,
} from '../support/pdfBuilder';
import { createBlock, ENGLISH_LINES } from '../support/pdfPages';
import {
  extractPageTexts,
  extractPdfText,
  normalizeText,
  PDF_ENGINES,
  readPdfInfo,
  runPdfTool,
} from '../support/pdfTools';

const PAGE_BLOCKS = [createBlock(ENGLISH_LINES)];

/** Throws on any error or warning of qpdf. */
function checkPdf(pdf: Uint8Array): string {
  return runPdfTool(pdf, (pdfPath) => ['qpdf', '--check', pdfPath]).toString();
}

async function createDocumentFiles(pageCount = 1) {
  const fileSystem = createFakeFileSystem();
  const source = await writePdfSource(fileSystem, Array(pageCount).fill(PAGE_BLOCKS));
  return { fileSystem, source };
}

describe('structure', () => {
  test.each([
    ['text', [PAGE_BLOCKS]],
    ['no text', [[]]],
    ['several pages', [PAGE_BLOCKS, [], [createBlock(['𠮷野家 (Łódź) \\'])]]],
  ])('a PDF with %s passes qpdf --check', async (_content, blocksByPage) => {
    expect(checkPdf(await buildPdf(blocksByPage))).toContain('No syntax or stream encoding errors');
  });

  test('arbitrary text and degenerate geometry yield only valid PDF numbers', async () => {
    const pixel = fc.oneof(fc.constant(0), fc.integer({ min: -50, max: 2000 }));
    const point = fc.record({ x: pixel, y: pixel });
    const frame = fc.record({ x: pixel, y: pixel, width: pixel, height: pixel });
    const layout = fc.record(
      {
        text: fc.string({ unit: 'binary' }),
        frame,
        cornerPoints: fc.tuple(point, point, point, point),
      },
      { requiredKeys: ['text'] },
    );
    const line = fc.tuple(layout, fc.array(layout, { maxLength: 4 })).map(([geometry, words]) => ({
      ...geometry,
      text: words.map((word) => word.text).join(' '),
      words,
    }));
    const blocks = fc
      .sample(fc.record({ frame, lineLayouts: fc.array(line) }), { seed: 1, numRuns: 200 })
      .map((block) => ({ ...block, text: '', lines: [] }));

    const pdf = await buildPdf([blocks]);

    const content = runPdfTool(pdf, (pdfPath) => [
      'mutool',
      'show',
      '-b',
      pdfPath,
      'pages/1/Contents',
    ]).toString();
    expect(content).toContain('Tj');
    expect(content).not.toMatch(/NaN|Infinity|\de[+-]\d/);
  });

  test.each(PDF_ENGINES)('%s reads each page of the longest document', async (engine) => {
    const expectedTexts = Array.from(
      { length: MAX_PAGES_PER_DOCUMENT },
      (_, index) => `Page ${index + 1}`,
    );

    const pdf = await buildPdf(expectedTexts.map((text) => [createBlock([text])]));

    expect(extractPageTexts(pdf, engine).map(normalizeText)).toEqual(expectedTexts);
  });

  test('the result has the size and CRC-32 of the written file', async () => {
    const fileSystem = createFakeFileSystem();
    // Large enough to be written in several chunks.
    const jpeg = await createBlankJpeg({ width: 5000, height: 6000 });
    const source = await writePdfSource(fileSystem, [PAGE_BLOCKS, []], { jpeg });

    const result = await writeSearchablePdf(fileSystem, PDF_PATH, source);

    const pdf = await fileSystem.readBytes(PDF_PATH);
    expect(result).toEqual({ pdfBytes: pdf.length, pdfCrc32: crc32(pdf) });
  });

  test('a page image is written before the next one is read', async () => {
    const { fileSystem, source } = await createDocumentFiles(3);
    const jpeg = await fileSystem.readBytes(IMAGE_PATH);
    const writtenImageCounts: number[] = [];
    const readBytes = async () => {
      const writtenBytes = await fileSystem.readBytes(PDF_PATH);
      writtenImageCounts.push(Math.floor(writtenBytes.length / jpeg.length));
      return jpeg;
    };

    await writeSearchablePdf({ ...fileSystem, readBytes }, PDF_PATH, source);

    expect(writtenImageCounts).toEqual([0, 1, 2]);
  });
});

describe('metadata', () => {
  test.each(['Scan 1', 'Lease (signed) :)', 'C:\\scans\\', 'Żółć 請求書 रसीद 영수증', '𠮷 🧾'])(
    'the title %s is stored',
    async (title) => {
      expect(readPdfInfo(await buildPdf([[]], { title }), 'Title')).toBe(title);
    },
  );

  test('the creation date is the time of the scan', async () => {
    const pdf = await buildPdf([[]], { createdAt: '2025-12-31T23:59:58.000Z' });

    expect(readPdfInfo(pdf, 'CreationDate')).toBe('2025-12-31T23:59:58Z');
  });
});

describe('page size', () => {
  test.each([
    ['a4', 300, 400, '595.28 x 793.707'],
    ['a4', 400, 300, '793.707 x 595.28'],
    ['a4', 100, 1000, '84.189 x 841.89'],
    ['letter', 300, 400, '594 x 792'],
    ['letter', 400, 300, '792 x 594'],
    ['letter', 500, 500, '612 x 612'],
  ] as const)(
    'on %s, a %d x %d image fills %s points',
    async (paperSize, width, height, expectedSize) => {
      const pdf = await buildPdf([[]], {
        paperSize,
        jpeg: await createBlankJpeg({ width, height }),
      });

      expect(readPdfInfo(pdf, 'Page size')).toBe(`${expectedSize} pts`);
    },
  );
});

describe('damaged files', () => {
  test('a page without its blocks file stays searchable through its text', async () => {
    const { fileSystem, source } = await createDocumentFiles();
    await fileSystem.deletePath(source.pages[0].blocksPath);

    const pdf = await buildPdfFromSource(fileSystem, source);

    expect(normalizeText(extractPdfText(pdf))).toBe(ENGLISH_LINES.join(' '));
  });

  test('a failed write rejects and closes the file', async () => {
    const { fileSystem, source } = await createDocumentFiles();
    const writer = { write: jest.fn().mockRejectedValue(new Error('ENOSPC')), close: jest.fn() };
    jest.spyOn(fileSystem, 'openWriter').mockResolvedValue(writer);

    await expect(writeSearchablePdf(fileSystem, PDF_PATH, source)).rejects.toThrow('ENOSPC');
    expect(writer.close).toHaveBeenCalledTimes(1);
  });
});
