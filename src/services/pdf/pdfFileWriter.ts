import { zlibSync } from 'fflate';
import {
  mergeUint8Arrays,
  PDFContext,
  PDFCrossRefSection,
  type PDFObject,
  PDFRawStream,
  type PDFRef,
  PDFTrailer,
  PDFTrailerDict,
} from 'pdf-lib';

import type { DocumentRecord } from '../../model/document';
import type { FileWriter } from '../../platform/fileSystem';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { updateCrc32 } from './updateCrc32';

/** The CRC-32 of one chunk takes a few milliseconds without a JIT. */
const CHUNK_BYTES = 128 * 1024;

export type PdfFileSummary = Pick<DocumentRecord, 'pdfBytes' | 'pdfCrc32'>;

interface TrailerRefs {
  Root: PDFRef;
  Info: PDFRef;
}

export interface PdfFileWriter {
  context: PDFContext;
  /** Writes the objects of `context` and removes them from it, which releases their memory. */
  flushObjects(): Promise<void>;
  /** Writes the remaining objects, the cross-reference table and the trailer. */
  finishFile(trailerRefs: TrailerRefs): Promise<PdfFileSummary>;
}

const textEncoder = new TextEncoder();

/** Unlike `context.flateStream`, compresses at the fastest level. */
export function registerTextStream(context: PDFContext, text: string): PDFRef {
  const bytes = zlibSync(textEncoder.encode(text), { level: 1 });
  return context.register(context.stream(bytes, { Filter: 'FlateDecode' }));
}

function serializeObject(object: PDFObject): (Uint8Array | string)[] {
  if (!(object instanceof PDFRawStream)) return [object.toString()];
  object.updateDict();
  return [`${object.dict}\nstream\n`, object.contents, '\nendstream'];
}

/**
 * Streams pdf-lib objects to `file`. pdf-lib's own `save` holds every image in memory twice and
 * copies each one byte by byte.
 */
export function createPdfFileWriter(file: FileWriter): PdfFileWriter {
  const context = PDFContext.create();
  const entries: { ref: PDFRef; offset: number }[] = [];
  const pendingParts: Uint8Array[] = [];
  let byteCount = 0;
  let crc32 = 0;

  function appendPart(content: Uint8Array | string): void {
    const bytes = typeof content === 'string' ? textEncoder.encode(content) : content;
    pendingParts.push(bytes);
    byteCount += bytes.length;
  }

  function appendObjects(): void {
    for (const [ref, object] of context.enumerateIndirectObjects()) {
      entries.push({ ref, offset: byteCount });
      appendPart(`${ref.objectNumber} 0 obj\n`);
      serializeObject(object).forEach(appendPart);
      appendPart('\nendobj\n');
      context.delete(ref);
    }
  }

  function appendTrailer(trailerRefs: TrailerRefs): void {
    const crossReferences = PDFCrossRefSection.create();
    entries.sort((first, second) => first.ref.objectNumber - second.ref.objectNumber);
    entries.forEach(({ ref, offset }) => crossReferences.addEntry(ref, offset));
    const trailerDict = context.obj({ ...trailerRefs, Size: context.largestObjectNumber + 1 });
    const fileEnd = PDFTrailer.forLastCrossRefSectionOffset(byteCount);
    appendPart(`${crossReferences}${PDFTrailerDict.of(trailerDict)}\n${fileEnd}\n`);
  }

  async function writePendingParts(): Promise<void> {
    const bytes = mergeUint8Arrays(pendingParts.splice(0));
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      await yieldToEventLoop();
      const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
      crc32 = updateCrc32(chunk, crc32);
      await file.write(chunk);
    }
  }

  appendPart(`${context.header}\n`);
  return {
    context,
    async flushObjects() {
      appendObjects();
      await writePendingParts();
    },
    async finishFile(trailerRefs) {
      appendObjects();
      appendTrailer(trailerRefs);
      await writePendingParts();
      return { pdfBytes: byteCount, pdfCrc32: crc32 >>> 0 };
    },
  };
}
