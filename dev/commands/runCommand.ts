import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MAX_PORT, MIN_PORT } from '../../src/model/limits';
import { parsePortInput } from '../../src/model/settings';

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Exits when `main` settles, because tesseract.js workers would keep the process alive. */
export function runCommand(main: () => Promise<void>): void {
  main().then(
    () => process.exit(0),
    (error) => {
      console.error(getErrorMessage(error));
      process.exit(1);
    },
  );
}

/** The handlers stay installed: npm forwards a signal that the process group already received. */
export function waitForExitSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}

/** The directory is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'pageferry-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true, maxRetries: 3 }));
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
