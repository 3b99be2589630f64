import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import type { FileSystem } from '../../src/platform/fileSystem';
import {
  createLighttpdServer,
  type LaunchLighttpd,
} from '../../src/platform/lighttpd/createLighttpdServer';
import type { TransferServer } from '../../src/platform/transferServer';
import { buildConfigFile } from './buildConfigFile';
import { compileLighttpd } from './compileLighttpd';
import { spawnDriver, type DriverProcess } from './driverProcess';

interface LighttpdTransferServer extends TransferServer {
  /** Undefined before the first start. */
  getProcessId(): number | undefined;
}

/** The phone's server on this machine. `fileSystem` must be backed by the real disk. */
export function createLighttpdTransferServer(fileSystem: FileSystem): LighttpdTransferServer {
  let driver: DriverProcess | undefined;

  const launchLighttpd: LaunchLighttpd = async (options, onCrash) => {
    if (!driver?.isAlive()) driver = await spawnDriver(await compileLighttpd());
    const configDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'pageferry-config-'));
    try {
      const configPath = path.join(configDirectory, 'lighttpd.conf');
      await fs.writeFile(configPath, buildConfigFile(options, os.tmpdir()));
      await driver.start(configPath, onCrash);
      return driver.stop;
    } finally {
      await fs.rm(configDirectory, { recursive: true });
    }
  };

  return {
    ...createLighttpdServer(fileSystem, launchLighttpd),
    getProcessId: () => driver?.processId,
  };
}
