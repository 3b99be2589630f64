import { createHash } from 'node:crypto';

import type { FileSystem } from '../../src/platform/fileSystem';
import type { TransferSite } from '../../src/platform/transferServer';

export const INDEX_PAGE = '<h1>1 document – 2 kB</h1>';
export const NOT_FOUND_PAGE = '<h1>Nothing here</h1>';
export const PDF_CONTENT = '%PDF-1.7 receipt';
export const DOCUMENT_ID = '3f2b8c1e-7a4d-4e0b-9c55-0d6e1a2b3c4d';
export const DOCUMENT_URL = `/doc/${DOCUMENT_ID}.pdf`;
export const PDF_PATH = `documents/${DOCUMENT_ID}/revision-1.pdf`;
export const PAGE_IMAGE_PATH = `documents/${DOCUMENT_ID}/page-1.jpg`;

/** More than the socket buffers hold, so a download stays in flight while its client is idle. */
export const LARGE_FILE_BYTES = 40_000_000;

/** Pseudorandom, so that a byte at a wrong offset shows. */
export function generateBytes(byteCount: number, seed = 'zip'): Buffer {
  return createHash('shake128', { outputLength: byteCount }).update(seed).digest();
}

/** Compare large files by hash: Jest takes minutes to compare or print them byte by byte. */
export function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Writes a site with one document. */
export async function writeSite(
  fileSystem: FileSystem,
  zipBytes: Uint8Array,
  directoryPath = 'share/first',
): Promise<TransferSite> {
  const site = {
    directoryPath,
    indexPagePath: `${directoryPath}/index.html`,
    notFoundPagePath: `${directoryPath}/not-found.html`,
    zip: { path: `${directoryPath}/batch.zip`, downloadName: 'documents-2026-03-14.zip' },
    documents: [{ id: DOCUMENT_ID, path: PDF_PATH, downloadName: 'Receipt.pdf' }],
  };
  await fileSystem.writeFile(site.indexPagePath, INDEX_PAGE);
  await fileSystem.writeFile(site.notFoundPagePath, NOT_FOUND_PAGE);
  await fileSystem.writeFile(site.zip.path, zipBytes);
  await fileSystem.writeFile(PDF_PATH, PDF_CONTENT);
  await fileSystem.writeFile(PAGE_IMAGE_PATH, 'JPEG');
  return site;
}
