import { buf as updateCrc32 } from 'crc-32';
import { zlibSync } from 'fflate';
import {
  PDFContext,
  PDFCrossRefSection,
  PDFRawStream,
  type PDFRef,
  PDFTrailer,
  PDFTrailerDict,
} from 'pdf-lib';

import type { DocumentRecord } from '../../model/document';
import type { FileWriter } from '../../platform/fileSystem';
import { yieldToEventLoop } from '../yieldToEventLoop';

/** The CRC-32 of one chunk takes a few milliseconds without a JIT. */
const CHUNK_BYTES = 128 * 1024;

export type PdfFileSummary = Pick<DocumentRecord, 'pdfBytes' | 'pdfCrc32'>;

export interface PdfFileWriter {
  context: PDFContext;
  /** Writes the objects of `context` and removes them from it, which releases their memory. */
  flushObjects(): Promise<void>;
  /** Writes the remaining objects, the cross-reference table and the trailer. */
  finishFile(trailer: { Root: PDFRef; Info: PDFRef }): Promise<PdfFileSummary>;
}

const textEncoder = new TextEncoder();

/** Unlike `context.flateStream`, compresses at the fastest level. */
export function registerTextStream(context: PDFContext, text: string): PDFRef {
  const bytes = zlibSync(textEncoder.encode(text), { level: 1 });
  return context.register(context.stream(bytes, { Filter: 'FlateDecode' }));
}

/**
 * Streams pdf-lib objects to `file`. pdf-lib's own `save` holds every image in memory twice and
 * copies each one byte by byte.
 */
export async function startPdfFile(file: FileWriter): Promise<PdfFileWriter> {
  const context = PDFContext.create();
  const entries: { ref: PDFRef; offset: number }[] = [];
  let byteCount = 0;
  let crc32 = 0;

  async function writeBytes(bytes: Uint8Array): Promise<void> {
    await file.write(bytes);
    byteCount += bytes.length;
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      await yieldToEventLoop();
      crc32 = updateCrc32(bytes.subarray(offset, offset + CHUNK_BYTES), crc32);
    }
  }

  function writeText(text: string): Promise<void> {
    return writeBytes(textEncoder.encode(text));
  }

  async function flushObjects(): Promise<void> {
    for (const [ref, object] of context.enumerateIndirectObjects()) {
      entries.push({ ref, offset: byteCount });
      if (object instanceof PDFRawStream) {
        object.updateDict();
        await writeText(`${ref.objectNumber} 0 obj\n${object.dict}\nstream\n`);
        await writeBytes(object.contents);
        await writeText('\nendstream\nendobj\n');
      } else {
        await writeText(`${ref.objectNumber} 0 obj\n${object}\nendobj\n`);
      }
      context.delete(ref);
    }
  }

  await writeText(`${context.header}\n`);
  return {
    context,
    flushObjects,
    async finishFile(trailer) {
      await flushObjects();
      const crossReferences = PDFCrossRefSection.create();
      entries.sort((first, second) => first.ref.objectNumber - second.ref.objectNumber);
      entries.forEach(({ ref, offset }) => crossReferences.addEntry(ref, offset));
      const trailerDict = PDFTrailerDict.of(
        context.obj({ ...trailer, Size: context.largestObjectNumber + 1 }),
      );
      const fileEnd = PDFTrailer.forLastCrossRefSectionOffset(byteCount);
      await writeText(`${crossReferences}${trailerDict}\n${fileEnd}\n`);
      return { pdfBytes: byteCount, pdfCrc32: crc32 >>> 0 };
    },
  };
}
