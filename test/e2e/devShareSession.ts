import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { unzipSync, type Unzipped } from 'fflate';

import { findFreePort } from '../../dev/node/findFreePort';
import { type NpmScript, startNpmScript } from './npmScript';

export type InputFiles = Record<string, Uint8Array | string>;

export interface DevShareSession extends NpmScript {
  inputDirectory: string;
  /** The names of the data directories that exist now. */
  listDataDirectories(): string[];
  waitForUrl(): Promise<string>;
  downloadZip(): Promise<Unzipped>;
  dispose(): Promise<void>;
}

/** Runs `dev:share` on a new directory that holds `files`. `options` override the defaults. */
export async function startDevShare(
  files: InputFiles,
  options: string[] = [],
): Promise<DevShareSession> {
  const directory = fs.mkdtempSync(path.join(tmpdir(), 'dev-share-'));
  const inputDirectory = path.join(directory, 'input');
  fs.mkdirSync(inputDirectory);
  for (const [name, content] of Object.entries(files)) {
    fs.writeFileSync(path.join(inputDirectory, name), content);
  }
  const defaultOptions = ['--input', inputDirectory, '--port', String(await findFreePort())];
  const script = startNpmScript('dev:share', [...defaultOptions, ...options], {
    TMPDIR: directory,
  });
  const waitForUrl = async () => JSON.parse(await script.waitForLine(/"serving"/)).url;

  return {
    ...script,
    inputDirectory,
    waitForUrl,
    listDataDirectories: () =>
      fs.readdirSync(directory).filter((name) => name.startsWith('pageferry-')),
    async downloadZip() {
      const response = await fetch(`${await waitForUrl()}/all.zip`);
      return unzipSync(new Uint8Array(await response.arrayBuffer()));
    },
    async dispose() {
      await script.stop();
      fs.rmSync(directory, { recursive: true });
    },
  };
}
