import { crc32 } from 'node:zlib';
import { PDFDocument } from 'pdf-lib';

import { listFilePaths } from '../../src/model/document';
import { readBlocks } from '../../src/services/ocr/blocksFile';
import { decodeFakePhoto } from '../fakes/fakePhoto';
import type { TestApp } from './testApp';

/** Every stored file other than the mirrored records. */
export function listContentFiles({ adapters }: Pick<TestApp, 'adapters'>): string[] {
  return [...adapters.fileSystem.disk.files.keys()]
    .filter((path) => !path.startsWith('records/'))
    .sort();
}

/** Asserts that each document's files are complete, and that no other content is stored. */
export async function expectConsistentStorage(app: TestApp): Promise<void> {
  const { fileSystem } = app.adapters;
  const { batch, documents } = app.batchStore.getState();
  expect(batch.documentIds).toEqual(documents.map(({ id }) => id));
  expect(listContentFiles(app)).toEqual([...new Set(documents.flatMap(listFilePaths))].sort());

  for (const document of documents) {
    const pdfBytes = await fileSystem.readBytes(document.pdfPath);
    expect([pdfBytes.length, crc32(pdfBytes)]).toEqual([document.pdfBytes, document.pdfCrc32]);
    const pdf = await PDFDocument.load(pdfBytes, {
      parseSpeed: Infinity,
      throwOnInvalidObject: true,
    });
    expect([pdf.getTitle(), pdf.getPageCount()]).toEqual([document.title, document.pages.length]);

    for (const page of document.pages) {
      for (const path of [page.imagePath, page.sourceImagePath, page.thumbnailPath]) {
        expect(decodeFakePhoto(await fileSystem.readBytes(path))).not.toBeNull();
      }
      const blocks = await readBlocks(fileSystem, page.blocksPath);
      expect(blocks.map((block) => block.text).join('\n')).toBe(page.text);
    }
  }
}
