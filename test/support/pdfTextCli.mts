// Usage: pdfTextCli.mts pdf.js|PDFium FILE
// Prints each page's text and a form feed. A separate process, because Jest cannot load pdf.js.
import { readFile } from 'node:fs/promises';

async function extractWithPdfJs(data: Uint8Array): Promise<string[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data }).promise;
  const pageTexts: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
    pageTexts.push(items.map((item) => (item.hasEOL ? `${item.str}\n` : item.str)).join(''));
  }
  return pageTexts;
}

async function extractWithPdfium(data: Uint8Array): Promise<string[]> {
  const { PDFiumLibrary } = await import('@hyzyla/pdfium');
  const library = await PDFiumLibrary.init();
  const pdf = await library.loadDocument(data);
  return [...pdf.pages()].map((page) => page.getText());
}

const [engine, pdfPath] = process.argv.slice(2);
const extractPageTexts = engine === 'pdf.js' ? extractWithPdfJs : extractWithPdfium;
const pageTexts = await extractPageTexts(new Uint8Array(await readFile(pdfPath)));
process.stdout.write(pageTexts.map((text) => `${text}\f`).join(''));
