import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';

export const DEV_DIRECTORY = path.resolve(__dirname, '..');

/** Runs the Expo CLI on the dev entry until this process exits. Only its errors are shown. */
export function spawnExpo(parameters: string[], env: Record<string, string> = {}): ChildProcess {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...parameters], {
    cwd: DEV_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      // Headless mode would otherwise skip the check for web support, with a warning.
      EXPO_NO_WEB_SETUP: '0',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
  });
  process.on('exit', () => expo.kill());
  return expo;
}
