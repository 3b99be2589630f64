import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';

/** The parent's side of driver.c. */
export interface DriverProcess {
  processId: number | undefined;
  isAlive(): boolean;
  /** Resolves once lighttpd listens. Calls `onCrash` if it exits before `stop` is called. */
  start(configPath: string, onCrash: () => void): Promise<void>;
  stop(): Promise<void>;
}

export async function spawnDriver(executablePath: string): Promise<DriverProcess> {
  // Detached, so that Ctrl-C reaches only the parent. The driver exits when its socket closes.
  const child = spawn(executablePath, {
    detached: true,
    stdio: ['ignore', 'ignore', 'ignore', 'pipe'],
  });
  await once(child, 'spawn');
  const socket = child.stdio[3] as Socket;
  const messages = new EventEmitter();
  let errorLines: string[] = [];
  let crashListener: (() => void) | null = null;

  createInterface({ input: socket })
    .on('line', (line) => {
      if (line === 'launched' || line === 'exited') messages.emit(line);
      else errorLines.push(line);
    })
    .on('error', (error: Error) => errorLines.push(error.message));
  socket.on('close', () => messages.emit('exited'));

  // The driver keeps Node running only while lighttpd runs.
  child.unref();
  socket.unref();
  messages.on('exited', () => {
    socket.unref();
    crashListener?.();
    crashListener = null;
  });

  return {
    processId: child.pid,
    isAlive: () => !socket.destroyed,
    start: (configPath, onCrash) =>
      new Promise((resolve, reject) => {
        errorLines = [];
        messages.removeAllListeners('launched').once('launched', () => {
          crashListener = onCrash;
          resolve();
        });
        messages.once('exited', () => {
          reject(new Error(`lighttpd did not start: ${errorLines.join('\n')}`));
        });
        socket.ref().write(`start ${configPath}\n`);
      }),
    async stop() {
      const isRunning = crashListener !== null;
      if (!isRunning) return;
      crashListener = null;
      socket.write('stop\n');
      await once(messages, 'exited');
    },
  };
}
