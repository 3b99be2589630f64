import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { startCompanion } from '../companion/startCompanion';
import { createNodeAdapters } from '../node/createNodeAdapters';
import { findFreePort } from '../node/findFreePort';
import { parsePortOption, resolvePathOption, runCommand } from './runCommand';
import { DEV_DIRECTORY, spawnExpo } from './spawnExpo';

async function waitUntilServing(origin: string): Promise<void> {
  while (!(await fetch(origin).catch(() => null))?.ok) await setTimeout(250);
}

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '8157' },
      data: { type: 'string', default: path.join(DEV_DIRECTORY, '../.cache/preview') },
    },
  });
  const port = await findFreePort(parsePortOption(values.port));
  const origin = `http://localhost:${port}`;
  const dataDirectory = resolvePathOption(values.data);

  const companion = await startCompanion({
    adapters: createNodeAdapters(dataDirectory),
    browserOptions: { hasPhotoDialog: true },
    app: { origin },
  });
  const expo = spawnExpo(['start', '--web', '--localhost', '--port', String(port)], {
    EXPO_PUBLIC_COMPANION_ORIGIN: companion.origin,
  });
  void waitUntilServing(origin).then(() => {
    console.log(`PageFerry preview: ${origin}`);
    console.log('The first visit bundles the app, which can take a minute.');
    console.log(`Scans are kept in ${dataDirectory}. Press Ctrl-C to stop.`);
  });

  const [exitCode] = await once(expo, 'exit');
  if (exitCode) throw new Error(`expo start exited with code ${exitCode}`);
});
