import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { createNodeAdapters } from '../node/createNodeAdapters';
import { type HeadlessApp, startHeadlessApp } from '../node/headlessApp';
import { scanDirectory } from '../node/scanDirectory';
import { createLighttpdTransferServer } from '../server/lighttpdTransferServer';
import { compileLighttpd } from '../server/compileLighttpd';
import {
  createTemporaryDirectory,
  parsePortOption,
  resolvePathOption,
  runCommand,
} from './runCommand';

let app: HeadlessApp | undefined;

function parseOptions(): { inputDirectory: string; port?: number } {
  const { values } = parseArgs({
    options: { input: { type: 'string' }, port: { type: 'string' } },
  });
  if (!values.input) throw new Error('Usage: npm run dev:share -- --input DIRECTORY [--port N]');
  const inputDirectory = resolvePathOption(values.input);
  if (!statSync(inputDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`--input must be a directory, received ${inputDirectory}`);
  }
  return {
    inputDirectory,
    port: values.port === undefined ? undefined : parsePortOption(values.port),
  };
}

function printJsonLine(value: object): void {
  console.log(JSON.stringify(value));
}

/** Never resolves. Rejects if the session fails. */
function shareBatch({ shareStore }: HeadlessApp): Promise<void> {
  return new Promise((_resolve, reject) => {
    shareStore.subscribe(({ state, phase, downloads }, previous) => {
      if (state === 'error') reject(new Error(`Sharing failed: ${JSON.stringify(phase)}`));
      if (phase.kind === 'serving' && previous.phase.kind !== 'serving') {
        printJsonLine({ type: 'serving', url: `http://${phase.ip}:${phase.port}` });
      }
      for (const download of downloads) {
        if (!previous.downloads.includes(download))
          printJsonLine({ type: 'download', ...download });
      }
    });
    shareStore.getState().startSharing();
  });
}

async function shareDirectory(): Promise<void> {
  const { inputDirectory, port } = parseOptions();
  app = await startHeadlessApp(
    createNodeAdapters(createTemporaryDirectory(), ({ fileSystem }) => ({
      transferServer: createLighttpdTransferServer(fileSystem),
    })),
  );
  if (port) await app.settingsStore.getState().updateSettings({ port });

  await scanDirectory(app, inputDirectory);
  if (app.batchStore.getState().documents.length === 0) {
    throw new Error(`Nothing to share: ${inputDirectory} contains no readable image`);
  }
  // The session would report a failed build as a port that could not be opened.
  await compileLighttpd();
  await shareBatch(app);
}

runCommand(shareDirectory, async () => app?.shareStore.getState().stopSharing());
