import { JpegEmbedder, type PDFContext, PDFHexString, type PDFRef, PDFString } from 'pdf-lib';

import type { DocumentRecord, Page } from '../../model/document';
import type { TextBlock } from '../../model/textBlock';
import type { FileSystem } from '../../platform/fileSystem';
import { readBlocks } from '../ocr/blocksFile';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { fitToPaper } from './fitToPaper';
import { FONT_RESOURCE, formatPageContent, IMAGE_RESOURCE } from './formatPageContent';
import { createGlyphlessFont } from './glyphlessFont';
import { layOutPage } from './layOutPage';
import {
  createPdfFileWriter,
  type PdfFileSummary,
  type PdfFileWriter,
  registerTextStream,
} from './pdfFileWriter';

interface PdfPageSource extends Pick<Page, 'imagePath' | 'blocksPath' | 'width' | 'height'> {
  /** Keeps the page searchable if its blocks file is missing or corrupt. */
  text?: string;
}

export interface PdfSource extends Pick<DocumentRecord, 'title' | 'createdAt' | 'paperSize'> {
  pages: readonly PdfPageSource[];
}

async function readPageBlocks(fileSystem: FileSystem, page: PdfPageSource): Promise<TextBlock[]> {
  const { blocksPath, text, width, height } = page;
  const blocks = await readBlocks(fileSystem, blocksPath);
  if (blocks.length > 0 || !text) return blocks;
  const lines = text.split('\n');
  const lineLayouts = lines.map((line) => ({ text: line, words: [] }));
  return [{ text, frame: { x: 0, y: 0, width, height }, lines, lineLayouts }];
}

function registerInfo(context: PDFContext, { title, createdAt }: PdfSource): PDFRef {
  const info = context.obj({
    Title: PDFHexString.fromText(title),
    CreationDate: PDFString.fromDate(new Date(createdAt)),
    Creator: PDFString.of('PageFerry'),
  });
  return context.register(info);
}

function registerCatalog(context: PDFContext, pageTreeRef: PDFRef): PDFRef {
  const catalog = context.obj({
    Type: 'Catalog',
    Pages: pageTreeRef,
    ViewerPreferences: { DisplayDocTitle: true },
  });
  return context.register(catalog);
}

async function writeDocument(
  fileSystem: FileSystem,
  { context, flushObjects, finishFile }: PdfFileWriter,
  source: PdfSource,
): Promise<PdfFileSummary> {
  const font = createGlyphlessFont(context);
  const pageTreeRef = context.nextRef();
  const pageRefs: PDFRef[] = [];

  for (const page of source.pages) {
    const pageSize = fitToPaper(page, source.paperSize);
    const blocks = await readPageBlocks(fileSystem, page);
    const content = formatPageContent(layOutPage(blocks), page, pageSize, font);
    await yieldToEventLoop();
    const image = await JpegEmbedder.for(await fileSystem.readBytes(page.imagePath));
    const pageDict = context.obj({
      Type: 'Page',
      Parent: pageTreeRef,
      MediaBox: [0, 0, pageSize.width, pageSize.height],
      Contents: registerTextStream(context, content),
      Resources: {
        XObject: { [IMAGE_RESOURCE]: await image.embedIntoContext(context) },
        Font: { [FONT_RESOURCE]: font.ref },
      },
    });
    pageRefs.push(context.register(pageDict));
    await flushObjects();
  }

  font.embedFont();
  const pageTree = context.obj({ Type: 'Pages', Kids: pageRefs, Count: pageRefs.length });
  context.assign(pageTreeRef, pageTree);
  return finishFile({
    Root: registerCatalog(context, pageTreeRef),
    Info: registerInfo(context, source),
  });
}

/**
 * Writes each page's JPEG unchanged, under an invisible text layer, holding one page in memory at a
 * time. After a rejection, `outputPath` may hold a partial file.
 */
export async function writeSearchablePdf(
  fileSystem: FileSystem,
  outputPath: string,
  source: PdfSource,
): Promise<PdfFileSummary> {
  const file = await fileSystem.openWriter(outputPath);
  try {
    return await writeDocument(fileSystem, createPdfFileWriter(file), source);
  } finally {
    await file.close();
  }
}
