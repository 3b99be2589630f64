import type { FileReader } from '../fileSystem';

export const POLL_INTERVAL_MS = 100;
const READ_CHUNK_BYTES = 16_384;

/** Delivers the remaining complete lines, then closes the reader. */
type StopPolling = () => Promise<void>;

/** Calls `onLine` once for each complete line that is in the file or is appended to it. */
export function pollLog(reader: FileReader, onLine: (line: string) => void): StopPolling {
  const decoder = new TextDecoder();
  let partialLine = '';
  let lastPoll = Promise.resolve();

  async function readNewLines(): Promise<void> {
    for (;;) {
      // A failed read keeps its offset, so the next poll repeats it.
      const chunk = await reader.read(READ_CHUNK_BYTES).catch(() => null);
      if (!chunk?.length) return;
      const lines = (partialLine + decoder.decode(chunk, { stream: true })).split('\n');
      partialLine = lines.pop() ?? '';
      lines.forEach((line) => onLine(line));
    }
  }

  function enqueuePoll(): Promise<void> {
    // An `onLine` that throws rejects one poll, and must not end the following ones.
    lastPoll = lastPoll.then(readNewLines, readNewLines);
    return lastPoll;
  }

  const timer = setInterval(enqueuePoll, POLL_INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    await enqueuePoll().finally(() => reader.close());
  };
}
