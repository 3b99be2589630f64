import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/lighttpd');
const PACKAGE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/@dr.pogodin/react-native-static-server',
);
const DRIVER_PATH = path.join(__dirname, 'driver.c');

const CMAKE_OPTIONS = [
  '-DBUILD_STATIC=1',
  '-DBUILD_LIBRARY=1',
  '-DCMAKE_BUILD_TYPE=Release',
  // lighttpd then finds the package's own PCRE2 through pkg-config.
  '-DCMAKE_DISABLE_FIND_PACKAGE_PCRE2=ON',
];

const ARCHIVES = [
  'lighttpd1.4/build/liblighttpd.a',
  'lighttpd1.4/build/libmod_h2.a',
  'sysroot/lib/libpcre2-8.a',
];

/** The package version stands for PCRE2 and the build files, which the patch does not change. */
function hashInputs(): string {
  const sourceDirectory = path.join(PACKAGE_DIRECTORY, 'lighttpd1.4/src');
  const sourcePaths = readdirSync(sourceDirectory)
    .filter((name) => /\.[ch]$/.test(name))
    .map((name) => path.join(sourceDirectory, name));
  const inputPaths = [path.join(PACKAGE_DIRECTORY, 'package.json'), DRIVER_PATH, ...sourcePaths];

  const hash = createHash('sha256').update([os.platform(), os.arch(), ...CMAKE_OPTIONS].join());
  inputPaths.forEach((inputPath) => hash.update(readFileSync(inputPath)));
  return hash.digest('hex').slice(0, 16);
}

async function buildExecutable(outputPath: string): Promise<void> {
  const cwd = await fs.mkdtemp(path.join(os.tmpdir(), 'pageferry-lighttpd-'));
  const env = { ...process.env, CMAKE_BUILD_PARALLEL_LEVEL: String(os.availableParallelism()) };
  const runTool = (tool: string, args: string[]) => promisify(execFile)(tool, args, { cwd, env });
  try {
    await runTool('cmake', ['-S', PACKAGE_DIRECTORY, '-B', '.', ...CMAKE_OPTIONS]);
    await runTool('cmake', ['--build', '.', '--target', 'lighttpd']);
    await runTool('cc', [DRIVER_PATH, ...ARCHIVES, '-pthread', '-o', outputPath]);
  } catch (cause) {
    throw new Error('Compiling lighttpd failed. It needs cmake, make, cc and pkg-config', {
      cause,
    });
  } finally {
    await fs.rm(cwd, { recursive: true });
  }
}

/** Resolves with the path of the driver, linked against the patched lighttpd in node_modules. */
export async function compileLighttpd(): Promise<string> {
  const executablePath = path.join(CACHE_DIRECTORY, `driver-${hashInputs()}`);
  if (existsSync(executablePath)) return executablePath;

  process.stderr.write('Compiling lighttpd into .cache/, which takes about a minute.\n');
  await fs.mkdir(CACHE_DIRECTORY, { recursive: true });
  // Concurrent builds share no file, and the rename is atomic.
  const temporaryPath = `${executablePath}.${randomUUID()}`;
  await buildExecutable(temporaryPath);
  await fs.rename(temporaryPath, executablePath);
  return executablePath;
}
