import { z } from 'zod';

import type { FileSystem } from '../../platform/fileSystem';
import { yieldToEventLoop } from '../yieldToEventLoop';
import type { MirroredStorage } from './mirroredStorage';
import { parseJson } from './parseJson';

const JOURNAL_DIRECTORY = 'journal';

const entrySchema = z.object({
  /** The new value of each key. Null deletes the key. */
  values: z.record(z.string(), z.string().nullable()),
  obsoletePaths: z.array(z.string()),
});

export type JournalEntry = z.infer<typeof entrySchema>;

const EMPTY_ENTRY: JournalEntry = { values: {}, obsoletePaths: [] };

/**
 * A write-ahead log. A change is committed once its entry is completely written. Applying an entry
 * is idempotent, so a change that touches several keys and files survives termination as a whole.
 */
export interface Journal {
  /** Loads the entries that an earlier launch did not finish applying. */
  open(): Promise<void>;
  /** If this rejects, nothing was committed. */
  append(entry: JournalEntry): Promise<void>;
  /** Never rejects. After a failure the entries stay pending, and the next call repeats them. */
  applyPendingEntries(): Promise<void>;
  getPendingValues(): JournalEntry['values'];
}

function getEntryPath(sequenceNumber: number): string {
  return `${JOURNAL_DIRECTORY}/${sequenceNumber}.json`;
}

export function createJournal(fileSystem: FileSystem, storage: MirroredStorage): Journal {
  /** By sequence number, in ascending order. */
  const pendingEntries = new Map<number, JournalEntry>();

  function getPendingValues(): JournalEntry['values'] {
    return Object.fromEntries(
      [...pendingEntries.values()].flatMap((entry) => Object.entries(entry.values)),
    );
  }

  async function applyEntries(): Promise<void> {
    // Deletions come first, because on a full disk they make room for the writes.
    for (const path of [...pendingEntries.values()].flatMap((entry) => entry.obsoletePaths)) {
      await fileSystem.deletePath(path);
      await yieldToEventLoop();
    }
    const values = Object.entries(getPendingValues());
    await storage.deleteValues(values.filter(([, value]) => value === null).map(([key]) => key));
    for (const [key, value] of values) {
      if (value !== null) await storage.writeValue(key, value);
    }
    for (const sequenceNumber of [...pendingEntries.keys()]) {
      await fileSystem.deletePath(getEntryPath(sequenceNumber));
      pendingEntries.delete(sequenceNumber);
    }
  }

  return {
    getPendingValues,

    async open() {
      const sequenceNumbers = (await fileSystem.listDirectory(JOURNAL_DIRECTORY))
        .map((fileName) => Number.parseInt(fileName, 10))
        .filter(Number.isInteger)
        .sort((left, right) => left - right);
      pendingEntries.clear();
      for (const sequenceNumber of sequenceNumbers) {
        const json = await fileSystem.readText(getEntryPath(sequenceNumber));
        // A truncated entry was never committed.
        pendingEntries.set(sequenceNumber, parseJson(json, entrySchema) ?? EMPTY_ENTRY);
      }
    },

    async append(entry) {
      const sequenceNumber = Math.max(0, ...pendingEntries.keys()) + 1;
      try {
        await fileSystem.writeFile(getEntryPath(sequenceNumber), JSON.stringify(entry));
      } catch (error) {
        await fileSystem.deletePath(getEntryPath(sequenceNumber));
        throw error;
      }
      pendingEntries.set(sequenceNumber, entry);
    },

    applyPendingEntries: () => applyEntries().catch(() => {}),
  };
}
