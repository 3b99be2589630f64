import { execFileSync } from 'node:child_process';

/** The text of every page, as Poppler extracts it. */
export function extractPdfText(bytes: Uint8Array): string {
  return execFileSync('pdftotext', ['-', '-'], { input: bytes, encoding: 'utf8' });
}
