import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Frame, Point, WordLayout } from '../../src/model/textBlock';

const NODE_ENGINE_COMMAND = ['node', '--import', 'tsx', path.join(__dirname, 'pdfTextCli.mts')];

/** Each command ends every page with a form feed. */
const TEXT_COMMANDS = {
  Poppler: (pdfPath: string) => ['pdftotext', pdfPath, '-'],
  MuPDF: (pdfPath: string) => ['mutool', 'draw', '-q', '-F', 'text', pdfPath],
  'pdf.js': (pdfPath: string) => [...NODE_ENGINE_COMMAND, 'pdf.js', pdfPath],
  PDFium: (pdfPath: string) => [...NODE_ENGINE_COMMAND, 'PDFium', pdfPath],
};

const WORD_ELEMENT = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)<\/word>/g;

export type PdfEngine = keyof typeof TEXT_COMMANDS;

export const PDF_ENGINES = Object.keys(TEXT_COMMANDS) as PdfEngine[];

interface PdfWord {
  text: string;
  center: Point;
}

/** Writes `bytes` to a temporary file, runs a command on it and returns the standard output. */
export function runPdfTool(bytes: Uint8Array, getCommand: (pdfPath: string) => string[]): Buffer {
  const directory = mkdtempSync(path.join(tmpdir(), 'pdf-tool-'));
  try {
    const pdfPath = path.join(directory, 'input.pdf');
    writeFileSync(pdfPath, bytes);
    const [program = '', ...args] = getCommand(pdfPath);
    return execFileSync(program, args, { stdio: 'pipe', maxBuffer: Infinity });
  } finally {
    rmSync(directory, { recursive: true });
  }
}

export function extractPageTexts(bytes: Uint8Array, engine: PdfEngine): string[] {
  return runPdfTool(bytes, TEXT_COMMANDS[engine]).toString().split('\f').slice(0, -1);
}

/** The text of every page, as Poppler extracts it. */
export function extractPdfText(bytes: Uint8Array): string {
  return runPdfTool(bytes, TEXT_COMMANDS.Poppler).toString();
}

function unescapeXml(text: string): string {
  return text
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&quot;', '"')
    .replaceAll('&apos;', "'")
    .replaceAll('&amp;', '&');
}

/** Poppler's words of a one-page PDF, in pixels of an image that is `imageWidth` wide. */
function extractPdfWords(bytes: Uint8Array, imageWidth: number): PdfWord[] {
  const xml = runPdfTool(bytes, (pdfPath) => ['pdftotext', '-bbox', pdfPath, '-']).toString();
  const pixelsPerPoint = imageWidth / Number(/<page width="(.+?)"/.exec(xml)?.[1]);
  return [...xml.matchAll(WORD_ELEMENT)].map(([, xMin, yMin, xMax, yMax, text = '']) => ({
    text: unescapeXml(text),
    center: {
      x: ((Number(xMin) + Number(xMax)) / 2) * pixelsPerPoint,
      y: ((Number(yMin) + Number(yMax)) / 2) * pixelsPerPoint,
    },
  }));
}

function containsPoint(frame: Frame, { x, y }: Point): boolean {
  return x >= frame.x && x <= frame.x + frame.width && y >= frame.y && y <= frame.y + frame.height;
}

/** The texts of the `words` that Poppler does not report with their centre inside their frame. */
export function findMisplacedWords(
  bytes: Uint8Array,
  words: WordLayout[],
  imageWidth: number,
): string[] {
  const pdfWords = extractPdfWords(bytes, imageWidth);
  const isInFrame = ({ text, frame }: WordLayout) =>
    frame && pdfWords.some((word) => word.text === text && containsPoint(frame, word.center));
  return words.filter((word) => !isInFrame(word)).map((word) => word.text);
}

/** The value of one field of `pdfinfo`, such as 'Title' or 'Pages'. */
export function readPdfInfo(bytes: Uint8Array, fieldName: string): string | undefined {
  const output = runPdfTool(bytes, (pdfPath) => ['pdfinfo', '-isodates', pdfPath]).toString();
  return new RegExp(`^${fieldName}: +(.*)$`, 'm').exec(output)?.[1];
}

/** NFKC, with each run of whitespace collapsed into one space. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(/\s+/g, ' ').trim();
}
