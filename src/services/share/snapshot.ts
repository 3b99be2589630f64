import type { DocumentRecord } from '../../model/document';
import type { FileSystem } from '../../platform/fileSystem';
import type { TransferSite } from '../../platform/transferServer';
import { createFileNameAllocator, formatZipName } from '../archive/fileNames';
import { DamagedSourceError, writeZip } from '../archive/writeZip';
import { estimateZipBytes, MAX_ZIP_BYTES, type ZipEntry } from '../archive/zipEntry';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { renderIndexPage } from './receiver/indexPage';
import { renderNotFoundPage } from './receiver/notFoundPage';
import type { ShareDependencies } from './shareDependencies';
import type { SnapshotFailure } from './shareStatus';

const SHARE_DIRECTORY = 'share';
/** Kept free beside the zip for the pages, the server's files and the record of the transfer. */
const RESERVED_BYTES = 10_000_000;

type SharedDocument = DocumentRecord & { fileName: string };

/** The documents as they were at one moment, and the files that serve them. It never changes. */
export interface Snapshot {
  id: string;
  documents: readonly SharedDocument[];
  site: TransferSite;
  zipBytes: number;
}

interface SnapshotRequest {
  documents: readonly DocumentRecord[];
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
}

async function assignFileNames(records: readonly DocumentRecord[]): Promise<SharedDocument[]> {
  const allocateFileName = createFileNameAllocator();
  const documents: SharedDocument[] = [];
  for (const record of records) {
    documents.push({ ...record, fileName: allocateFileName(record.title) });
    await yieldToEventLoop();
  }
  return documents;
}

function toZipEntry(record: SharedDocument): ZipEntry {
  return {
    fileName: record.fileName,
    sourcePath: record.pdfPath,
    sourceBytes: record.pdfBytes,
    sourceCrc32: record.pdfCrc32,
    modifiedAt: new Date(record.createdAt),
  };
}

function createSite(id: string, documents: SharedDocument[], createdAt: Date): TransferSite {
  const directoryPath = `${SHARE_DIRECTORY}/${id}`;
  return {
    directoryPath,
    indexPagePath: `${directoryPath}/index.html`,
    notFoundPagePath: `${directoryPath}/404.html`,
    zip: { path: `${directoryPath}/all.zip`, downloadName: formatZipName(createdAt) },
    documents: documents.map((record) => ({
      id: record.id,
      path: record.pdfPath,
      downloadName: record.fileName,
    })),
  };
}

async function checkZipSize(
  fileSystem: FileSystem,
  zipBytes: number,
): Promise<SnapshotFailure | null> {
  if (zipBytes > MAX_ZIP_BYTES) return { kind: 'tooLarge' };
  const requiredBytes = zipBytes + RESERVED_BYTES;
  const freeBytes = await fileSystem.getFreeBytes().catch(() => null);
  if (freeBytes === null || freeBytes >= requiredBytes) return null;
  return { kind: 'noSpace', requiredBytes, missingBytes: requiredBytes - freeBytes };
}

/** Never rejects, and leaves no files after a failure or an abort. */
export async function buildSnapshot(
  { adapters: { fileSystem, createId }, batchStore, i18n }: ShareDependencies,
  request: SnapshotRequest,
): Promise<{ kind: 'built'; snapshot: Snapshot } | SnapshotFailure> {
  const createdAt = new Date();
  const documents = await assignFileNames(request.documents);
  const entries = documents.map(toZipEntry);
  const expectedBytes = estimateZipBytes(entries);
  const sizeFailure = await checkZipSize(fileSystem, expectedBytes);
  if (sizeFailure) return sizeFailure;

  const id = createId();
  const site = createSite(id, documents, createdAt);
  try {
    const zipBytes = await writeZip(fileSystem, site.zip.path, {
      entries,
      signal: request.signal,
      onProgress: (bytesWritten) => request.onProgress?.(Math.min(1, bytesWritten / expectedBytes)),
    });
    const content = { documents, createdAt, zipName: site.zip.downloadName };
    await fileSystem.writeFile(site.indexPagePath, await renderIndexPage(i18n, content));
    await fileSystem.writeFile(site.notFoundPagePath, renderNotFoundPage(i18n));
    return { kind: 'built', snapshot: { id, documents, site, zipBytes } };
  } catch (error) {
    await deleteSite(fileSystem, site);
    if (error instanceof DamagedSourceError) {
      // A successful repair changes the batch, which starts another build.
      await batchStore
        .getState()
        .repairPdf(error.entry.sourcePath)
        .catch(() => {});
    }
    // The disk may have filled up since the first check.
    return (await checkZipSize(fileSystem, expectedBytes)) ?? { kind: 'zipFailed' };
  }
}

/** A rename also creates a revision, so equal revisions mean equal files under equal names. */
export function isSnapshotCurrent(
  snapshot: Snapshot,
  documents: readonly DocumentRecord[],
): boolean {
  return (
    snapshot.documents.length === documents.length &&
    snapshot.documents.every(({ revisionId }, index) => documents[index]?.revisionId === revisionId)
  );
}

/** Never rejects: `deleteShareFiles` removes any remainder at the next launch. */
export async function deleteSite(fileSystem: FileSystem, site: TransferSite): Promise<void> {
  await fileSystem.deletePath(site.directoryPath).catch(() => {});
}

/** Deletes the snapshots that a terminated process left. Call it before any session starts. */
export async function deleteShareFiles(fileSystem: FileSystem): Promise<void> {
  await fileSystem.deletePath(SHARE_DIRECTORY);
}
