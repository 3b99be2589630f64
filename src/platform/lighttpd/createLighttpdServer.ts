import { Mutex } from 'async-mutex';

import type { FileSystem } from '../fileSystem';
import type { ServerOptions, TransferServer } from '../transferServer';
import { buildExtraConfig, escapeConfigString } from './config';
import { parseLogLine } from './parseLogLine';
import { pollLog } from './pollLog';
import { createResourceTable } from './resources';
import { createServerEvents } from './serverEvents';

/** The static server's options of the same names. It puts them into its config without escaping. */
export interface LaunchOptions {
  hostname: string;
  port: number;
  fileDir: string;
  extraConfig: string;
}

/** Resolves once lighttpd has released its port. It is also called after a crash. */
type ShutDown = () => Promise<void>;

/** Resolves once lighttpd listens. Calls `onCrash` if it later exits without being asked to. */
export type LaunchLighttpd = (options: LaunchOptions, onCrash: () => void) => Promise<ShutDown>;

interface Run {
  shutDown: ShutDown;
  stopPolling(): Promise<void>;
}

/** Everything that the phone and the desktop share. They differ only in `launchLighttpd`. */
export function createLighttpdServer(
  fileSystem: FileSystem,
  launchLighttpd: LaunchLighttpd,
): TransferServer {
  const { emitEvent, onEvent } = createServerEvents();
  // Callers never overlap start and stop, but a crash can overlap either.
  const mutex = new Mutex();
  let run: Run | null = null;

  async function startRun({ ip, port, site }: ServerOptions): Promise<void> {
    if (run) throw new Error('The transfer server is already running');
    const workDirectory = `${site.directoryPath}/lighttpd`;
    const logPath = `${workDirectory}/transfer.log`;
    const resources = createResourceTable(site);
    // This read is asynchronous on the phone, so the event loop runs between the two long steps.
    const notFoundPage = await fileSystem.readBytes(site.notFoundPagePath);
    const launchOptions = {
      hostname: ip,
      port,
      // This directory is never created, so no file is reachable through it.
      fileDir: escapeConfigString(fileSystem.resolveAbsolutePath(`${workDirectory}/root`)),
      extraConfig: buildExtraConfig({
        host: `${ip}:${port}`,
        resources,
        logPath,
        errorPageDirectory: workDirectory,
        rootPath: fileSystem.resolveAbsolutePath('.'),
      }),
    };

    await fileSystem.writeFile(`${workDirectory}/404.html`, notFoundPage);
    await fileSystem.writeFile(logPath, '');
    const stopPolling = pollLog(await fileSystem.openReader(logPath), (line) => {
      const event = parseLogLine(line, resources);
      if (event) emitEvent(event);
    });

    try {
      const onCrash = () => void mutex.runExclusive(reportCrash);
      run = { stopPolling, shutDown: await launchLighttpd(launchOptions, onCrash) };
    } catch (error) {
      await stopPolling();
      throw error;
    }
  }

  async function stopRun(): Promise<void> {
    if (!run) return;
    const { shutDown, stopPolling } = run;
    run = null;
    await shutDown().finally(stopPolling);
  }

  async function reportCrash(): Promise<void> {
    if (run) await stopRun().finally(() => emitEvent({ type: 'crash' }));
  }

  return {
    start: (options) => mutex.runExclusive(() => startRun(options)),
    stop: () => mutex.runExclusive(stopRun),
    onEvent,
  };
}
