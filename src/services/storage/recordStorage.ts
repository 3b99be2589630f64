import { Mutex } from 'async-mutex';

import { createJournal } from './journal';
import { createMirroredStorage, type StorageAdapters } from './mirroredStorage';
import {
  collectRecords,
  decodeEnvelope,
  encodeChange,
  type Envelope,
  type RecordChange,
  type StoredRecords,
} from './recordFormat';

export interface RecordStorage {
  /** Rejects if storage cannot be read. A record with no valid copy is omitted and left on disk. */
  loadRecords(): Promise<StoredRecords>;
  /**
   * Commits all of `change` or, if it rejects, none of it. `onCommitted` runs before any file is
   * deleted, so state that it updates never refers to a missing file.
   */
  commitChange(change: RecordChange, onCommitted?: () => void): Promise<void>;
}

export function createRecordStorage(adapters: StorageAdapters): RecordStorage {
  const storage = createMirroredStorage(adapters);
  const journal = createJournal(adapters.fileSystem, storage);
  const mutex = new Mutex();
  let isLoaded = false;

  async function loadRecords(): Promise<StoredRecords> {
    await journal.open();
    await journal.applyPendingEntries();

    const envelopesByKey = new Map<string, Envelope>();
    function acceptValue(key: string, value: string): boolean {
      const envelope = decodeEnvelope(value);
      if (envelope) envelopesByKey.set(key, envelope);
      return envelope !== null;
    }

    await storage.readValues(acceptValue);
    // Entries are still pending if the disk is too full to apply them.
    for (const [key, value] of Object.entries(journal.getPendingValues())) {
      if (value === null) envelopesByKey.delete(key);
      else acceptValue(key, value);
    }
    isLoaded = true;
    return collectRecords([...envelopesByKey.values()]);
  }

  async function commitChange(change: RecordChange, onCommitted?: () => void): Promise<void> {
    if (!isLoaded) throw new Error('commitChange requires a successful loadRecords');
    await journal.append(encodeChange(change));
    onCommitted?.();
    await journal.applyPendingEntries();
  }

  return {
    loadRecords: () => mutex.runExclusive(loadRecords),
    commitChange: (change, onCommitted) =>
      mutex.runExclusive(() => commitChange(change, onCommitted)),
  };
}
