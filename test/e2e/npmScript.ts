import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface NpmScript {
  stdoutLines: string[];
  getStderr(): string;
  /** Rejects if the script ends without printing a matching line. */
  waitForLine(pattern: RegExp): Promise<string>;
  /** Resolves with npm's exit code, once every process that shares its output has ended. */
  waitForExit(): Promise<number | null>;
  /** Sends the signal, unless the script has already ended, and waits for it to end. */
  stop(target?: 'processGroup' | 'npm', signal?: NodeJS.Signals): Promise<void>;
}

/** Runs a script of package.json as a person would, in a process group of its own. */
export function startNpmScript(
  name: string,
  options: string[],
  env: Record<string, string> = {},
): NpmScript {
  const npm = spawn('npm', ['run', '--silent', name, '--', ...options], {
    cwd: path.resolve(__dirname, '../..'),
    // Jest sets NODE_ENV to 'test', which changes how Expo bundles.
    env: { ...process.env, NODE_ENV: 'development', ...env },
    detached: true,
  });
  const stdoutLines: string[] = [];
  let stderr = '';
  let hasEnded = false;
  const stdout = createInterface(npm.stdout).on('line', (line) => stdoutLines.push(line));
  npm.stderr.on('data', (chunk) => (stderr += chunk));
  const exit = once(npm, 'close').then(([exitCode]) => {
    hasEnded = true;
    return exitCode;
  });

  return {
    stdoutLines,
    getStderr: () => stderr,
    waitForExit: () => exit,
    async waitForLine(pattern) {
      for (;;) {
        const line = stdoutLines.find((candidate) => pattern.test(candidate));
        if (line) return line;
        if (hasEnded) throw new Error(`${name} ended without printing ${pattern}:\n${stderr}`);
        await Promise.race([once(stdout, 'line'), exit]);
      }
    },
    async stop(target = 'processGroup', signal = 'SIGTERM') {
      if (npm.pid && !hasEnded) process.kill(target === 'npm' ? npm.pid : -npm.pid, signal);
      await exit;
    },
  };
}
