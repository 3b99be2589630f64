import { JpegEmbedder, type PDFContext, PDFHexString, type PDFRef, PDFString } from 'pdf-lib';

import type { DocumentRecord, Page } from '../../model/document';
import type { FileSystem } from '../../platform/fileSystem';
import { readBlocks } from '../ocr/blocksFile';
import { fitToPaper } from './fitToPaper';
import { FONT_RESOURCE, formatPageContent, IMAGE_RESOURCE } from './formatPageContent';
import { createGlyphlessFont } from './glyphlessFont';
import {
  type PdfFileSummary,
  type PdfFileWriter,
  registerTextStream,
  startPdfFile,
} from './pdfFileWriter';

export interface PdfSource extends Pick<DocumentRecord, 'title' | 'createdAt' | 'paperSize'> {
  pages: readonly Pick<Page, 'imagePath' | 'blocksPath' | 'width' | 'height'>[];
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
    const blocks = await readBlocks(fileSystem, page.blocksPath);
    const content = await formatPageContent(blocks, page, pageSize, font);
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
    return await writeDocument(fileSystem, await startPdfFile(file), source);
  } finally {
    await file.close();
  }
}
