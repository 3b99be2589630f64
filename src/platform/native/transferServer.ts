import { unlink } from '@dr.pogodin/react-native-fs';
import StaticServer, { STATES, WORK_DIR } from '@dr.pogodin/react-native-static-server';

import type { FileSystem } from '../fileSystem';
import { createLighttpdServer, type LaunchLighttpd } from '../lighttpd/createLighttpdServer';
import type { TransferServer } from '../transferServer';

/**
 * The library leaves its log behind and, after a failed start, a config file that lists every
 * title. It recreates the directory at each start. `unlink` rejects if the directory is missing.
 */
async function deleteWorkDirectory(): Promise<void> {
  await unlink(WORK_DIR).catch(() => {});
}

const launchStaticServer: LaunchLighttpd = async (options, onCrash) => {
  const server = new StaticServer({
    ...options,
    // Otherwise the library enables syslog, and lighttpd ignores our `server.errorlog`.
    errorLog: true,
    // The share session pauses and resumes the server itself.
    stopInBackground: false,
  });

  try {
    await server.start();
  } catch (error) {
    await deleteWorkDirectory();
    throw error;
  }

  // A failed start or stop also sets CRASHED, so the listener is attached only between the two.
  const removeListener = server.addStateListener((state) => {
    if (state === STATES.CRASHED) onCrash();
  });

  return async () => {
    removeListener();
    // `stop` rejects when lighttpd exits with an error, which also releases the port.
    await server.stop().catch(() => {});
    await deleteWorkDirectory();
  };
};

export function createNativeTransferServer(fileSystem: FileSystem): TransferServer {
  return createLighttpdServer(fileSystem, launchStaticServer);
}
