import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MAX_PORT, MIN_PORT } from '../../src/model/limits';
import { parsePortInput } from '../../src/model/settings';

const PARENT_POLL_INTERVAL_MS = 100;

const temporaryDirectories: string[] = [];

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Runs `main` until it settles or the process is told to stop, and then exits. */
export function runCommand(main: () => Promise<void>, cleanUp?: () => Promise<void>): void {
  process.on('exit', deleteTemporaryDirectories);
  // The exit is explicit because tesseract.js workers would keep the process alive.
  Promise.race([main(), waitForStopRequest()])
    .finally(cleanUp)
    .then(
      () => process.exit(0),
      (error) => {
        console.error(getErrorMessage(error));
        process.exit(1);
      },
    );
}

function waitForStopRequest(): Promise<void> {
  return new Promise((resolve) => {
    // The handlers stay installed: npm forwards a signal that the process group already received.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
    // A signal sent to npm alone ends the script's shell, which does not pass it on.
    const parentId = process.ppid;
    setInterval(() => process.ppid !== parentId && resolve(), PARENT_POLL_INTERVAL_MS);
  });
}

function deleteTemporaryDirectories(): void {
  for (const directory of temporaryDirectories) {
    rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** The directory is deleted when the command exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'pageferry-'));
  temporaryDirectories.push(directory);
  return directory;
}

export function parsePortOption(value: string): number {
  const port = parsePortInput(value);
  if (port === null) {
    throw new RangeError(`--port must be between ${MIN_PORT} and ${MAX_PORT}, received ${value}`);
  }
  return port;
}

/** npm runs a script in the project root, and sets `INIT_CWD` to the caller's directory. */
export function resolvePathOption(value: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', value);
}
