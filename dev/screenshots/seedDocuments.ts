import { subMinutes } from 'date-fns/subMinutes';

import type { DocumentRecord } from '../../src/model/document';
import { createRecordStorage } from '../../src/services/storage/recordStorage';
import { createTemporaryDirectory } from '../commands/runCommand';
import { createNodeAdapters } from '../node/createNodeAdapters';
import { startHeadlessApp } from '../node/headlessApp';
import { readSample } from '../samples/readSample';
import { SCENARIO_TIME, type SeededDocument } from './scenario';

interface Seed {
  /** Shared between scenarios, so each one works on a copy. */
  dataDirectory: string;
  records: DocumentRecord[];
}

const seedsByDescription = new Map<string, Promise<Seed>>();

/** Sets what only time or thousands of scans would produce. */
function applyHistory(record: DocumentRecord, document?: SeededDocument): DocumentRecord {
  const { ageMinutes = 0, repeatCount = 1 } = document ?? {};
  const pages = Array.from({ length: repeatCount }, () => record.pages).flat();
  return {
    ...record,
    createdAt: subMinutes(SCENARIO_TIME, ageMinutes).toISOString(),
    pdfBytes: document?.pdfBytes ?? record.pdfBytes,
    pages: pages.map((page) => ({ ...page, id: crypto.randomUUID() })),
  };
}

async function createSeed(documents: SeededDocument[]): Promise<Seed> {
  const dataDirectory = createTemporaryDirectory();
  const adapters = createNodeAdapters(dataDirectory);
  const app = await startHeadlessApp(adapters);
  for (const { samples, title } of documents) {
    await app.scanDocument(await Promise.all(samples.map(readSample)), title);
  }

  const recordStorage = createRecordStorage(adapters);
  const stored = await recordStorage.loadRecords();
  const records = stored.documents.map((record, index) => applyHistory(record, documents[index]));
  const sentRevisionIds = records
    .filter((_, index) => documents[index]?.isSent)
    .map(({ revisionId }) => revisionId);
  await recordStorage.commitChange({ documents: records, sentRevisionIds });
  return { dataDirectory, records };
}

/** Scans `documents` with the app's own services, once for each distinct list. */
export function seedDocuments(documents: SeededDocument[]): Promise<Seed> {
  const description = JSON.stringify(documents);
  const seed = seedsByDescription.get(description) ?? createSeed(documents);
  seedsByDescription.set(description, seed);
  return seed;
}
